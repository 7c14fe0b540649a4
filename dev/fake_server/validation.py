"""Request parsing. Bodies are checked against the real server's OpenAPI file."""

from datetime import date, datetime
from pathlib import Path
from typing import Any

import yaml
from django.utils import timezone
from flask import request
from jsonschema import Draft202012Validator, FormatChecker

from core.business_time import get_local_today
from core.errors import ApiError, ErrorCode
from core.limits import MAX_WRITE_AGE
from fake_server.store import Record

OPENAPI_PATH = Path(__file__).parents[2] / "server" / "openapi.yaml"
COMPONENTS = yaml.safe_load(OPENAPI_PATH.read_text())["components"]


class FieldError(ApiError):
    def __init__(self, field: str, message: str, *, code: str = "invalid") -> None:
        super().__init__(
            ErrorCode.VALIDATION_ERROR,
            "The request has invalid fields.",
            status_code=400,
            details={field: [{"message": message, "code": code}]},
        )


def parse_body(schema_name: str) -> Record:
    return validate_body({"$ref": f"#/components/schemas/{schema_name}", "components": COMPONENTS})


def validate_body(schema: Record) -> Record:
    # Malformed JSON gives None, which no schema accepts.
    body: Any = request.get_json(force=True, silent=True)
    for error in Draft202012Validator(schema, format_checker=FormatChecker()).iter_errors(body):
        raise FieldError(str(error.path[0]) if error.path else "non_field_errors", error.message)
    return dict(body)


def parse_occurred_at(body: Record) -> datetime:
    now = timezone.now()
    try:
        occurred_at = datetime.fromisoformat(body.get("occurredAt", now.isoformat())).astimezone()
    except ValueError as error:
        raise FieldError("occurredAt", str(error)) from error
    if occurred_at < now - MAX_WRITE_AGE:
        raise FieldError("occurredAt", f"Older than {MAX_WRITE_AGE.days} days.", code="too_old")
    return min(occurred_at, now)


def parse_date_argument() -> date:
    try:
        return date.fromisoformat(request.args.get("date", get_local_today().isoformat()))
    except ValueError as error:
        raise FieldError("date", str(error)) from error


def parse_choice_argument(name: str, choices: list[str]) -> str:
    if request.args.get(name) not in choices:
        raise FieldError(name, f"Must be one of {', '.join(choices)}.", code="invalid_choice")
    return request.args[name]
