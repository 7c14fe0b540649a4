from decimal import Decimal

from rest_framework import serializers

from core.limits import MAX_ITEM_QUANTITY, MAX_NAME_LENGTH
from core.serializers import ApiSerializer, NameField
from outlets.models import MAX_RATE_HUNDREDTHS, MIN_RATE_HUNDREDTHS


class OutletSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    active = serializers.BooleanField(source="is_active")
    created_at = serializers.DateTimeField()


class OutletCreateSerializer(ApiSerializer):
    name = NameField(max_length=MAX_NAME_LENGTH)


class OutletUpdateSerializer(OutletCreateSerializer):
    active = serializers.BooleanField()


class SettingsUpdateSerializer(ApiSerializer):
    points_per_ringgit = serializers.DecimalField(
        max_digits=5,
        decimal_places=2,
        min_value=Decimal(MIN_RATE_HUNDREDTHS) / 100,
        max_value=Decimal(MAX_RATE_HUNDREDTHS) / 100,
    )
    default_low_threshold = serializers.IntegerField(min_value=0, max_value=MAX_ITEM_QUANTITY)


class SettingsSerializer(ApiSerializer):
    points_per_ringgit = serializers.FloatField()
    default_low_threshold = serializers.IntegerField()
    timezone = serializers.CharField()
