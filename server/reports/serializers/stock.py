from functools import cached_property
from typing import Any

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
from stock.models import Category, MovementReason


class MovementFiguresSerializer(ApiSerializer):
    in_quantity = serializers.IntegerField()
    out_quantity = serializers.IntegerField()
    correction_quantity = serializers.IntegerField(help_text="Signed.")


class StockReportTotalsSerializer(MovementFiguresSerializer):
    opening_quantity = serializers.IntegerField()
    closing_quantity = serializers.IntegerField()


class ReportProductSerializer(ApiSerializer):
    product_id = serializers.UUIDField(source="id")
    name = serializers.CharField()
    category = serializers.ChoiceField(Category.choices)
    unit = serializers.CharField()


class StockReportRowSerializer(ReportProductSerializer, StockReportTotalsSerializer):
    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The values need no conversion, and DRF's loop over the fields is slow for 5,000 rows.
        return {json_name: instance[source] for json_name, source in self.field_sources}

    @cached_property
    def field_sources(self) -> list[tuple[str, Any]]:
        return [(json_name, field.source) for json_name, field in self.fields.items()]


class StockReportCategorySerializer(StockReportTotalsSerializer):
    category = serializers.ChoiceField(Category.choices)


class StockOutReasonTotalSerializer(ApiSerializer):
    reason = serializers.ChoiceField(MovementReason.choices)
    out_quantity = serializers.IntegerField()


class BestSellerSerializer(ReportProductSerializer):
    sold_quantity = serializers.IntegerField(help_text="Stock-out with the reason `sale`.")


class StockSeriesPointSerializer(BaseSeriesPointSerializer, MovementFiguresSerializer):
    pass


class StockComparedRangeSerializer(BaseComparedRangeSerializer, MovementFiguresSerializer):
    pass


class StockComparisonSerializer(BaseComparisonSerializer):
    current = StockComparedRangeSerializer()
    previous = StockComparedRangeSerializer()


class StockReportSerializer(BaseReportSerializer):
    type = ReportTypeField(ReportType.STOCK)
    rows = StockReportRowSerializer(
        many=True, help_text="By name: the products with stock or movements in the period."
    )
    totals = StockReportTotalsSerializer()
    series = StockSeriesPointSerializer(many=True, source="trend.series")
    comparison = StockComparisonSerializer(
        source="trend.comparison", allow_null=True, help_text="Null for a future period."
    )
    categories = StockReportCategorySerializer(many=True)
    out_reasons = StockOutReasonTotalSerializer(many=True, help_text="Largest first.")
    best_sellers = BestSellerSerializer(many=True, help_text="The first 10, largest first.")
