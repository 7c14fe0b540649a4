from rest_framework import serializers

from accounts.access import OutletQuerySerializer
from core.limits import MAX_SPEND_SEN
from core.pagination import PageQuerySerializer
from core.serializers import ApiSerializer, NoteField, OccurredAtField


class VisitSerializer(ApiSerializer):
    id = serializers.UUIDField()
    customer_id = serializers.UUIDField()
    outlet_id = serializers.UUIDField()
    spend_sen = serializers.IntegerField()
    points_earned = serializers.IntegerField()
    cross_outlet = serializers.BooleanField(source="is_cross_outlet")
    staff_id = serializers.UUIDField()
    staff_name = serializers.CharField()
    visited_at = serializers.DateTimeField(source="occurred_at")
    local_date = serializers.DateField()
    created_at = serializers.DateTimeField()
    voided_at = serializers.DateTimeField(allow_null=True)
    void_reason = serializers.CharField(allow_null=True)


class DayVisitSerializer(VisitSerializer):
    customer_name = serializers.CharField(source="customer.name", allow_null=True)
    customer_phone = serializers.CharField(
        source="customer.visible_phone", allow_null=True, help_text="Null for a deleted customer."
    )


class VisitResultSerializer(ApiSerializer):
    visit = VisitSerializer(source="*")
    points_balance = serializers.IntegerField(source="customer.points_balance")


class VisitCreateSerializer(ApiSerializer):
    outlet_id = serializers.UUIDField()
    spend_sen = serializers.IntegerField(min_value=1, max_value=MAX_SPEND_SEN)
    occurred_at = OccurredAtField()


class VisitVoidSerializer(ApiSerializer):
    reason = NoteField()
    corrected_spend_sen = serializers.IntegerField(
        min_value=1, max_value=MAX_SPEND_SEN, required=False, allow_null=True
    )


class DayVisitQuerySerializer(OutletQuerySerializer, PageQuerySerializer):
    date = serializers.DateField(required=False, help_text="Defaults to today.")
