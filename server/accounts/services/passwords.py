from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import transaction
from rest_framework.exceptions import ValidationError
from rest_framework.fields import get_error_detail

from accounts.models import Staff
from accounts.services.password_codes import get_staff_by_code, revoke_password_codes
from accounts.services.sessions import revoke_tokens
from accounts.services.staff import lock_staff
from accounts.throttling import PASSWORD_THROTTLE


def change_password(
    *,
    staff: Staff,
    current_password: str,
    new_password: str,
    token_digest: str,
    client_address: str,
) -> None:
    """Change the password and revoke every token except the one with `token_digest`."""
    PASSWORD_THROTTLE.count_attempt(email=staff.email, client_address=client_address)
    if not staff.check_password(current_password):
        # A 401 would sign the user out of the app.
        raise ValidationError(
            {"currentPassword": ["The password is incorrect."]}, code="password_incorrect"
        )
    PASSWORD_THROTTLE.record_success(email=staff.email, client_address=client_address)
    try:
        _replace_password(staff, new_password, except_token_digest=token_digest)
    except DjangoValidationError as error:
        raise ValidationError({"newPassword": get_error_detail(error)}) from error


@transaction.atomic
def set_password_with_code(*, code: str, password: str) -> None:
    """Consume `code`. Raise Staff.DoesNotExist for it, or Django's ValidationError."""
    lock_staff(get_staff_by_code(code).id)
    # A parallel request may have consumed the code while this one waited for the lock.
    staff = get_staff_by_code(code)
    _replace_password(staff, password)
    PASSWORD_THROTTLE.reset_account(email=staff.email)


@transaction.atomic
def _replace_password(
    staff: Staff, password: str, *, except_token_digest: str | None = None
) -> None:
    validate_password(password, staff)
    staff.set_password(password)
    staff.save(update_fields=["password"])
    revoke_password_codes(staff=staff)
    revoke_tokens(staff=staff, except_digest=except_token_digest)
