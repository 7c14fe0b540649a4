from typing import TypedDict, Unpack
from uuid import UUID

from django.contrib.auth.password_validation import validate_password
from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Role, Staff, StaffStatus, normalize_email
from accounts.services.password_codes import revoke_password_codes
from accounts.services.sessions import revoke_tokens
from core.errors import ConflictError, ErrorCode
from outlets.selectors import get_active_outlet


class StaffChanges(TypedDict, total=False):
    email: str
    display_name: str
    role: str
    outlet_id: UUID | None
    is_active: bool


def create_admin(*, email: str, display_name: str, password: str) -> Staff:
    """Create an admin, or raise Django's ValidationError."""
    staff = Staff(email=normalize_email(email), display_name=display_name.strip(), role=Role.ADMIN)
    validate_password(password, staff)
    staff.set_password(password)
    staff.full_clean(exclude=["outlet"])
    staff.save()
    return staff


def create_staff(
    *, email: str, display_name: str, role: str, outlet_id: UUID | None = None
) -> Staff:
    """Create an account that has no password until its invitation is accepted."""
    staff = Staff(email=email, display_name=display_name, role=role, outlet_id=outlet_id)
    staff.set_unusable_password()
    _validate_outlet(staff, previous_outlet_id=None)
    _save_staff(staff)
    return staff


@transaction.atomic
def update_staff(*, staff_id: UUID, **changes: Unpack[StaffChanges]) -> None:
    # Locking every admin stops two admins from demoting each other in parallel.
    admins_and_target = Staff.objects.filter(Q(role=Role.ADMIN) | Q(id=staff_id)).order_by("id")
    locked = {row.id: row for row in admins_and_target.select_for_update(no_key=True)}
    if staff_id not in locked:
        raise Staff.DoesNotExist
    staff = locked[staff_id]
    previous_email, previous_outlet_id = staff.email, staff.outlet_id
    for field_name, value in changes.items():
        setattr(staff, field_name, value)

    # An invited admin does not count: the invitation may never be accepted.
    if not any(row.is_admin and row.status == StaffStatus.ACTIVE for row in locked.values()):
        raise ConflictError(
            ErrorCode.LAST_ADMIN, "The last active admin cannot be disabled or demoted."
        )
    _validate_outlet(staff, previous_outlet_id=previous_outlet_id)
    _save_staff(staff, update_fields=list(changes))

    if not staff.is_active:
        revoke_tokens(staff=staff)
    if not staff.is_active or staff.email != previous_email:
        revoke_password_codes(staff=staff)


def lock_staff(staff_id: UUID) -> Staff:
    return Staff.objects.select_for_update(no_key=True).get(id=staff_id)


def _validate_outlet(staff: Staff, *, previous_outlet_id: UUID | None) -> None:
    if staff.outlet_id is None:
        if not staff.is_admin:
            raise ValidationError({"outletId": ["A worker needs an outlet."]}, code="required")
    elif staff.outlet_id != previous_outlet_id:
        get_active_outlet(staff.outlet_id, occurred_at=timezone.now())


def _save_staff(staff: Staff, *, update_fields: list[str] | None = None) -> None:
    staff.email = normalize_email(staff.email)
    try:
        with transaction.atomic():
            staff.save(update_fields=update_fields)
    except IntegrityError as error:
        raise ConflictError(
            ErrorCode.EMAIL_EXISTS, "A staff member has this e-mail address."
        ) from error
