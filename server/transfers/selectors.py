from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet
from django.db.models.functions import Lower

from transfers.models import Transfer, TransferLine


def get_transfer(transfer_id: UUID) -> Transfer:
    return Transfer.objects.get(id=transfer_id)


def list_transfers(
    *, outlet_id: UUID | None = None, status: str | None = None
) -> QuerySet[Transfer]:
    """Return the transfers from or to the outlet, with their lines; None means all outlets."""
    lines = TransferLine.objects.select_related("item__product").order_by(
        Lower("item__product__name")
    )
    transfers = Transfer.objects.select_related(
        "from_outlet", "to_outlet", "sent_by", "closed_by"
    ).prefetch_related(Prefetch("lines", lines))
    if outlet_id is not None:
        transfers = transfers.filter(Q(from_outlet_id=outlet_id) | Q(to_outlet_id=outlet_id))
    if status is not None:
        transfers = transfers.filter(status=status)
    return transfers
