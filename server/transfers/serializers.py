from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.access import OutletQuerySerializer
from core.pagination import PageQuerySerializer
from core.serializers import ApiSerializer, to_camel_case
from stock.models import Category
from stock.serializers.items import QuantityField
from transfers.models import MAX_TRANSFER_LINES, TransferStatus


class TransferLineSerializer(ApiSerializer):
    id = serializers.UUIDField()
    item_id = serializers.UUIDField(help_text="The item at the sending outlet.")
    product_id = serializers.UUIDField(source="item.product_id")
    name = serializers.CharField(source="item.product.name")
    category = serializers.ChoiceField(Category.choices, source="item.product.category")
    unit = serializers.CharField(source="item.product.unit")
    pack_size = serializers.IntegerField(source="item.product.pack_size", allow_null=True)
    quantity = serializers.IntegerField()
    received_quantity = serializers.IntegerField(allow_null=True)
    missing_quantity = serializers.IntegerField(help_text="0 unless the transfer is received.")


class TransferSerializer(ApiSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(TransferStatus.choices)
    from_outlet_id = serializers.UUIDField()
    from_outlet_name = serializers.CharField(source="from_outlet.name")
    to_outlet_id = serializers.UUIDField()
    to_outlet_name = serializers.CharField(source="to_outlet.name")
    created_at = serializers.DateTimeField()
    sent_by_name = serializers.CharField(source="sent_by.display_name")
    closed_at = serializers.DateTimeField(
        allow_null=True, help_text="When the transfer was received or cancelled."
    )
    closed_by_name = serializers.CharField(source="closed_by.display_name", allow_null=True)
    missing_quantity = serializers.IntegerField()
    lines = TransferLineSerializer(many=True)


class TransferQuerySerializer(OutletQuerySerializer, PageQuerySerializer):
    status = serializers.ChoiceField(TransferStatus.choices, required=False)


class TransferLineCreateSerializer(ApiSerializer):
    item_id = serializers.UUIDField()
    quantity = QuantityField(min_value=1)


class TransferCreateSerializer(ApiSerializer):
    from_outlet_id = serializers.UUIDField()
    to_outlet_id = serializers.UUIDField()
    lines = serializers.ListField(
        child=TransferLineCreateSerializer(), min_length=1, max_length=MAX_TRANSFER_LINES
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["quantities"] = _map_quantities(attrs.pop("lines"), "item_id", "quantity")
        return attrs


class TransferLineReceiptSerializer(ApiSerializer):
    id = serializers.UUIDField()
    received_quantity = QuantityField(min_value=0)


class TransferReceiptSerializer(ApiSerializer):
    lines = serializers.ListField(
        child=TransferLineReceiptSerializer(),
        max_length=MAX_TRANSFER_LINES,
        help_text="Every line of the transfer, once.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"received_quantities": _map_quantities(attrs["lines"], "id", "received_quantity")}


def _map_quantities(
    lines: list[dict[str, Any]], id_field: str, quantity_field: str
) -> dict[UUID, int]:
    quantities = {line[id_field]: line[quantity_field] for line in lines}
    if len(quantities) < len(lines):
        message = f"Each {to_camel_case(id_field)} must occur once."
        raise serializers.ValidationError({"lines": [message]}, code="unique")
    return quantities
