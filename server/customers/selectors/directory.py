"""The customer directory that a phone keeps for offline use.

A cursor is a PostgreSQL snapshot. A timestamp would miss a row whose transaction started before
the cursor was issued and committed after it; a snapshot lists such transactions.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core import signing
from django.db import connection
from django.db.models import BigIntegerField, Q, QuerySet
from django.db.models.functions import Cast, Extract

from customers.models import Customer, CustomerTombstone
from customers.selectors.customers import list_customers
from customers.selectors.search import MOST_RECENTLY_ACTIVE_FIRST

MAX_DIRECTORY_ROWS = 20_000
DIRECTORY_COLUMNS = (
    "id",
    "phone",
    "name",
    "birth_day",
    "birth_month",
    "birth_year",
    "first_outlet_id",
    "points_balance",
    "marketing_opt_out",
    Cast(Extract("last_active_at", "epoch"), BigIntegerField()),
)


@dataclass(frozen=True)
class Directory:
    is_full: bool
    rows: list[tuple[Any, ...]]
    deleted_ids: list[UUID]
    cursor: str


@dataclass(frozen=True)
class Snapshot:
    """Sees the transactions below `next_transaction_id` that are not in progress."""

    next_transaction_id: int
    in_progress_ids: list[int]
    # Transaction ids are not comparable after a restore or failover, which changes this value.
    server_start_time: str


def get_directory(*, since: str | None) -> Directory:
    """Return the changes after the cursor `since`, or else the full directory.

    The snapshot is taken before the rows are read, so a row can repeat but is never missed.
    """
    current = _get_current_snapshot()
    cursor = _encode_cursor(current)
    previous = None if since is None else _decode_cursor(since, current.server_start_time)

    if previous is not None:
        is_changed = _build_change_filter(previous, current)
        tombstones = CustomerTombstone.objects.filter(is_changed)
        rows = _read_rows(list_customers().filter(is_changed), limit=MAX_DIRECTORY_ROWS + 1)
        deleted_ids = list(tombstones.values_list("id", flat=True)[: MAX_DIRECTORY_ROWS + 1])
        if len(rows) + len(deleted_ids) <= MAX_DIRECTORY_ROWS:
            return Directory(is_full=False, rows=rows, deleted_ids=deleted_ids, cursor=cursor)

    customers = list_customers().order_by(*MOST_RECENTLY_ACTIVE_FIRST)
    rows = _read_rows(customers, limit=MAX_DIRECTORY_ROWS)
    return Directory(is_full=True, rows=rows, deleted_ids=[], cursor=cursor)


def _read_rows(customers: QuerySet[Customer], *, limit: int) -> list[tuple[Any, ...]]:
    return list(customers.values_list(*DIRECTORY_COLUMNS)[:limit])


def _build_change_filter(previous: Snapshot, current: Snapshot) -> Q:
    # The upper bound excludes restored rows, which keep the ids of another server.
    started_later = Q(
        transaction_id__gte=previous.next_transaction_id,
        transaction_id__lt=current.next_transaction_id,
    )
    return started_later | Q(transaction_id__in=previous.in_progress_ids)


def _get_current_snapshot() -> Snapshot:
    with connection.cursor() as cursor:
        cursor.execute(
            """
            SELECT pg_snapshot_xmax(snapshot)::text::bigint,
                   ARRAY(SELECT pg_snapshot_xip(snapshot)::text::bigint),
                   pg_postmaster_start_time()::text
            FROM pg_current_snapshot() AS snapshot
            """
        )
        return Snapshot(*cursor.fetchone())


def _encode_cursor(snapshot: Snapshot) -> str:
    values = [snapshot.next_transaction_id, snapshot.in_progress_ids]
    return signing.dumps(values, salt=snapshot.server_start_time, compress=True)


def _decode_cursor(cursor: str, server_start_time: str) -> Snapshot | None:
    """Return None for a cursor that this run of the database server did not issue."""
    try:
        next_transaction_id, in_progress_ids = signing.loads(cursor, salt=server_start_time)
    except signing.BadSignature:
        return None
    return Snapshot(next_transaction_id, in_progress_ids, server_start_time)
