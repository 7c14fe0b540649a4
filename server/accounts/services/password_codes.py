"""One-time codes that authorise setting a password."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.models import PasswordCode, Staff


def create_password_code(*, staff: Staff, lifetime: timedelta) -> str:
    # Hexadecimal, because chat apps read "_" as markup and drop a trailing "-" from a link.
    code = secrets.token_hex(24)
    PasswordCode.objects.create(
        digest=_hash_code(code), staff=staff, expires_at=timezone.now() + lifetime
    )
    return code


def get_staff_by_code(code: str) -> Staff:
    """Raise Staff.DoesNotExist if `code` is unknown, used, revoked or expired."""
    return Staff.objects.get(
        is_active=True,
        password_codes__digest=_hash_code(code),
        password_codes__expires_at__gt=timezone.now(),
    )


def revoke_password_codes(*, staff: Staff) -> None:
    staff.password_codes.all().delete()


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
