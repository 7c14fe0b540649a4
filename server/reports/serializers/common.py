"""Query parameters, and the fields that both report types share."""

from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from rest_framework import serializers

from accounts.access import OutletQuerySerializer
from core.business_time import get_local_today
from core.serializers import ApiSerializer
from reports.periods import PeriodUnit

MIN_REPORT_DATE = date(2000, 1, 1)
MAX_REPORT_DATE = date(2999, 12, 31)


class ReportType(models.TextChoices):
    STOCK = "stock"
    VISITS = "visits"


class ReportTypeField(serializers.ChoiceField):
    """The constant that discriminates the union of reports."""

    def __init__(self, report_type: ReportType) -> None:
        super().__init__([report_type.value])
        self.report_type = report_type

    def get_attribute(self, instance: Any) -> str:
        return self.report_type.value


class ReportDateField(serializers.DateField):
    def __init__(self, **kwargs: Any) -> None:
        limits = [MinValueValidator(MIN_REPORT_DATE), MaxValueValidator(MAX_REPORT_DATE)]
        super().__init__(required=False, validators=limits, **kwargs)

    def get_default(self) -> date:
        return get_local_today()


class ActivityQuerySerializer(OutletQuerySerializer):
    date = ReportDateField(help_text="Defaults to today.")


class InsightsQuerySerializer(OutletQuerySerializer):
    period = serializers.ChoiceField(PeriodUnit.choices)
    date = ReportDateField(help_text="Any day in the period. Defaults to today.")


class ReportQuerySerializer(InsightsQuerySerializer):
    type = serializers.ChoiceField(ReportType.choices)


class BaseReportSerializer(ApiSerializer):
    period = serializers.ChoiceField(PeriodUnit.choices, source="period.unit")
    start_date = serializers.DateField(source="period.start_date")
    end_date = serializers.DateField(source="period.end_date")


class BaseSeriesPointSerializer(ApiSerializer):
    bucket = serializers.IntegerField(
        help_text="The local hour (0-23) in a day, day (1-31) in a month or month (1-12) in a year."
    )


class BaseComparisonSerializer(ApiSerializer):
    is_unfinished = serializers.BooleanField(
        help_text="If true, `current` and `previous` are cut to the same number of days."
    )


class BaseComparedRangeSerializer(ApiSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField()
