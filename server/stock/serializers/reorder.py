from rest_framework import serializers

from core.serializers import ApiSerializer
from stock.models import Category


class ReorderLineSerializer(ApiSerializer):
    item_id = serializers.UUIDField(source="item.id")
    name = serializers.CharField(source="item.product.name")
    category = serializers.ChoiceField(Category.choices, source="item.product.category")
    unit = serializers.CharField(source="item.product.unit")
    pack_size = serializers.IntegerField(source="item.product.pack_size", allow_null=True)
    quantity = serializers.IntegerField(source="item.quantity")
    low_threshold = serializers.IntegerField(source="item.low_threshold")
    low = serializers.BooleanField(source="is_low")
    sold_quantity = serializers.IntegerField(help_text="Units sold in the last 28 days.")
    days_left = serializers.IntegerField(
        allow_null=True, help_text="Rounded down. Null if `soldQuantity` is 0."
    )
    suggested_quantity = serializers.IntegerField(help_text="In units; a multiple of `packSize`.")
    suggested_pack_count = serializers.IntegerField(allow_null=True)
