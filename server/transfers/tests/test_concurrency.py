from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.factories import create_api_client
from core.tests.concurrency import run_in_parallel
from outlets.tests.factories import OutletFactory
from stock.models import Item
from stock.selectors import find_ledger_mismatches
from stock.tests.factories import ItemFactory, ProductFactory
from transfers.models import Transfer, TransferLine
from transfers.tests.helpers import post_cancellation, post_receipt, post_transfer

pytestmark = pytest.mark.django_db(transaction=True)


def test_32_parallel_transfers_in_opposite_directions_conserve_stock(admin, outlet, other_outlet):
    for product in ProductFactory.create_batch(2):
        ItemFactory(outlet=outlet, product=product, quantity=100)
        ItemFactory(outlet=other_outlet, product=product, quantity=100)

    def run_transfer(api, index):
        """Alternate direction and line order; receive 2 of each 3 units, except the last 8."""
        source, destination = (outlet, other_outlet) if index % 2 else (other_outlet, outlet)
        items = source.items.order_by("id" if index % 4 < 2 else "-id")
        response = post_transfer(api, source, destination, [(item, 3) for item in items])
        return post_receipt(api, response.json(), 2) if index < 24 else response

    responses = run_in_parallel(
        [partial(run_transfer, create_api_client(admin), index) for index in range(32)]
    )

    on_hand = sum(item.quantity for item in Item.objects.all())
    in_transit = sum(line.quantity for line in TransferLine.objects.filter(transfer__status="sent"))
    missing = sum(transfer.missing_quantity for transfer in Transfer.objects.all())
    assert [response.status_code for response in responses] == [200] * 24 + [201] * 8
    assert (on_hand, in_transit, missing) == (304, 48, 48)
    assert not find_ledger_mismatches().exists()


def test_parallel_receipt_and_cancellation_apply_only_one(worker_api, other_worker_api, transfer):
    responses = run_in_parallel(
        [
            partial(post_receipt, other_worker_api, transfer, 6),
            partial(post_cancellation, worker_api, transfer),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sum(item.quantity for item in Item.objects.all()) == 10


def test_parallel_receipts_that_restore_the_same_products_do_not_deadlock(admin, admin_api, outlet):
    lines = [(item, 1) for item in ItemFactory.create_batch(10, outlet=outlet, quantity=4)]
    calls = []
    for destination in OutletFactory.create_batch(4):
        for item, _ in lines:
            ItemFactory(outlet=destination, product=item.product, archived_at=timezone.now())
        transfer = post_transfer(admin_api, outlet, destination, lines).json()
        calls.append(partial(post_receipt, create_api_client(admin), transfer, 1))

    responses = run_in_parallel(calls)

    assert [response.status_code for response in responses] == [200] * 4
