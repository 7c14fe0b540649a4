from django.contrib.auth.hashers import make_password
from knox.models import AuthToken
from rest_framework import status

from accounts.models import Staff, normalize_email
from accounts.throttling import PASSWORD_THROTTLE
from core.errors import ApiError, ErrorCode


def authenticate_staff(*, email: str, password: str, client_address: str) -> Staff:
    email = normalize_email(email)
    PASSWORD_THROTTLE.count_attempt(email=email, client_address=client_address)
    staff = Staff.objects.filter(email=email).first()
    if staff is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        make_password(password)
    if staff is None or not staff.check_password(password):
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS,
            "The e-mail or password is incorrect.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )
    PASSWORD_THROTTLE.record_success(email=email, client_address=client_address)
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


def revoke_tokens(*, staff: Staff, except_digest: str | None = None) -> None:
    AuthToken.objects.filter(user=staff).exclude(digest=except_digest).delete()
