from rest_framework import serializers

from core.limits import MAX_POINTS_PER_REQUEST
from core.serializers import ApiSerializer, NoteField, OccurredAtField
from customers.models import PointsEntryType

POINTS_CHANGE_TYPES = [PointsEntryType.REDEEM.value, PointsEntryType.ADJUST.value]


class PointsEntrySerializer(ApiSerializer):
    id = serializers.UUIDField()
    customer_id = serializers.UUIDField()
    outlet_id = serializers.UUIDField()
    type = serializers.ChoiceField(PointsEntryType.choices)
    points = serializers.IntegerField(help_text="Signed: a redemption is negative.")
    balance_after = serializers.IntegerField()
    visit_id = serializers.UUIDField(
        allow_null=True,
        help_text="Set on an earn entry, and on the adjustment that covers a voided visit.",
    )
    spend_sen = serializers.IntegerField(allow_null=True, help_text="The spend of `visitId`.")
    reason = serializers.CharField(allow_null=True)
    staff_id = serializers.UUIDField()
    staff_name = serializers.CharField()
    occurred_at = serializers.DateTimeField()
    local_date = serializers.DateField()
    created_at = serializers.DateTimeField()
    reversal_of_id = serializers.UUIDField(allow_null=True)
    reversed_by_id = serializers.UUIDField(allow_null=True)


class PointsEntryResultSerializer(ApiSerializer):
    entry = PointsEntrySerializer(source="*")
    points_balance = serializers.IntegerField(source="customer.points_balance")


class PointsEntryCreateSerializer(ApiSerializer):
    outlet_id = serializers.UUIDField()
    type = serializers.ChoiceField(POINTS_CHANGE_TYPES, source="entry_type")
    points = serializers.IntegerField(
        min_value=-MAX_POINTS_PER_REQUEST,
        max_value=MAX_POINTS_PER_REQUEST,
        help_text="Positive for a redemption; signed for an adjustment.",
    )
    reason = NoteField(help_text="Required for an adjustment.")
    occurred_at = OccurredAtField()


class PointsEntryReversalSerializer(ApiSerializer):
    reason = NoteField()
