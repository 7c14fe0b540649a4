from functools import cache
from uuid import UUID

from django.db.models import Case, Count, Exists, Max, OuterRef, Q, QuerySet, Sum, Value, When
from django.db.models.lookups import GreaterThan

from core.errors import ConflictError, ErrorCode
from customers.models import NOT_ANONYMIZED, Customer, CustomerTombstone, DeletionMode, Visit

# True for a customer with a points entry or a visit, voided or not.
HAS_HISTORY = Q(last_sequence__gt=0) | Q(Exists(Visit.objects.filter(customer=OuterRef("id"))))


def list_customers() -> QuerySet[Customer]:
    return Customer.objects.filter(NOT_ANONYMIZED)


def require_not_deleted(customer_id: UUID) -> None:
    if CustomerTombstone.objects.filter(id=customer_id).exists():
        raise ConflictError(ErrorCode.CUSTOMER_DELETED, f"Customer {customer_id} was deleted.")


def get_customer(customer_id: UUID) -> Customer:
    return _get_existing_customer(list_customers(), customer_id)


def lock_customer(customer_id: UUID) -> Customer:
    """Return the customer, with the row locked until the transaction ends."""
    customers = list_customers().select_for_update(no_key=True, of=("self",))
    return _get_existing_customer(customers, customer_id)


def get_customer_detail(customer_id: UUID) -> Customer:
    """Return the customer, annotated with visit statistics and `deletion_mode`."""
    return _get_existing_customer(_build_detail_query(), customer_id)


def has_history(customer: Customer) -> bool:
    return Customer.objects.filter(HAS_HISTORY, id=customer.id).exists()


def list_birthday_customers(*, month: int, first_outlet_id: UUID | None) -> QuerySet[Customer]:
    # Anonymised customers have no birthday; not filtering on them keeps the count index-only.
    customers = Customer.objects.filter(birth_month=month)
    if first_outlet_id is None:
        return customers
    return customers.filter(first_outlet_id=first_outlet_id)


@cache
def _build_detail_query() -> QuerySet[Customer]:
    """Built once, since that takes longer than running it. `get` evaluates a copy."""
    not_voided = Q(visits__voided_at__isnull=True)
    # Unlike the id, `customer` is in the index, so the visit rows themselves are not read.
    cross_outlet_count = Count(
        "visits__customer", filter=not_voided & Q(visits__is_cross_outlet=True)
    )
    return list_customers().annotate(
        cross_outlet=GreaterThan(cross_outlet_count, 0),
        visit_count=Count("visits__customer", filter=not_voided),
        total_spend_sen=Sum("visits__spend_sen", filter=not_voided, default=0),
        last_visit_at=Max("visits__occurred_at", filter=not_voided),
        deletion_mode=Case(
            When(HAS_HISTORY, then=Value(DeletionMode.ANONYMIZE)),
            default=Value(DeletionMode.REMOVE),
        ),
    )


def _get_existing_customer(customers: QuerySet[Customer], customer_id: UUID) -> Customer:
    """Raise `customer_deleted` for a deleted customer, and DoesNotExist for an unknown id."""
    try:
        return customers.get(id=customer_id)
    except Customer.DoesNotExist:
        require_not_deleted(customer_id)
        raise
