"""Keyset pagination, and the `{results, next}` envelope of every list."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from typing import Any, Generic, TypeVar

import orjson
from django.core import signing
from django.db.models import Model, Q, QuerySet
from django.http import HttpResponse
from rest_framework import serializers

from core.serializers import ApiSerializer

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

RowT = TypeVar("RowT")
ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    results: Iterable[RowT]
    next: str | None = None


class PageQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


@cache
def get_page_serializer(row_serializer: type[ApiSerializer]) -> type[ApiSerializer]:
    """Return the serializer of a `Page` of `row_serializer` rows."""
    name = row_serializer.__name__.removesuffix("Serializer")
    fields = {"results": row_serializer(many=True), "next": serializers.CharField(allow_null=True)}
    return type(f"{name}PageSerializer", (ApiSerializer,), fields)


def render_whole_list(rows: Iterable[dict[str, Any]]) -> HttpResponse:
    """Encode each row as it arrives: as dicts, rows take several times the memory of their JSON."""
    body = BytesIO()
    body.write(b'{"results":[')
    for index, row in enumerate(rows):
        if index > 0:
            body.write(b",")
        body.write(orjson.dumps(row))
    body.write(b'],"next":null}')
    return HttpResponse(body.getvalue(), content_type="application/json")


def paginate(
    queryset: QuerySet[ModelT], *, ordering: Sequence[str], limit: int, cursor: str | None = None
) -> Page[ModelT]:
    """Return the rows after `cursor`.

    `ordering` must be unique per row and name only non-null fields without personal data,
    because the cursor carries their values and appears in URLs.
    """
    salt = f"{queryset.model.__name__}:{','.join(ordering)}"
    if cursor is not None:
        queryset = queryset.filter(_build_after_filter(ordering, _decode_cursor(cursor, salt)))

    rows = list(queryset.order_by(*ordering)[: limit + 1])
    if len(rows) <= limit:
        return Page(rows)
    last_values = [str(getattr(rows[limit - 1], field.lstrip("-"))) for field in ordering]
    return Page(rows[:limit], signing.dumps(last_values, salt=salt))


def _decode_cursor(cursor: str, salt: str) -> list[Any]:
    try:
        return list(signing.loads(cursor, salt=salt))
    except signing.BadSignature as error:
        raise serializers.ValidationError({"cursor": ["Not a cursor of this list."]}) from error


def _build_after_filter(ordering: Sequence[str], values: Sequence[Any]) -> Q:
    field = ordering[0].lstrip("-")
    operator = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{field}__{operator}": values[0]})
    if len(ordering) == 1:
        return is_after
    # The inclusive bound gives PostgreSQL an index range to scan.
    is_at_or_after = Q(**{f"{field}__{operator}e": values[0]})
    return is_at_or_after & (is_after | _build_after_filter(ordering[1:], values[1:]))
