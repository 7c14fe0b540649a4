from pathlib import PurePosixPath

import pytest

from fake_server.tests.client import get_error
from stock.tests.helpers import encode_image

UUID = "7b0e6f1c-52c4-4d0a-9f43-1d2a3b4c5d6e"


def get_quantity(client, item_id):
    return client.call("getItem", itemId=item_id).json()["quantity"]


def test_new_item_has_the_client_id_and_the_default_threshold(worker_client):
    worker_client.create_item(id=UUID)

    assert worker_client.list_values("listItems", "id", "quantity", "lowThreshold") == [
        (UUID, 10, 5)
    ]


def test_duplicate_item_returns_the_existing_id(worker_client, item_id):
    response = worker_client.create_item(name="MILO")

    assert get_error(response) == (409, "item_exists")
    assert response.json()["details"]["itemId"] == item_id


@pytest.mark.parametrize(("caller", "expected"), [("admin_client", 14), ("worker_client", None)])
def test_only_an_admin_gets_a_product_total(
    request, other_worker_client, item_id, caller, expected
):
    other_worker_client.create_item(openingQuantity=4)
    client = request.getfixturevalue(caller)

    totals = client.list_values("listProducts", "totalQuantity")

    assert totals == [(expected,)]


def test_history_lists_the_newest_movement_first(worker_client, item_id):
    worker_client.sell_stock(item_id, 6)

    history = worker_client.list_values(
        "listMovements", "type", "quantity", "resultingQty", itemId=item_id
    )

    assert history == [("out", 6, 4), ("in", 10, 10)]


def test_stock_out_above_the_quantity_returns_409(worker_client, item_id):
    response = worker_client.sell_stock(item_id, 11)

    assert (response.status_code, response.json()["message"]) == (409, "Only 10 in stock")
    assert get_quantity(worker_client, item_id) == 10


def test_count_logs_the_difference(worker_client, item_id):
    body = {"type": "correction", "reason": "count", "countedQuantity": 7}

    response = worker_client.call("createMovement", body, itemId=item_id)

    assert response.json()["movement"]["quantityDelta"] == -3


def test_matching_count_logs_no_movement(worker_client, item_id):
    body = {"type": "correction", "reason": "count", "countedQuantity": 10}

    response = worker_client.call("createMovement", body, itemId=item_id)

    assert (response.status_code, response.json()["movement"]) == (201, None)


@pytest.mark.parametrize("fields", [{"quantity": 0}, {"occurredAt": "2025-01-01T00:00:00Z"}])
def test_invalid_movement_names_the_field(worker_client, item_id, fields):
    response = worker_client.sell_stock(item_id, **{"quantity": 1, **fields})

    assert (response.status_code, response.json()["details"].keys()) == (400, fields.keys())


def test_unknown_item_returns_404(worker_client):
    assert get_error(worker_client.sell_stock(UUID, 1)) == (404, "not_found")


def test_movement_at_another_outlet_returns_403(other_worker_client, item_id):
    assert get_error(other_worker_client.sell_stock(item_id, 1)) == (403, "permission_denied")


def test_repeated_key_applies_a_movement_once(worker_client, item_id):
    first = worker_client.sell_stock(item_id, 6, key=UUID)

    repeat = worker_client.sell_stock(item_id, 6, key=UUID)

    assert (repeat.status_code, repeat.json()) == (201, first.json())
    assert get_quantity(worker_client, item_id) == 4


def test_key_of_another_request_returns_422(worker_client, item_id):
    worker_client.sell_stock(item_id, 1, key=UUID)

    response = worker_client.sell_stock(item_id, 2, key=UUID)

    assert get_error(response) == (422, "idempotency_key_reused")


def test_rejected_write_leaves_its_key_unused(worker_client, item_id):
    worker_client.sell_stock(item_id, 11, key=UUID)

    assert worker_client.sell_stock(item_id, 1, key=UUID).status_code == 201


@pytest.mark.parametrize("operation_id", ["getPhoto", "getThumbnail"])
def test_uploaded_photo_can_be_downloaded(worker_client, item_id, operation_id):
    worker_client.call("uploadItemPhoto", {"photo": encode_image()}, itemId=item_id)
    photo_url = worker_client.call("getItem", itemId=item_id).json()["photoUrl"]

    response = worker_client.call(operation_id, photoId=PurePosixPath(photo_url).stem)

    assert (response.status_code, response.content[:2]) == (200, b"\xff\xd8")


def test_upload_that_is_not_an_image_returns_400(worker_client, item_id):
    response = worker_client.call("uploadItemPhoto", {"photo": b"text"}, itemId=item_id)

    assert get_error(response) == (400, "validation_error")
