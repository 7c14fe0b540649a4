"""The page that invitation and reset links open."""

import logging
from http import HTTPStatus
from pathlib import Path

from django.core.exceptions import ValidationError
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control, never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_safe

from accounts.forms import SetPasswordForm
from accounts.models import Staff
from accounts.services import set_password_with_code
from accounts.services.password_codes import get_staff_by_code

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; "
    "form-action 'self'; base-uri 'none'"
)
FONT_PATH = Path(__file__).resolve().parent.parent / "fonts" / "inter-latin.woff2"

logger = logging.getLogger(__name__)


# The code is the only credential. There is no cookie for another site to exploit.
@csrf_exempt
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def handle_set_password(request: HttpRequest) -> HttpResponse:
    try:
        response = _process_form(request)
    except Staff.DoesNotExist:
        response = render(request, "accounts/link_expired.html", status=HTTPStatus.GONE)
    except (OperationalError, InterfaceError) as error:
        logger.error("Database unavailable: %s", type(error).__name__)
        response = render(
            request, "accounts/unavailable.html", status=HTTPStatus.SERVICE_UNAVAILABLE
        )
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@require_safe
@cache_control(public=True, max_age=30 * 24 * 60 * 60)
def get_font(request: HttpRequest) -> HttpResponse:
    return HttpResponse(FONT_PATH.read_bytes(), content_type="font/woff2")


def _process_form(request: HttpRequest) -> HttpResponse:
    """Only POST consumes the code, because mail scanners fetch links before the recipient does."""
    code = request.GET.get("code", "")
    staff = get_staff_by_code(code)
    form = SetPasswordForm(request.POST if request.method == "POST" else None)
    if form.is_valid():
        try:
            set_password_with_code(code=code, password=form.cleaned_data["password"])
        except ValidationError as error:
            form.add_error("password", error)
        else:
            return render(request, "accounts/password_saved.html", {"staff": staff})
    return render(
        request,
        "accounts/set_password.html",
        {"staff": staff, "form": form},
        status=HTTPStatus.BAD_REQUEST if form.errors else HTTPStatus.OK,
    )
