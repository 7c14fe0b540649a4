from rest_framework import serializers

from core.serializers import ApiSerializer
from reports.serializers.visits import VisitFiguresSerializer


class ReportCustomerSerializer(VisitFiguresSerializer):
    customer_id = serializers.UUIDField()
    name = serializers.CharField(source="customer.name", allow_null=True)
    phone = serializers.CharField(source="customer.phone")
    last_visit_date = serializers.DateField(
        source="customer.last_visit_date", help_text="At any outlet, up to now."
    )


class StaffReportRowSerializer(ApiSerializer):
    staff_id = serializers.UUIDField()
    name = serializers.CharField()
    redeem_count = serializers.IntegerField()
    points_redeemed = serializers.IntegerField()
    void_count = serializers.IntegerField()
    voided_spend_sen = serializers.IntegerField()
    adjustment_count = serializers.IntegerField()
    points_adjusted = serializers.IntegerField(help_text="Signed.")
    correction_count = serializers.IntegerField()
    correction_quantity = serializers.IntegerField(help_text="Signed.")


class ReportInsightsSerializer(ApiSerializer):
    visitor_count = serializers.IntegerField()
    returning_visitor_count = serializers.IntegerField(
        help_text="Visitors with a visit in the period that was not their first at the chain."
    )
    top_customers = ReportCustomerSerializer(
        many=True, help_text="The first 10 by spend in the period."
    )
    lapsed_regulars = ReportCustomerSerializer(
        many=True,
        help_text="As of today, the first 10 by spend of the customers with 3 or more visits in "
        "the last 365 days, and none at any outlet for 60 days.",
    )
    points_outstanding = serializers.IntegerField(
        allow_null=True, help_text="All customers' balances now, chain-wide. Null for a worker."
    )
    staff = StaffReportRowSerializer(many=True, allow_null=True, help_text="Null for a worker.")
