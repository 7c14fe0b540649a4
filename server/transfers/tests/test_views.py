from uuid import uuid4

import pytest
from django.utils import timezone

from accounts.tests.factories import WorkerFactory, create_api_client
from outlets.tests.factories import OutletFactory
from stock.tests.factories import ItemFactory
from stock.tests.helpers import get_quantity, get_refusal, post_reversal
from transfers.models import Transfer
from transfers.tests.helpers import post_cancellation, post_receipt, post_transfer


def list_ids(api, path):
    return [row["id"] for row in api.get(path).json()["results"]]


def test_sending_takes_the_stock_out(transfer, item):
    assert (transfer["status"], get_quantity(item)) == ("sent", 4)


def test_transfer_names_its_outlets_and_products(transfer):
    [line] = transfer["lines"]

    assert (transfer["fromOutletName"], transfer["toOutletName"]) == ("Bangsar", "Cheras")
    assert (line["name"], line["unit"], line["category"]) == ("Milo", "can", "drinks")


def test_one_short_line_rolls_back_the_whole_transfer(worker_api, outlet, other_outlet, item):
    short_item = ItemFactory(outlet=outlet, quantity=1)

    response = post_transfer(worker_api, outlet, other_outlet, [(item, 6), (short_item, 2)])

    assert response.json()["details"] == {"itemId": str(short_item.id), "available": 1}
    assert (get_quantity(item), Transfer.objects.count()) == (10, 0)


@pytest.mark.parametrize("quantities", [[], [0], [1, 1]])
def test_empty_zero_or_repeated_lines_return_400(
    worker_api, outlet, other_outlet, item, quantities
):
    lines = [(item, quantity) for quantity in quantities]

    response = post_transfer(worker_api, outlet, other_outlet, lines)

    assert (response.status_code, list(response.json()["details"])) == (400, ["lines"])


def test_item_of_another_outlet_cannot_be_sent(other_worker_api, outlet, other_outlet, item):
    response = post_transfer(other_worker_api, other_outlet, outlet, [(item, 1)])

    assert (response.status_code, get_quantity(item)) == (400, 10)


def test_transfer_to_the_same_outlet_returns_400(worker_api, outlet, item):
    assert post_transfer(worker_api, outlet, outlet, [(item, 1)]).status_code == 400


def test_transfer_to_a_deactivated_outlet_returns_409(worker_api, outlet, item):
    deactivated_outlet = OutletFactory(deactivated_at=timezone.now())

    response = post_transfer(worker_api, outlet, deactivated_outlet, [(item, 1)])

    assert get_refusal(response) == (409, "outlet_inactive")


def test_receipt_creates_the_item_at_the_destination(other_worker_api, other_outlet, transfer):
    response = post_receipt(other_worker_api, transfer, 6)

    assert (response.status_code, response.json()["status"]) == (200, "received")
    assert list(other_outlet.items.values_list("product__name", "quantity")) == [("Milo", 6)]


def test_receipt_restores_an_archived_item(other_worker_api, other_outlet, item, transfer):
    destination = ItemFactory(
        outlet=other_outlet, product=item.product, quantity=1, archived_at=timezone.now()
    )

    post_receipt(other_worker_api, transfer, 6)

    assert (get_quantity(destination), destination.archived_at) == (7, None)


def test_receipt_of_nothing_creates_no_item(other_worker_api, other_outlet, transfer):
    response = post_receipt(other_worker_api, transfer, 0)

    assert (response.json()["missingQuantity"], other_outlet.items.count()) == (6, 0)


def test_sender_sees_the_missing_quantity(worker_api, other_worker_api, transfer):
    post_receipt(other_worker_api, transfer, 4)

    [line] = worker_api.get(f"/transfers/{transfer['id']}").json()["lines"]

    assert (line["receivedQuantity"], line["missingQuantity"]) == (4, 2)


def test_receipt_above_the_sent_quantity_leaves_the_transfer_open(other_worker_api, transfer):
    response = post_receipt(other_worker_api, transfer, 7)

    assert (response.status_code, Transfer.objects.get().status) == (400, "sent")


def test_receipt_that_omits_a_line_returns_400(other_worker_api, transfer):
    assert post_receipt(other_worker_api, {**transfer, "lines": []}, 6).status_code == 400


def test_cancellation_returns_the_stock(worker_api, item, transfer):
    response = post_cancellation(worker_api, transfer)

    assert (response.json()["status"], get_quantity(item)) == ("cancelled", 10)


def test_cancellation_reverses_the_stock_out(worker_api, item, transfer):
    post_cancellation(worker_api, transfer)

    reversal, stock_out, _ = worker_api.get(f"/items/{item.id}/movements").json()["results"]

    assert (reversal["reversalOfId"], reversal["quantityDelta"]) == (stock_out["id"], 6)


def test_received_transfer_cannot_be_cancelled(admin_api, transfer):
    post_receipt(admin_api, transfer, 6)

    assert get_refusal(post_cancellation(admin_api, transfer)) == (409, "transfer_closed")


def test_cancelled_transfer_cannot_be_received(admin_api, transfer):
    post_cancellation(admin_api, transfer)

    assert get_refusal(post_receipt(admin_api, transfer, 6)) == (409, "transfer_closed")


def test_repeated_send_applies_once(worker_api, outlet, other_outlet, item):
    headers = {"Idempotency-Key": str(uuid4())}
    first = post_transfer(worker_api, outlet, other_outlet, [(item, 2)], headers)

    repeat = post_transfer(worker_api, outlet, other_outlet, [(item, 2)], headers)

    assert (repeat.json(), get_quantity(item)) == (first.json(), 8)


def test_repeated_receipt_applies_once(other_worker_api, other_outlet, transfer):
    headers = {"Idempotency-Key": str(uuid4())}
    post_receipt(other_worker_api, transfer, 6, headers)

    repeat = post_receipt(other_worker_api, transfer, 6, headers)

    assert (repeat.status_code, other_outlet.items.get().quantity) == (200, 6)


def test_repeated_cancellation_applies_once(worker_api, item, transfer):
    headers = {"Idempotency-Key": str(uuid4())}
    post_cancellation(worker_api, transfer, headers)

    repeat = post_cancellation(worker_api, transfer, headers)

    assert (repeat.status_code, get_quantity(item)) == (200, 10)


def test_worker_cannot_send_from_another_outlet(other_worker_api, outlet, other_outlet, item):
    assert post_transfer(other_worker_api, outlet, other_outlet, [(item, 1)]).status_code == 403


def test_sender_cannot_receive(worker_api, transfer):
    assert post_receipt(worker_api, transfer, 6).status_code == 403


def test_receiver_cannot_cancel(other_worker_api, transfer):
    assert post_cancellation(other_worker_api, transfer).status_code == 403


def test_third_outlet_cannot_see_the_transfer(transfer):
    api = create_api_client(WorkerFactory())

    assert api.get(f"/transfers/{transfer['id']}").status_code == 403
    assert list_ids(api, "/transfers") == []


def test_both_sides_list_the_transfer(worker_api, other_worker_api, transfer):
    assert list_ids(worker_api, "/transfers") == [transfer["id"]]
    assert list_ids(other_worker_api, "/transfers") == [transfer["id"]]


def test_list_filters_by_status(admin_api, transfer):
    assert list_ids(admin_api, "/transfers?status=received") == []


def test_movement_of_a_transfer_is_not_reversible(admin_api, item, transfer):
    movement = item.movements.get(transfer_id=transfer["id"])

    assert get_refusal(post_reversal(admin_api, movement.id)) == (409, "not_reversible")
