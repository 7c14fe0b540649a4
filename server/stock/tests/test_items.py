from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from stock.models import Item, Product
from stock.tests.factories import ItemFactory, ProductFactory
from stock.tests.helpers import get_refusal


def post_item(api, outlet, **fields):
    body = {"name": "Milo", "category": "drinks", "unit": "can", "openingQuantity": 0, **fields}
    return api.post("/items", {"outletId": outlet.id, **body})


def list_names(api, path):
    return [row["name"] for row in api.get(path).json()["results"]]


def test_new_item_has_the_client_id_and_the_default_threshold(worker_api, outlet):
    item_id = str(uuid4())

    response = post_item(worker_api, outlet, id=item_id)

    assert response.status_code == 201
    assert (response.json()["id"], response.json()["lowThreshold"]) == (item_id, 5)


def test_new_item_keeps_a_threshold_of_zero(worker_api, outlet):
    assert post_item(worker_api, outlet, lowThreshold=0).json()["lowThreshold"] == 0


@pytest.mark.parametrize(("quantity", "expected"), [(12, [("in", "other", 12)]), (0, [])])
def test_opening_quantity_is_an_ordinary_movement(worker_api, outlet, quantity, expected):
    post_item(worker_api, outlet, openingQuantity=quantity)

    movements = Item.objects.get(quantity=quantity).movements
    assert list(movements.values_list("type", "reason", "quantity_delta")) == expected


def test_second_outlet_links_to_the_matching_product(admin_api, item, other_outlet):
    response = post_item(admin_api, other_outlet, name=" MILO ", unit="Can")

    assert (response.json()["productId"], response.json()["name"]) == (str(item.product_id), "Milo")


def test_duplicate_at_the_same_outlet_names_the_existing_item(worker_api, outlet, item):
    response = post_item(worker_api, outlet, name="milo")

    assert get_refusal(response) == (409, "item_exists")
    assert response.json()["details"] == {"itemId": str(item.id), "archived": False}


def test_client_id_of_another_item_returns_400(worker_api, outlet, item):
    response = post_item(worker_api, outlet, id=item.id, name="Kopi")

    assert list(response.json()["details"]) == ["id"]
    assert Product.objects.count() == 1


def test_item_beyond_the_outlet_limit_returns_409(worker_api, outlet, item, monkeypatch):
    monkeypatch.setattr("stock.services.items.MAX_ITEMS_PER_OUTLET", 1)

    response = post_item(worker_api, outlet, name="Kopi")

    assert get_refusal(response) == (409, "limit_exceeded")


def test_deactivated_outlet_refuses_a_new_item(admin_api, outlet):
    outlet.deactivated_at = timezone.now() - timedelta(hours=1)
    outlet.save()

    assert get_refusal(post_item(admin_api, outlet)) == (409, "outlet_inactive")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 61),
        ("name", "a\x00b"),
        ("category", "wine"),
        ("openingQuantity", -1),
        ("openingQuantity", 1_000_001),
        ("lowThreshold", 10**30),
        ("packSize", 0),
        ("barcode", "1" * 65),
        ("occurredAt", "0001-01-01T00:00:00+08:00"),
    ],
)
def test_invalid_item_field_returns_400(worker_api, outlet, field, value):
    response = post_item(worker_api, outlet, **{field: value})

    assert (response.status_code, list(response.json()["details"])) == (400, [field])


def test_worker_cannot_add_an_item_at_another_outlet(worker_api, other_outlet):
    assert get_refusal(post_item(worker_api, other_outlet)) == (403, "permission_denied")


def test_worker_lists_their_outlet_by_name(worker_api, outlet, other_outlet, item):
    ItemFactory(outlet=outlet, product__name="kopi")
    ItemFactory(outlet=other_outlet)

    assert list_names(worker_api, "/items") == ["kopi", "Milo"]


def test_archived_item_moves_to_the_archived_list(admin_api, item):
    admin_api.patch(f"/items/{item.id}", {"archived": True})

    assert list_names(admin_api, "/items") == []
    assert list_names(admin_api, "/items?archived=true") == ["Milo"]


def test_restored_item_returns_to_the_list(admin_api, outlet):
    item = ItemFactory(outlet=outlet, product__name="Kopi", archived_at=timezone.now())

    admin_api.patch(f"/items/{item.id}", {"archived": False})

    assert list_names(admin_api, "/items") == ["Kopi"]


def test_edit_renames_every_outlet_but_sets_one_threshold(admin_api, item, other_outlet):
    sibling = ItemFactory(outlet=other_outlet, product=item.product)

    edited = admin_api.patch(f"/items/{item.id}", {"name": "Milo Ais", "lowThreshold": 0}).json()

    other = admin_api.get(f"/items/{sibling.id}").json()
    assert (edited["name"], edited["lowThreshold"]) == ("Milo Ais", 0)
    assert (other["name"], other["lowThreshold"]) == ("Milo Ais", 5)


def test_edit_that_duplicates_another_product_returns_409(admin_api, item):
    ProductFactory(name="Kopi")

    response = admin_api.patch(f"/items/{item.id}", {"name": "KOPI"})

    assert get_refusal(response) == (409, "product_exists")


def test_edit_keeps_the_fields_that_it_omits(admin_api, outlet):
    item = ItemFactory(outlet=outlet, product__barcode="123", product__pack_size=24)

    body = admin_api.patch(f"/items/{item.id}", {"unit": "tin"}).json()

    assert (body["barcode"], body["packSize"]) == ("123", 24)


def test_admin_clears_barcode_and_pack_size(admin_api, outlet):
    item = ItemFactory(outlet=outlet, product__barcode="123", product__pack_size=24)

    body = admin_api.patch(f"/items/{item.id}", {"barcode": "", "packSize": None}).json()

    assert (body["barcode"], body["packSize"]) == (None, None)


def test_upc_form_of_another_products_ean_returns_409(worker_api, outlet):
    ProductFactory(name="Kopi", barcode="0036000291452")

    response = post_item(worker_api, outlet, barcode="036000291452")

    assert get_refusal(response) == (409, "barcode_exists")
    assert response.json()["details"]["name"] == "Kopi"


def test_new_item_fills_only_the_missing_product_fields(worker_api, outlet):
    ProductFactory(name="Milo", barcode="111")

    body = post_item(worker_api, outlet, barcode="222", packSize=24).json()

    assert (body["barcode"], body["packSize"]) == ("111", 24)


def test_worker_attaches_a_missing_barcode(worker_api, item):
    response = worker_api.patch(f"/items/{item.id}", {"barcode": "036000291452"})

    assert response.json()["barcode"] == "0036000291452"


@pytest.mark.parametrize(
    "body",
    [
        {"barcode": "222"},
        {"barcode": None},
        {"barcode": "111", "name": "Kopi"},
        {"packSize": 6},
        {"archived": True},
    ],
)
def test_worker_cannot_make_any_other_edit(worker_api, outlet, body):
    item = ItemFactory(outlet=outlet, product__barcode="111")

    assert get_refusal(worker_api.patch(f"/items/{item.id}", body)) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/items?outletId={item.outlet_id}"),
        ("get", "/items?outletId=all"),
        ("get", "/items/{item.id}"),
        ("patch", "/items/{item.id}"),
        ("get", "/items/{item.id}/movements"),
        ("post", "/items/{item.id}/movements"),
        ("post", "/items/{item.id}/photo"),
        ("post", "/movements/{movement.id}/reversal"),
        ("get", "/reorder-list?outletId={item.outlet_id}"),
    ],
)
def test_stock_of_another_outlet_returns_403(other_worker_api, item, method, path):
    url = path.format(item=item, movement=item.movements.get())

    assert get_refusal(getattr(other_worker_api, method)(url)) == (403, "permission_denied")


def test_unknown_item_returns_404(worker_api):
    assert get_refusal(worker_api.get(f"/items/{uuid4()}")) == (404, "not_found")
