from typing import Any

from rest_framework import serializers

from accounts.access import OutletQuerySerializer
from core.limits import MAX_ITEM_QUANTITY, MAX_NAME_LENGTH
from core.serializers import ApiSerializer, NameField, OccurredAtField
from stock.barcodes import normalize_barcode
from stock.models import MAX_BARCODE_LENGTH, MAX_UNIT_LENGTH, Category


class QuantityField(serializers.IntegerField):
    def __init__(self, *, min_value: int, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=MAX_ITEM_QUANTITY, **kwargs)


class BarcodeField(serializers.CharField):
    """An optional barcode in its stored form. Blank gives None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=MAX_BARCODE_LENGTH,
            required=False,
            allow_blank=True,
            allow_null=True,
            **kwargs,
        )

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return normalize_barcode(super().run_validation(data) or "") or None


class ProductFieldsSerializer(ApiSerializer):
    name = serializers.CharField()
    category = serializers.ChoiceField(Category.choices)
    unit = serializers.CharField()
    barcode = serializers.CharField(
        allow_null=True, help_text="A UPC-A code is stored as EAN-13, with a leading zero."
    )
    pack_size = serializers.IntegerField(allow_null=True)
    photo_url = serializers.CharField(
        allow_null=True, help_text="A path on this server, which needs the token."
    )
    thumbnail_url = serializers.CharField(allow_null=True)


class ItemSerializer(ProductFieldsSerializer):
    id = serializers.UUIDField()
    outlet_id = serializers.UUIDField()
    product_id = serializers.UUIDField()
    quantity = serializers.IntegerField()
    low_threshold = serializers.IntegerField()
    archived = serializers.BooleanField()
    last_counted_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()


class ItemQuerySerializer(OutletQuerySerializer):
    archived = serializers.BooleanField(
        default=False, help_text="If true, lists the archived items instead of the others."
    )


class ProductInputSerializer(ApiSerializer):
    name = NameField(max_length=MAX_NAME_LENGTH)
    category = serializers.ChoiceField(Category.choices)
    unit = NameField(max_length=MAX_UNIT_LENGTH)
    barcode = BarcodeField()
    pack_size = QuantityField(min_value=1, required=False, allow_null=True)


class ItemCreateSerializer(ProductInputSerializer):
    """A matching product keeps its own spelling, and any barcode or pack size that it has."""

    id = serializers.UUIDField(source="item_id", required=False)
    outlet_id = serializers.UUIDField()
    opening_quantity = QuantityField(min_value=0)
    low_threshold = QuantityField(min_value=0, required=False)
    occurred_at = OccurredAtField()


class ItemUpdateSerializer(ProductInputSerializer):
    """`lowThreshold` and `archived` belong to the item; the other fields change every outlet."""

    low_threshold = QuantityField(min_value=0)
    archived = serializers.BooleanField()


class ProductStockSerializer(ApiSerializer):
    item_id = serializers.UUIDField()
    outlet_id = serializers.UUIDField()
    quantity = serializers.IntegerField()
    low_threshold = serializers.IntegerField()


class ProductSerializer(ProductFieldsSerializer):
    id = serializers.UUIDField()
    total_quantity = serializers.IntegerField(
        allow_null=True, help_text="Null for a worker, or with `withQuantities=false`."
    )
    outlets = ProductStockSerializer(
        many=True, help_text="Excludes archived items and deactivated outlets."
    )


class ProductQuerySerializer(ApiSerializer):
    with_quantities = serializers.BooleanField(
        default=True, help_text="If false, `outlets` is empty, as it always is for a worker."
    )


class PhotoUploadSerializer(ApiSerializer):
    photo = serializers.FileField()


class PhotoSerializer(ApiSerializer):
    photo_url = serializers.CharField()
    thumbnail_url = serializers.CharField()
