"""Invitations and password resets: e-mailed links to the set-password page."""

import logging
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.db import connection, transaction
from django.template.loader import render_to_string
from django.urls import reverse

from accounts.models import Staff, normalize_email
from accounts.services.password_codes import create_password_code, revoke_password_codes
from accounts.services.staff import lock_staff
from accounts.throttling import RESET_THROTTLE
from core.errors import ConflictError, ErrorCode

INVITATION_LIFETIME = timedelta(hours=72)
RESET_LIFETIME = timedelta(hours=1)

logger = logging.getLogger(__name__)
reset_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-reset")


@dataclass(frozen=True)
class Invitation:
    invite_url: str
    email_sent: bool


def invite_staff(*, staff_id: UUID) -> Invitation:
    """Replace the staff member's links with a new one, and e-mail it after the commit."""
    with transaction.atomic():
        staff = lock_staff(staff_id)
        if not staff.is_active:
            raise ConflictError(
                ErrorCode.ACCOUNT_NOT_SET_UP, f"Staff member {staff_id} is disabled."
            )
        revoke_password_codes(staff=staff)
        url = _create_link(staff, INVITATION_LIFETIME)
    email_sent = _send_link(staff, url, "Set your StokSetia password", "accounts/invitation.txt")
    return Invitation(url, email_sent)


def request_password_reset(*, email: str, client_address: str) -> None:
    email = normalize_email(email)
    RESET_THROTTLE.count_attempt(email=email, client_address=client_address)
    # The lookup runs in the background too, so the request does the same work for every address.
    # The copied context carries the request id to the background log lines.
    reset_executor.submit(copy_context().run, _send_reset_link, email)


def _send_reset_link(email: str) -> None:
    try:
        with transaction.atomic():
            accounts = Staff.objects.select_for_update(no_key=True)
            staff = accounts.filter(email=email, is_active=True).first()
            if staff is None:
                return
            # Earlier links stay valid, or anyone could cancel an invitation by asking for a reset.
            url = _create_link(staff, RESET_LIFETIME)
        _send_link(staff, url, "Reset your StokSetia password", "accounts/password_reset.txt")
    except Exception:
        # The executor would otherwise keep the error in a future that nothing reads.
        logger.exception("Password reset failed.")
    finally:
        connection.close()


def _create_link(staff: Staff, lifetime: timedelta) -> str:
    code = create_password_code(staff=staff, lifetime=lifetime)
    return f"{settings.PUBLIC_URL}{reverse('set-password', query={'code': code})}"


def _send_link(staff: Staff, url: str, subject: str, template_name: str) -> bool:
    """Return whether the mail server accepted the message."""
    body = render_to_string(template_name, {"staff": staff, "url": url})
    try:
        send_mail(subject, body, from_email=None, recipient_list=[staff.email])
    except (OSError, ValueError) as error:
        # SMTP errors are OSErrors, and quote the recipient. ValueError: an unencodable address.
        logger.error("E-mail to staff member %s failed: %s", staff.id, type(error).__name__)
        return False
    return True
