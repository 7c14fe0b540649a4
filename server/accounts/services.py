from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from knox.models import AuthToken
from rest_framework import status

from accounts.models import Role, Staff
from core.errors import ApiError, ErrorCode


def normalize_email(email: str) -> str:
    return email.strip().lower()


def create_admin(*, email: str, display_name: str, password: str) -> Staff:
    """Create an admin, or raise Django's ValidationError."""
    staff = Staff(email=normalize_email(email), display_name=display_name.strip(), role=Role.ADMIN)
    validate_password(password, staff)
    staff.set_password(password)
    staff.full_clean(exclude=["outlet"])
    staff.save()
    return staff


def authenticate_staff(*, email: str, password: str) -> Staff:
    staff = Staff.objects.filter(email=normalize_email(email)).first()
    if staff is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        make_password(password)
    if staff is None or not staff.check_password(password):
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS,
            "The e-mail or password is incorrect.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )
    if not staff.is_active:
        raise ApiError(
            ErrorCode.ACCOUNT_NOT_SET_UP,
            "Account not set up, contact an admin",
            status_code=status.HTTP_403_FORBIDDEN,
        )
    return staff


def create_token(*, staff: Staff) -> str:
    _, token = AuthToken.objects.create(staff)
    return str(token)
