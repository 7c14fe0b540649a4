from accounts.services.password_links import invite_staff, request_password_reset
from accounts.services.passwords import change_password, set_password_with_code
from accounts.services.sessions import authenticate_staff, create_token
from accounts.services.staff import create_admin, create_staff, update_staff

__all__ = [
    "authenticate_staff",
    "change_password",
    "create_admin",
    "create_staff",
    "create_token",
    "invite_staff",
    "request_password_reset",
    "set_password_with_code",
    "update_staff",
]
