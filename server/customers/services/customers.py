import hashlib
import secrets
from datetime import datetime
from typing import Any, TypedDict, Unpack
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from core.idempotency import erase_request_hashes
from customers.birthdays import Birthday
from customers.models import Customer, CustomerTombstone, PointsEntryType
from customers.selectors.customers import has_history, lock_customer, require_not_deleted
from customers.services.ledger import append_entry
from outlets.selectors import get_active_outlet

DELETION_REASON = "Customer deleted"


class CustomerChanges(TypedDict, total=False):
    phone: str
    name: str | None
    marketing_opt_out: bool


@transaction.atomic
def register_customer(
    *,
    customer_id: UUID,
    staff: Staff,
    outlet_id: UUID,
    phone: str,
    name: str | None,
    birthday: Birthday,
    occurred_at: datetime,
) -> tuple[Customer, bool]:
    """Return the customer who has the E.164 `phone`, and whether this call created them."""
    outlet = get_active_outlet(outlet_id, occurred_at=occurred_at)
    require_not_deleted(customer_id)
    try:
        # The lock makes a parallel deletion wait, and so erase this request's hash too.
        return Customer.objects.select_for_update(no_key=True).get_or_create(
            phone=phone,
            defaults={
                "id": customer_id,
                "name": name,
                "first_outlet": outlet,
                "created_by": staff,
                "occurred_at": occurred_at,
                "last_active_at": occurred_at,
                **_to_birthday_columns(birthday),
            },
        )
    except IntegrityError as error:
        raise ValidationError({"id": ["Another customer has this id."]}, code="unique") from error


@transaction.atomic
def update_customer(
    *, customer_id: UUID, birthday: Birthday | None = None, **changes: Unpack[CustomerChanges]
) -> None:
    customer = lock_customer(customer_id)
    birthday_columns = {} if birthday is None else _to_birthday_columns(birthday)
    try:
        _update_columns(customer, **changes, **birthday_columns)
    except IntegrityError as error:
        raise ConflictError(ErrorCode.PHONE_EXISTS, "Another customer has this phone.") from error


@transaction.atomic
def delete_customer(*, customer_id: UUID, staff: Staff) -> None:
    """Erase the customer's personal data. The row remains only if it has history."""
    customer = lock_customer(customer_id)
    if has_history(customer):
        _anonymize_customer(customer, staff)
    else:
        customer.delete()
    CustomerTombstone.objects.create(id=customer_id)
    erase_request_hashes(record_id=customer_id)


def _anonymize_customer(customer: Customer, staff: Staff) -> None:
    now = timezone.now()
    if customer.points_balance > 0:
        append_entry(
            customer=customer,
            staff=staff,
            outlet_id=customer.first_outlet_id,
            entry_type=PointsEntryType.ADJUST,
            points=-customer.points_balance,
            occurred_at=now,
            reason=DELETION_REASON,
        )
    # Phone numbers are few enough to enumerate, so the salt is not stored.
    salt = secrets.token_bytes(32)
    _update_columns(
        customer,
        phone=hashlib.sha256(salt + customer.phone.encode()).hexdigest(),
        name=None,
        birth_day=None,
        birth_month=None,
        birth_year=None,
        anonymized_at=now,
    )


def _update_columns(customer: Customer, **columns: Any) -> None:
    Customer.objects.filter(id=customer.id).update(updated_at=timezone.now(), **columns)


def _to_birthday_columns(birthday: Birthday) -> dict[str, int | None]:
    return {"birth_day": birthday.day, "birth_month": birthday.month, "birth_year": birthday.year}
