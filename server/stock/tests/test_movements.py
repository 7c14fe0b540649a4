from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import create_api_client
from stock.tests.factories import ItemFactory
from stock.tests.helpers import get_quantity, get_refusal, post_count, post_movement, post_reversal


def get_time(*, hours_ago):
    return timezone.now() - timedelta(hours=hours_ago)


def test_stock_out_returns_the_item_and_the_movement(worker_api, item):
    response = post_movement(worker_api, item, "out", 6, note="Party order")

    movement = response.json()["movement"]
    assert (response.status_code, response.json()["item"]["quantity"]) == (201, 4)
    assert (movement["quantity"], movement["quantityDelta"], movement["resultingQty"]) == (6, -6, 4)
    assert (movement["staffName"], movement["note"]) == ("Worker", "Party order")


def test_stock_out_above_quantity_returns_409(worker_api, item):
    response = post_movement(worker_api, item, "out", 11)

    assert response.json() == {
        "code": "insufficient_stock",
        "message": "Only 10 in stock",
        "details": {"itemId": str(item.id), "available": 10},
    }
    assert get_quantity(item) == 10


def test_stock_in_beyond_the_quantity_limit_returns_409(worker_api, item):
    assert get_refusal(post_movement(worker_api, item, "in", 999_991)) == (409, "limit_exceeded")


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"type": "in", "reason": "sale", "quantity": 1}, "reason"),
        ({"type": "out", "reason": "delivery", "quantity": 1}, "reason"),
        ({"type": "correction", "reason": "sale", "countedQuantity": 1}, "reason"),
        ({"type": "out", "reason": "sale", "quantity": 0}, "quantity"),
        ({"type": "out", "reason": "sale", "quantity": 1.5}, "quantity"),
        ({"type": "out", "reason": "sale"}, "quantity"),
        ({"type": "correction", "reason": "count"}, "countedQuantity"),
        ({"type": "correction", "reason": "count", "countedQuantity": ""}, "countedQuantity"),
        ({"type": "out", "reason": "sale", "quantity": 1, "note": "x" * 501}, "note"),
    ],
)
def test_invalid_movement_field_returns_400(worker_api, item, body, field):
    response = worker_api.post(f"/items/{item.id}/movements", body)

    assert (response.status_code, list(response.json()["details"])) == (400, [field])


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [("2027-01-31T15:59:59Z", "2027-01-31"), ("2027-01-31T16:00:00Z", "2027-02-01")],
)
def test_local_date_changes_at_midnight_in_kuala_lumpur(worker, item, occurred_at, expected):
    with time_machine.travel("2027-02-02T00:00:00Z"):
        response = post_movement(create_api_client(worker), item, "out", 1, occurredAt=occurred_at)

    assert response.json()["movement"]["localDate"] == expected


@pytest.mark.parametrize(("hours_ago", "expected_status"), [(3, 201), (1, 409)])
def test_archived_item_refuses_only_later_movements(worker_api, outlet, hours_ago, expected_status):
    item = ItemFactory(outlet=outlet, archived_at=get_time(hours_ago=2))

    response = post_movement(worker_api, item, "in", 1, occurredAt=get_time(hours_ago=hours_ago))

    assert response.status_code == expected_status


def test_deactivated_outlet_refuses_a_later_count(admin_api):
    item = ItemFactory(outlet__deactivated_at=get_time(hours_ago=1))

    assert get_refusal(post_count(admin_api, item, 1)) == (409, "outlet_inactive")


def test_count_of_zero_empties_the_item(worker_api, item):
    body = post_count(worker_api, item, 0).json()

    assert (body["item"]["quantity"], body["movement"]["quantityDelta"]) == (0, -10)


def test_matching_count_is_stored_without_a_movement(worker_api, item):
    response = post_count(worker_api, item, 10)

    assert (response.status_code, response.json()["movement"]) == (201, None)
    assert response.json()["item"]["lastCountedAt"] is not None


@pytest.mark.parametrize("counted_quantity", [10, 7])
def test_repeated_count_returns_the_same_response(worker_api, item, counted_quantity):
    headers = {"Idempotency-Key": str(uuid4())}
    first = post_count(worker_api, item, counted_quantity, headers=headers)

    repeat = post_count(worker_api, item, counted_quantity, headers=headers)

    assert (repeat.status_code, repeat.json()) == (201, first.json())
    assert item.counts.count() == 1


def test_history_pages_in_reverse_commit_order(worker_api, item):
    post_movement(worker_api, item, "out", 1)
    post_movement(worker_api, item, "out", 2, occurredAt=get_time(hours_ago=5))
    url = f"/items/{item.id}/movements"

    first = worker_api.get(url, {"limit": 2}).json()
    second = worker_api.get(url, {"limit": 2, "cursor": first["next"]}).json()

    assert [row["resultingQty"] for row in first["results"] + second["results"]] == [7, 9, 10]
    assert second["next"] is None


def test_reversal_has_the_originals_type_and_time_and_the_opposite_delta(worker_api, item):
    original = post_movement(worker_api, item, "out", 6).json()["movement"]

    body = post_reversal(worker_api, original["id"]).json()

    reversal = body["movement"]
    assert (reversal["type"], reversal["quantityDelta"], body["item"]["quantity"]) == ("out", 6, 10)
    assert reversal["occurredAt"] == original["occurredAt"]
    assert reversal["reversalOfId"] == original["id"]


def test_history_marks_reversed_and_reversible_movements(worker_api, item):
    post_reversal(worker_api, post_movement(worker_api, item, "out", 6).json()["movement"]["id"])

    rows = worker_api.get(f"/items/{item.id}/movements").json()["results"]

    assert [(row["reversed"], row["reversible"]) for row in rows] == [
        (False, False),
        (True, True),
        (False, True),
    ]


def test_second_reversal_returns_409(admin_api, item):
    opening = item.movements.get()
    post_reversal(admin_api, opening.id)

    assert get_refusal(post_reversal(admin_api, opening.id)) == (409, "already_reversed")


def test_reversal_is_not_reversible(admin_api, item):
    reversal = post_reversal(admin_api, item.movements.get().id).json()["movement"]

    assert get_refusal(post_reversal(admin_api, reversal["id"])) == (409, "not_reversible")


def test_correction_is_not_reversible(admin_api, item):
    correction = post_count(admin_api, item, 7).json()["movement"]

    assert get_refusal(post_reversal(admin_api, correction["id"])) == (409, "not_reversible")


def test_reversal_passes_the_stock_check(admin_api, item):
    opening = item.movements.get()
    post_movement(admin_api, item, "out", 1)

    assert get_refusal(post_reversal(admin_api, opening.id)) == (409, "insufficient_stock")


def test_archived_item_refuses_a_reversal(admin_api):
    item = ItemFactory(quantity=1, archived_at=get_time(hours_ago=1))

    assert get_refusal(post_reversal(admin_api, item.movements.get().id)) == (409, "item_archived")


def test_worker_cannot_reverse_a_movement_of_an_earlier_day(worker_api, item):
    response = post_movement(worker_api, item, "out", 1, occurredAt=get_time(hours_ago=24))

    reversal = post_reversal(worker_api, response.json()["movement"]["id"])

    assert get_refusal(reversal) == (403, "permission_denied")
