from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

from accounts.models import Staff

STAFF_ACCESS_HEADER = "Staff-Access"


class StaffAccessMiddleware:
    """Reports the caller's role and outlet, so that the app detects a change without polling."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        # DRF sets `user` on the underlying request when it authenticates.
        staff = getattr(request, "user", None)
        if isinstance(staff, Staff):
            response[STAFF_ACCESS_HEADER] = f"{staff.role};{staff.outlet_id or ''}"
        return response
