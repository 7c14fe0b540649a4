"""Who may do what. Every view that touches an outlet's records calls `authorize_outlet`."""

from datetime import date
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import NotAuthenticated, PermissionDenied
from rest_framework.request import Request

from accounts.models import Staff
from core.business_time import get_local_today
from core.serializers import ApiSerializer

ALL_OUTLETS = "all"


def get_staff(request: Request) -> Staff:
    if not isinstance(request.user, Staff):
        raise NotAuthenticated
    return request.user


def require_admin(request: Request) -> Staff:
    staff = get_staff(request)
    if not staff.is_admin:
        raise PermissionDenied("This operation needs the admin role.")
    return staff


def can_use_outlet(staff: Staff, outlet_id: UUID | None) -> bool:
    """The one outlet-access rule. An `outlet_id` of None means all outlets."""
    return staff.is_admin or (outlet_id is not None and outlet_id == staff.outlet_id)


def authorize_outlet(request: Request, outlet_id: UUID | None) -> Staff:
    staff = get_staff(request)
    if not can_use_outlet(staff, outlet_id):
        raise PermissionDenied("A worker can use only their own outlet.")
    return staff


def authorize_reversal(request: Request, *, outlet_id: UUID, local_date: date) -> Staff:
    """A worker reverses only their own outlet's records from today; an admin reverses any."""
    staff = authorize_outlet(request, outlet_id)
    if not staff.is_admin and local_date != get_local_today():
        raise PermissionDenied("A worker can reverse only records from today.")
    return staff


@extend_schema_field({"type": "string", "pattern": "^(all|[0-9a-fA-F-]{36})$"})
class OutletScopeField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> Any:
        return None if data == ALL_OUTLETS else super().to_internal_value(data)


class OutletQuerySerializer(ApiSerializer):
    outlet_id = OutletScopeField(
        required=False,
        help_text="An outlet id or `all`. Defaults to a worker's outlet, or all for an admin.",
    )


def authorize_outlet_query(request: Request, query: dict[str, Any]) -> UUID | None:
    """Return the outlet that a parsed `OutletQuerySerializer` selects; None means all outlets."""
    staff = get_staff(request)
    outlet_id: UUID | None = query.get("outlet_id", None if staff.is_admin else staff.outlet_id)
    authorize_outlet(request, outlet_id)
    return outlet_id
