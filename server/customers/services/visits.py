from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from customers.models import Customer, PointsEntryType, Visit
from customers.selectors.customers import lock_customer
from customers.services import ledger
from outlets.selectors import get_active_outlet, get_rate_hundredths

SHORTFALL_REASON = "Covers points already used from a voided visit"


def calculate_points(*, spend_sen: int, occurred_at: datetime) -> int:
    return spend_sen * get_rate_hundredths(at=occurred_at) // 10_000


@transaction.atomic
def log_visit(
    *, customer_id: UUID, staff: Staff, outlet_id: UUID, spend_sen: int, occurred_at: datetime
) -> Visit:
    outlet = get_active_outlet(outlet_id, occurred_at=occurred_at)
    customer = lock_customer(customer_id)
    visit = _build_visit(customer, staff, outlet.id, spend_sen, occurred_at)
    _save_visit(visit)
    return visit


@transaction.atomic
def void_visit(
    *, visit: Visit, staff: Staff, reason: str | None, corrected_spend_sen: int | None = None
) -> None:
    """Reverse the visit's points, and log `corrected_spend_sen` at the original time.

    Credits are appended before the reversal, so that no entry takes the balance below zero.
    """
    customer = lock_customer(visit.customer_id)
    _mark_voided(visit, staff, reason)

    if corrected_spend_sen is None:
        _cover_debit(customer, staff, visit, points=visit.points_earned)
    else:
        corrected = _build_visit(
            customer, staff, visit.outlet_id, corrected_spend_sen, visit.occurred_at
        )
        _cover_debit(customer, staff, visit, points=visit.points_earned - corrected.points_earned)
        _save_visit(corrected)

    if visit.points_earned > 0:
        earn_entry = visit.points_entries.get(type=PointsEntryType.EARN)
        ledger.append_reversal(customer=customer, staff=staff, entry=earn_entry, reason=reason)


def _build_visit(
    customer: Customer, staff: Staff, outlet_id: UUID, spend_sen: int, occurred_at: datetime
) -> Visit:
    return Visit(
        customer=customer,
        staff=staff,
        outlet_id=outlet_id,
        spend_sen=spend_sen,
        points_earned=calculate_points(spend_sen=spend_sen, occurred_at=occurred_at),
        is_cross_outlet=outlet_id != customer.first_outlet_id,
        occurred_at=occurred_at,
    )


def _save_visit(visit: Visit) -> None:
    visit.save(force_insert=True)
    if visit.points_earned == 0:
        ledger.record_activity(customer=visit.customer, occurred_at=visit.occurred_at)
        return
    ledger.append_entry(
        customer=visit.customer,
        staff=visit.staff,
        outlet_id=visit.outlet_id,
        entry_type=PointsEntryType.EARN,
        points=visit.points_earned,
        occurred_at=visit.occurred_at,
        visit_id=visit.id,
    )


def _mark_voided(visit: Visit, staff: Staff, reason: str | None) -> None:
    row_count = Visit.objects.filter(id=visit.id, voided_at__isnull=True).update(
        voided_at=timezone.now(), voided_by=staff, void_reason=reason
    )
    if row_count == 0:
        raise ConflictError(ErrorCode.ALREADY_REVERSED, f"Visit {visit.id} is already voided.")


def _cover_debit(customer: Customer, staff: Staff, visit: Visit, *, points: int) -> None:
    """If the balance is below `points`, refuse a worker and add the shortfall for an admin."""
    if not staff.is_admin:
        ledger.require_points(customer, points=points)
    shortfall = points - customer.points_balance
    if shortfall > 0:
        ledger.append_entry(
            customer=customer,
            staff=staff,
            outlet_id=visit.outlet_id,
            entry_type=PointsEntryType.ADJUST,
            points=shortfall,
            occurred_at=timezone.now(),
            reason=SHORTFALL_REASON,
            visit_id=visit.id,
        )
