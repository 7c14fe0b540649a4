from typing import Any

from rest_framework import serializers

from core.serializers import ApiSerializer, NoteField, OccurredAtField, to_camel_case
from stock.models import REASONS_BY_TYPE, MovementReason, MovementType
from stock.serializers.items import ItemSerializer, QuantityField


class MovementSerializer(ApiSerializer):
    id = serializers.UUIDField()
    item_id = serializers.UUIDField()
    outlet_id = serializers.UUIDField()
    type = serializers.ChoiceField(MovementType.choices)
    reason = serializers.ChoiceField(MovementReason.choices)
    quantity = serializers.IntegerField(help_text="Positive; `quantityDelta` has the sign.")
    quantity_delta = serializers.IntegerField()
    resulting_qty = serializers.IntegerField(source="resulting_quantity")
    note = serializers.CharField(allow_null=True)
    staff_id = serializers.UUIDField()
    staff_name = serializers.CharField()
    occurred_at = serializers.DateTimeField()
    local_date = serializers.DateField()
    created_at = serializers.DateTimeField()
    reversal_of_id = serializers.UUIDField(allow_null=True)
    transfer_id = serializers.UUIDField(
        allow_null=True, help_text="If set, `note` is the name of the transfer's other outlet."
    )
    reversed = serializers.BooleanField(source="is_reversed")
    reversible = serializers.BooleanField(
        source="is_reversible_kind",
        help_text="False for corrections, reversals and transfers. Independent of `reversed`.",
    )
    late_offset = serializers.BooleanField(
        source="is_late_offset",
        help_text="This correction cancels a late movement that a count had already included.",
    )


class MovementResultSerializer(ApiSerializer):
    item = ItemSerializer()
    movement = MovementSerializer(allow_null=True, help_text="Null for a count that matches.")


class MovementCreateSerializer(ApiSerializer):
    type = serializers.ChoiceField(MovementType.choices)
    reason = serializers.ChoiceField(
        MovementReason.choices,
        help_text="; ".join(
            f"{movement_type}: {', '.join(reasons)}"
            for movement_type, reasons in REASONS_BY_TYPE.items()
        ),
    )
    quantity = QuantityField(min_value=1, required=False, help_text="Required for in and out.")
    counted_quantity = QuantityField(
        min_value=0, required=False, help_text="Required for a correction."
    )
    note = NoteField()
    occurred_at = OccurredAtField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        movement_type = MovementType(attrs["type"])
        reasons = REASONS_BY_TYPE[movement_type]
        if attrs["reason"] not in reasons:
            message = f"Must be one of {', '.join(reasons)} for type {movement_type}."
            raise serializers.ValidationError({"reason": [message]}, code="invalid_choice")

        field = "counted_quantity" if movement_type == MovementType.CORRECTION else "quantity"
        if field not in attrs:
            message = f"Required for type {movement_type}."
            raise serializers.ValidationError({to_camel_case(field): [message]}, code="required")
        return attrs


class MovementReversalSerializer(ApiSerializer):
    note = NoteField()
