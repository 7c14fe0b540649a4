from rest_framework import serializers

from accounts.access import OutletScopeField
from core.pagination import PageQuerySerializer
from core.serializers import ApiSerializer, OccurredAtField
from customers.models import DeletionMode
from customers.serializers.fields import (
    BirthdayInputSerializer,
    BirthdaySerializer,
    CustomerNameField,
    PhoneField,
)

MAX_QUERY_LENGTH = 100


class CustomerSerializer(ApiSerializer):
    id = serializers.UUIDField()
    phone = serializers.CharField(help_text="E.164.")
    name = serializers.CharField(allow_null=True)
    birthday = BirthdaySerializer(allow_null=True)
    birth_month = serializers.IntegerField(allow_null=True)
    first_outlet_id = serializers.UUIDField()
    points_balance = serializers.IntegerField()
    marketing_opt_out = serializers.BooleanField()
    registered_at = serializers.DateTimeField(source="occurred_at")
    created_at = serializers.DateTimeField()
    created_by = serializers.UUIDField(source="created_by_id")


class CustomerDetailSerializer(CustomerSerializer):
    cross_outlet = serializers.BooleanField()
    visit_count = serializers.IntegerField()
    total_spend_sen = serializers.IntegerField()
    last_visit_at = serializers.DateTimeField(allow_null=True)
    deletion_mode = serializers.ChoiceField(DeletionMode.choices)


class CustomerCreateSerializer(ApiSerializer):
    id = serializers.UUIDField(source="customer_id", required=False)
    outlet_id = serializers.UUIDField()
    phone = PhoneField()
    name = CustomerNameField(default=None)
    birthday = BirthdayInputSerializer()
    occurred_at = OccurredAtField()


class CustomerUpdateSerializer(ApiSerializer):
    """An absent field is unchanged. `birthday` is replaced whole."""

    phone = PhoneField(required=False, help_text="Admins only.")
    name = CustomerNameField(required=False)
    birthday = BirthdayInputSerializer(required=False)
    marketing_opt_out = serializers.BooleanField(required=False)


class CustomerSearchSerializer(PageQuerySerializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")


class BirthdayQuerySerializer(PageQuerySerializer):
    month = serializers.IntegerField(
        min_value=1, max_value=12, required=False, help_text="Defaults to the current month."
    )
    from_day = serializers.IntegerField(min_value=1, max_value=31, default=1)
    outlet_id = OutletScopeField(
        required=False, help_text="The customers' first outlet. Absent or `all`: every customer."
    )


class BirthdayPageSerializer(ApiSerializer):
    results = CustomerSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    total_count = serializers.IntegerField(help_text="The whole month, whatever `fromDay` is.")
