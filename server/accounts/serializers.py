from rest_framework import serializers

from accounts.models import Role
from core.serializers import ApiSerializer


class StaffProfileSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    outlet_id = serializers.UUIDField(allow_null=True)
    active = serializers.BooleanField(source="is_active")


class LoginSerializer(ApiSerializer):
    email = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=1024, trim_whitespace=False)


class SessionSerializer(ApiSerializer):
    token = serializers.CharField()
    profile = StaffProfileSerializer()
