from rest_framework import serializers

from core.serializers import ApiSerializer
from reports.serializers.common import (
    BaseComparedRangeSerializer,
    BaseComparisonSerializer,
    BaseReportSerializer,
    BaseSeriesPointSerializer,
    ReportType,
    ReportTypeField,
)


class VisitFiguresSerializer(ApiSerializer):
    visit_count = serializers.IntegerField()
    spend_sen = serializers.IntegerField()


class VisitReportTotalsSerializer(VisitFiguresSerializer):
    visitor_count = serializers.IntegerField(help_text="Distinct customers with a visit.")
    cross_outlet_visit_count = serializers.IntegerField()
    registration_count = serializers.IntegerField(help_text="Imported customers are excluded.")
    points_earned = serializers.IntegerField()
    points_redeemed = serializers.IntegerField()


class ReportOutletSerializer(ApiSerializer):
    outlet_id = serializers.UUIDField()
    name = serializers.CharField()


class VisitReportRowSerializer(ReportOutletSerializer, VisitReportTotalsSerializer):
    pass


class VisitSeriesPointSerializer(BaseSeriesPointSerializer, VisitFiguresSerializer):
    pass


class VisitComparedRangeSerializer(BaseComparedRangeSerializer, VisitFiguresSerializer):
    pass


class VisitComparisonSerializer(BaseComparisonSerializer):
    current = VisitComparedRangeSerializer()
    previous = VisitComparedRangeSerializer()


class VisitReportSerializer(BaseReportSerializer):
    type = ReportTypeField(ReportType.VISITS)
    rows = VisitReportRowSerializer(
        many=True, help_text="By name. A deactivated outlet appears only if it has figures."
    )
    totals = VisitReportTotalsSerializer()
    series = VisitSeriesPointSerializer(many=True, source="trend.series")
    comparison = VisitComparisonSerializer(
        source="trend.comparison", allow_null=True, help_text="Null for a future period."
    )
    average_spend_sen = serializers.IntegerField(
        allow_null=True, help_text="Per visit. Null without visits."
    )


class ActivityTotalsSerializer(VisitReportTotalsSerializer):
    earn_count = serializers.IntegerField()
    earn_customer_count = serializers.IntegerField()
    redeem_count = serializers.IntegerField()
    redeem_customer_count = serializers.IntegerField()


class OutletActivitySerializer(ReportOutletSerializer, ActivityTotalsSerializer):
    pass


class ActivitySerializer(ActivityTotalsSerializer):
    date = serializers.DateField()
    outlets = OutletActivitySerializer(many=True)
