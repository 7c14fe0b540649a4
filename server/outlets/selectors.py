from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from django.utils import timezone

from core.business_time import BUSINESS_TIME_ZONE
from core.errors import ConflictError, ErrorCode
from outlets.models import ChainSettings, Outlet, PointsRate

INITIAL_RATE_HUNDREDTHS = 100


@dataclass(frozen=True)
class CurrentSettings:
    points_per_ringgit: Decimal
    default_low_threshold: int
    timezone: str = BUSINESS_TIME_ZONE.key


def list_outlets() -> QuerySet[Outlet]:
    return Outlet.objects.order_by(Lower("name"))


def lock_outlet(outlet_id: UUID) -> Outlet:
    """Item creation holds this lock too, for its duplicate check and the item limit."""
    return Outlet.objects.select_for_update(no_key=True).get(id=outlet_id)


def require_active_outlet(outlet: Outlet, *, occurred_at: datetime) -> None:
    """Refuse a write that occurred after the outlet was deactivated."""
    if outlet.deactivated_at is not None and occurred_at > outlet.deactivated_at:
        raise ConflictError(ErrorCode.OUTLET_INACTIVE, f"Outlet {outlet.id} is deactivated.")


def get_active_outlet(outlet_id: UUID, *, occurred_at: datetime) -> Outlet:
    outlet = Outlet.objects.get(id=outlet_id)
    require_active_outlet(outlet, occurred_at=occurred_at)
    return outlet


def get_rate_hundredths(*, at: datetime) -> int:
    rates = PointsRate.objects.filter(effective_from__lte=at).order_by("-effective_from", "-id")
    return rates.values_list("rate_hundredths", flat=True).first() or INITIAL_RATE_HUNDREDTHS


def get_default_low_threshold() -> int:
    return (ChainSettings.objects.first() or ChainSettings()).default_low_threshold


def get_current_settings() -> CurrentSettings:
    return CurrentSettings(
        points_per_ringgit=Decimal(get_rate_hundredths(at=timezone.now())) / 100,
        default_low_threshold=get_default_low_threshold(),
    )
