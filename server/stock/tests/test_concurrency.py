from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from accounts.tests.factories import create_api_client
from core.tests.concurrency import run_in_parallel
from outlets.tests.factories import OutletFactory
from stock.models import Product
from stock.selectors import find_ledger_mismatches
from stock.tests.factories import ItemFactory
from stock.tests.helpers import get_quantity, post_movement, post_reversal

pytestmark = pytest.mark.django_db(transaction=True)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_32_parallel_stock_outs_from_10_give_10_successes(worker, item):
    calls = [partial(post_movement, create_api_client(worker), item, "out", 1) for _ in range(32)]

    responses = run_in_parallel(calls)

    assert count_statuses(responses) == {201: 10, 409: 22}
    assert get_quantity(item) == 0
    assert not find_ledger_mismatches().exists()


def test_losing_parallel_stock_out_reports_the_remaining_quantity(worker, outlet):
    item = ItemFactory(outlet=outlet, quantity=5)
    calls = [partial(post_movement, create_api_client(worker), item, "out", 4) for _ in range(2)]

    responses = run_in_parallel(calls)

    messages = [response.json()["message"] for response in responses if response.status_code != 201]
    assert messages == ["Only 1 in stock"]


def test_parallel_posts_with_one_key_apply_once(worker, item):
    url = f"/items/{item.id}/movements"
    body = {"type": "out", "reason": "sale", "quantity": 2}
    headers = {"Idempotency-Key": str(uuid4())}
    calls = [partial(create_api_client(worker).post, url, body, headers=headers) for _ in range(4)]

    responses = run_in_parallel(calls)

    assert len({response.json()["movement"]["id"] for response in responses}) == 1
    assert get_quantity(item) == 8


def test_edits_and_stock_outs_in_parallel_all_take_effect(admin, item):
    edit = {"name": "Milo Ais", "lowThreshold": 2}
    edits = [partial(create_api_client(admin).patch, f"/items/{item.id}", edit) for _ in range(4)]
    outs = [partial(post_movement, create_api_client(admin), item, "out", 1) for _ in range(4)]

    run_in_parallel(edits + outs)

    assert (get_quantity(item), item.low_threshold, item.product.name) == (6, 2, "Milo Ais")


def test_parallel_reversals_apply_once(admin, item):
    opening = item.movements.get()
    calls = [partial(post_reversal, create_api_client(admin), opening.id) for _ in range(4)]

    assert count_statuses(run_in_parallel(calls)) == {201: 1, 409: 3}


def test_parallel_creates_give_one_product_and_one_item_per_outlet(admin):
    body = {"name": "Kopi", "category": "drinks", "unit": "can", "openingQuantity": 1}
    calls = [
        partial(create_api_client(admin).post, "/items", {"outletId": outlet.id, **body})
        for outlet in OutletFactory.create_batch(4) * 2
    ]

    responses = run_in_parallel(calls)

    assert count_statuses(responses) == {201: 4, 409: 4}
    assert Product.objects.count() == 1
