from typing import Any

from rest_framework import serializers

from core.limits import MAX_NAME_LENGTH
from core.serializers import ApiSerializer, NameField
from customers.birthdays import MIN_BIRTH_YEAR, Birthday, BirthdayError, find_birthday_error
from customers.phones import normalize_phone

BIRTHDAY_ERROR_MESSAGES = {
    BirthdayError.INVALID_DATE: f"Must be a calendar date in {MIN_BIRTH_YEAR} or later.",
    BirthdayError.FUTURE_DATE: "Must not be in the future.",
}


class PhoneField(serializers.CharField):
    """A valid phone number in any spelling, converted to E.164."""

    def to_internal_value(self, data: Any) -> str:
        phone = normalize_phone(super().to_internal_value(data))
        if phone is None:
            raise serializers.ValidationError("Not a valid phone number.", code="invalid_phone")
        return phone


class CustomerNameField(NameField):
    """An optional name. Blank gives None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class BirthdaySerializer(ApiSerializer):
    day = serializers.IntegerField()
    month = serializers.IntegerField()
    year = serializers.IntegerField(allow_null=True)


class BirthdayInputSerializer(BirthdaySerializer):
    year = serializers.IntegerField(allow_null=True, required=False)

    def to_internal_value(self, data: Any) -> Birthday:
        birthday = Birthday(**super().to_internal_value(data))
        error = find_birthday_error(birthday)
        if error is not None:
            raise serializers.ValidationError(BIRTHDAY_ERROR_MESSAGES[error], code=error.value)
        return birthday
