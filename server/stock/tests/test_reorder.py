from datetime import timedelta

import pytest
from django.utils import timezone

from stock.tests.factories import ItemFactory
from stock.tests.helpers import get_refusal, post_movement, post_reversal


def list_lines(api, *fields):
    lines = api.get("/reorder-list").json()["results"]
    return [tuple(line[field] for field in fields) for line in lines]


@pytest.mark.parametrize(("pack_size", "expected"), [(None, (36, None)), (24, (48, 2))])
def test_suggestion_covers_14_days_in_whole_packs(worker_api, outlet, pack_size, expected):
    item = ItemFactory(outlet=outlet, quantity=132, product__pack_size=pack_size)
    post_movement(worker_api, item, "out", 112)

    assert list_lines(worker_api, "suggestedQuantity", "suggestedPackCount") == [expected]


@pytest.mark.parametrize(("remaining", "expected"), [(27, [(6,)]), (28, [])])
def test_item_is_listed_under_seven_days_left(worker_api, outlet, remaining, expected):
    item = ItemFactory(outlet=outlet, quantity=112 + remaining)
    post_movement(worker_api, item, "out", 112)

    assert list_lines(worker_api, "daysLeft") == expected


def test_low_item_without_sales_is_brought_above_its_threshold(worker_api, outlet):
    ItemFactory(outlet=outlet, quantity=2, low_threshold=5)

    assert list_lines(worker_api, "low", "daysLeft", "suggestedQuantity") == [(True, None, 4)]


def test_sold_quantity_is_the_net_sales_of_28_days(worker_api, outlet):
    item = ItemFactory(outlet=outlet, quantity=15, low_threshold=20)
    post_movement(worker_api, item, "out", 1, occurredAt=timezone.now() - timedelta(days=27))
    post_movement(worker_api, item, "out", 2, occurredAt=timezone.now() - timedelta(days=28))
    post_movement(worker_api, item, "out", 4, reason="damage")
    post_reversal(worker_api, post_movement(worker_api, item, "out", 8).json()["movement"]["id"])

    assert list_lines(worker_api, "soldQuantity") == [(1,)]


def test_items_with_sales_come_before_those_without(worker_api, outlet, item):
    ItemFactory(outlet=outlet, product__name="Kopi")
    post_movement(worker_api, item, "out", 9)

    assert list_lines(worker_api, "name") == [("Milo",), ("Kopi",)]


def test_archived_item_is_not_listed(worker_api, outlet):
    ItemFactory(outlet=outlet, archived_at=timezone.now())

    assert list_lines(worker_api, "name") == []


def test_all_outlets_returns_400(admin_api):
    assert get_refusal(admin_api.get("/reorder-list")) == (400, "validation_error")
