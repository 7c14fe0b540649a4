"""The one idempotency layer. Every write view calls `apply_once` after its permission check."""

import hashlib
import json
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.request import Request

from core.errors import ApiError, ErrorCode
from core.models import NO_RECORD_ID, IdempotencyKey

IDEMPOTENCY_HEADER = "Idempotency-Key"


@dataclass(frozen=True)
class WriteOutcome:
    """What a view needs to build the same response for a first request and for its repeats."""

    record_id: UUID
    status_code: int = status.HTTP_201_CREATED


def apply_once(request: Request, write: Callable[[], WriteOutcome]) -> WriteOutcome:
    """Run `write` in a transaction, unless the request's key has already been applied.

    The key is inserted first, so a parallel repeat blocks on its primary key until this
    transaction ends. A rejected write rolls the key back.
    """
    key = _parse_key(request)
    with transaction.atomic():
        if key is None:
            return write()

        request_hash = _hash_request(request)
        if _insert_key(key, request_hash):
            outcome = write()
            IdempotencyKey.objects.filter(key=key).update(
                record_id=outcome.record_id, status_code=outcome.status_code
            )
            return outcome

    stored = IdempotencyKey.objects.get(key=key)
    if stored.request_hash not in (request_hash, ""):
        raise ApiError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            f"{IDEMPOTENCY_HEADER} {key} was used for a different request.",
            status_code=status.HTTP_422_UNPROCESSABLE_ENTITY,
        )
    return WriteOutcome(stored.record_id, stored.status_code)


def erase_request_hashes(*, record_id: UUID) -> None:
    """Erase hashes from which personal data could be guessed. The keys still block repeats."""
    IdempotencyKey.objects.filter(record_id=record_id).update(request_hash="")


def _insert_key(key: UUID, request_hash: str) -> bool:
    """Return False if `key` is already stored. `get_or_create` would take four statements."""
    with connection.cursor() as cursor:
        cursor.execute(
            """
            INSERT INTO core_idempotencykey (key, request_hash, record_id, status_code, created_at)
            VALUES (%s, %s, %s, 0, %s) ON CONFLICT (key) DO NOTHING
            """,
            [key, request_hash, NO_RECORD_ID, timezone.now()],
        )
        return bool(cursor.rowcount)


def _parse_key(request: Request) -> UUID | None:
    header = request.headers.get(IDEMPOTENCY_HEADER)
    if header is None:
        return None
    try:
        return UUID(header.strip('"'))
    except ValueError as error:
        raise serializers.ValidationError({IDEMPOTENCY_HEADER: ["Must be a UUID."]}) from error


def _hash_request(request: Request) -> str:
    # The author is excluded: an admin may send a write that another person queued.
    canonical = json.dumps(
        [request.method, request.path, request.data], sort_keys=True, default=str
    )
    return hashlib.sha256(canonical.encode()).hexdigest()
