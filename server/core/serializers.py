"""Base serializers and fields that several apps share."""

from datetime import datetime
from functools import cache
from typing import Any

import inflection
from django.utils import timezone
from rest_framework import serializers

from core.errors import ErrorCode
from core.limits import MAX_NOTE_LENGTH, MAX_WRITE_AGE


@cache
def to_camel_case(name: str) -> str:
    return inflection.camelize(name, uppercase_first_letter=False)


class ApiSerializer(serializers.Serializer[Any]):
    """Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

    Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
    `parse` and `serialize` share one instance between threads, so fields must keep no state.
    """

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = f"get_{name}"
            source = field.source or name
            field.source = None if source == json_name else source
            fields[json_name] = field
        return fields

    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated `data`, or raise ValidationError."""
        return dict(_get_shared_instance(cls, partial=partial).run_validation(data))

    @classmethod
    def serialize(cls, instance: Any) -> dict[str, Any]:
        return _get_shared_instance(cls, partial=False).to_representation(instance)


@cache
def _get_shared_instance(serializer_class: type[ApiSerializer], *, partial: bool) -> ApiSerializer:
    """Each new instance deep-copies its fields, which can cost more than using them."""
    return serializer_class(partial=partial)


class NameField(serializers.CharField):
    """One line of text, with each run of whitespace collapsed to one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class NoteField(serializers.CharField):
    """Optional free text. Absent and blank both give None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=MAX_NOTE_LENGTH, allow_blank=True, allow_null=True, default=None, **kwargs
        )

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class OccurredAtField(serializers.DateTimeField):
    """When a queued write occurred. Absent or in the future, it means now."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, **kwargs)

    def get_default(self) -> datetime:
        return timezone.now()

    def to_internal_value(self, value: Any) -> datetime:
        now = timezone.now()
        occurred_at = super().to_internal_value(value)
        if occurred_at < now - MAX_WRITE_AGE:
            raise serializers.ValidationError(
                f"Must be at most {MAX_WRITE_AGE.days} days in the past.", code="too_old"
            )
        return min(occurred_at, now)


class ErrorSerializer(ApiSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    details = serializers.DictField()
