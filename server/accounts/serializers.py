from typing import Any

from rest_framework import serializers

from accounts.models import Role, StaffStatus, normalize_email
from core.limits import MAX_NAME_LENGTH
from core.serializers import ApiSerializer, NameField

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 1024


class NormalizedEmailField(serializers.EmailField):
    """Normalises before the validators run, since lower-casing can lengthen a string."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class StaffProfileSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    outlet_id = serializers.UUIDField(allow_null=True)
    active = serializers.BooleanField(source="is_active")


class StaffMemberSerializer(StaffProfileSerializer):
    status = serializers.ChoiceField(StaffStatus.choices)


class InvitationSerializer(ApiSerializer):
    invite_url = serializers.URLField(help_text="Valid once, for 72 hours.")
    email_sent = serializers.BooleanField(help_text="If false, share `inviteUrl` another way.")


class InvitedStaffMemberSerializer(StaffMemberSerializer, InvitationSerializer):
    pass


class StaffCreateSerializer(ApiSerializer):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)
    display_name = NameField(max_length=MAX_NAME_LENGTH)
    role = serializers.ChoiceField(Role.choices)
    outlet_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Required for a worker."
    )


class StaffUpdateSerializer(StaffCreateSerializer):
    active = serializers.BooleanField(source="is_active")


class LoginSerializer(ApiSerializer):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
    password = PasswordField()


class SessionSerializer(ApiSerializer):
    token = serializers.CharField()
    profile = StaffProfileSerializer()


class PasswordChangeSerializer(ApiSerializer):
    current_password = PasswordField(help_text="Error code: `password_incorrect`.")
    new_password = PasswordField(
        help_text=(
            "Error codes: `password_too_short` (under 8 characters), `password_too_similar`, "
            "`password_too_common`, `password_entirely_numeric`."
        )
    )


class PasswordResetSerializer(ApiSerializer):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)
