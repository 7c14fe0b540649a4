from decimal import Decimal
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from core.errors import ConflictError, ErrorCode
from outlets.models import ChainSettings, Outlet, PointsRate
from outlets.selectors import lock_outlet


def create_outlet(*, name: str) -> Outlet:
    return _save_outlet(Outlet(name=name))


@transaction.atomic
def update_outlet(
    *, outlet_id: UUID, name: str | None = None, active: bool | None = None
) -> Outlet:
    outlet = lock_outlet(outlet_id)
    if name is not None:
        outlet.name = name
    if active is not None and active != outlet.is_active:
        outlet.deactivated_at = None if active else timezone.now()
    return _save_outlet(outlet)


@transaction.atomic
def update_settings(
    *, points_per_ringgit: Decimal | None = None, default_low_threshold: int | None = None
) -> None:
    if points_per_ringgit is not None:
        PointsRate.objects.create(
            rate_hundredths=int(points_per_ringgit * 100), effective_from=timezone.now()
        )
    if default_low_threshold is not None:
        ChainSettings.objects.update_or_create(
            id=1, defaults={"default_low_threshold": default_low_threshold}
        )


def _save_outlet(outlet: Outlet) -> Outlet:
    try:
        with transaction.atomic():
            outlet.save()
    except IntegrityError as error:
        raise ConflictError(ErrorCode.OUTLET_EXISTS, "An outlet has this name.") from error
    return outlet
