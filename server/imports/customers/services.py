from collections.abc import Sequence
from datetime import UTC, datetime
from functools import partial
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import connection, transaction
from django.utils import timezone

from accounts.models import Staff
from customers.models import Customer, PointsEntry, PointsEntryType
from imports.customers.birthdays import is_month_first_file
from imports.customers.parsing import CUSTOMER_SCHEMA, CustomerRecord, parse_customer
from imports.errors import Column, SkipCode
from imports.files.decoding import read_sheets
from imports.files.headings import select_headings
from imports.files.table import Row, find_table
from imports.results import ImportResult
from outlets.selectors import get_active_outlet, list_outlets

BATCH_SIZE = 2_000
OPENING_POINTS_REASON = "Opening balance (import)"
# Keeps an import from displacing active customers in the size-limited offline directory.
NEVER_ACTIVE_AT = datetime(1970, 1, 1, tzinfo=UTC)


def import_customers(
    *, file: "File[Any]", encoding: str, outlet_id: UUID, dry_run: bool, staff: Staff
) -> ImportResult[CustomerRecord]:
    """Create the file's valid customers whose phone is not registered, in one transaction."""
    now = timezone.now()
    get_active_outlet(outlet_id, occurred_at=now)
    table = find_table(read_sheets(file, encoding), CUSTOMER_SCHEMA)
    headings = select_headings(table.headings, store=None)
    result = ImportResult[CustomerRecord](Column.PHONE, table.list_ignored_headings(headings))
    candidates = _parse_candidates(table.read_rows(headings), outlet_id, result)

    # Parallel imports insert in the same order, so they cannot deadlock on the phone index.
    phones = sorted(candidates)
    with transaction.atomic():
        _disable_constraint_deferral()
        for start in range(0, len(phones), BATCH_SIZE):
            batch = phones[start : start + BATCH_SIZE]
            new_phones = set(batch).difference(
                Customer.objects.filter(phone__in=batch).values_list("phone", flat=True)
            )
            if not dry_run:
                records = [candidates[phone][1] for phone in batch if phone in new_phones]
                new_phones = _insert_customers(records, outlet_id=outlet_id, staff=staff, now=now)
            for phone in batch:
                row, record = candidates[phone]
                if phone in new_phones:
                    result.created.append(record)
                else:
                    result.skip_row(row, SkipCode.ALREADY_EXISTS)
    return result


def _parse_candidates(
    rows: Sequence[Row], outlet_id: UUID, result: ImportResult[CustomerRecord]
) -> dict[str, tuple[Row, CustomerRecord]]:
    """Return the first valid row of each phone."""
    parse_row = partial(
        parse_customer,
        default_outlet_id=outlet_id,
        outlet_id_by_name={outlet.name.lower(): outlet.id for outlet in list_outlets()},
        is_month_first=is_month_first_file(rows),
    )
    candidates: dict[str, tuple[Row, CustomerRecord]] = {}
    for row, record in result.parse_rows(rows, parse_row):
        if record.phone in candidates:
            result.skip_row(row, SkipCode.DUPLICATE_ROW)
        else:
            candidates[record.phone] = (row, record)
    return candidates


def _disable_constraint_deferral() -> None:
    """Check foreign keys after each statement of this transaction, not at its commit.

    Each call of the customer trigger aborts a subtransaction, which scans all deferred checks,
    so with deferral the time grows with the square of the row count.
    """
    with connection.cursor() as cursor:
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")


def _insert_customers(
    records: Sequence[CustomerRecord], *, outlet_id: UUID, staff: Staff, now: datetime
) -> set[str]:
    """Return the inserted phones, which exclude any that a parallel request registered first."""
    customers = [_build_customer(record, staff=staff, now=now) for record in records]
    Customer.objects.bulk_create(customers, ignore_conflicts=True)
    stored_customers = Customer.objects.filter(id__in=[customer.id for customer in customers])
    inserted_phones = set(stored_customers.values_list("phone", flat=True))
    PointsEntry.objects.bulk_create(
        PointsEntry(
            customer_id=customer.id,
            outlet_id=outlet_id,
            sequence=customer.last_sequence,
            type=PointsEntryType.ADJUST,
            points=customer.points_balance,
            balance_after=customer.points_balance,
            reason=OPENING_POINTS_REASON,
            staff_id=staff.id,
            occurred_at=now,
        )
        for customer in customers
        if customer.points_balance > 0 and customer.phone in inserted_phones
    )
    return inserted_phones


def _build_customer(record: CustomerRecord, *, staff: Staff, now: datetime) -> Customer:
    birthday = record.birthday
    return Customer(
        phone=record.phone,
        name=record.name,
        birth_day=birthday.day if birthday else None,
        birth_month=birthday.month if birthday else None,
        birth_year=birthday.year if birthday else None,
        first_outlet_id=record.first_outlet_id,
        points_balance=record.points,
        last_sequence=1 if record.points > 0 else 0,
        marketing_opt_out=record.marketing_opt_out,
        is_imported=True,
        created_by_id=staff.id,
        occurred_at=now,
        created_at=now,
        updated_at=now,
        last_active_at=NEVER_ACTIVE_AT,
        # A trigger sets it. A literal in place of the database default lets `bulk_create` send
        # one array a column, which is much faster.
        transaction_id=0,
    )
