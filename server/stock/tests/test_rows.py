import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.utils import timezone
from drf_orjson_renderer.renderers import ORJSONRenderer

from outlets.tests.factories import OutletFactory
from stock.serializers.items import ItemSerializer, ProductSerializer
from stock.tests.factories import ItemFactory


@pytest.mark.parametrize(
    ("path", "serializer"), [("/items", ItemSerializer), ("/products", ProductSerializer)]
)
def test_rows_equal_the_output_of_their_schema_serializer(admin_api, item, path, serializer):
    ItemFactory(
        product__barcode="0123",
        product__pack_size=24,
        product__photo_id=uuid4(),
        last_counted_at=timezone.now(),
    )

    rows = admin_api.get(path).json()["results"]

    assert len(rows) == 2
    serialized_rows = [serializer.serialize(serializer.parse(row)) for row in rows]
    assert json.loads(ORJSONRenderer().render(serialized_rows)) == rows


def test_item_row_has_timestamps_in_utc(admin_api):
    item = ItemFactory(last_counted_at=datetime(2027, 1, 31, 16, 5, 9, 120, tzinfo=UTC))

    row = admin_api.get(f"/items/{item.id}").json()

    assert row["lastCountedAt"] == "2027-01-31T16:05:09.000120Z"


def test_product_totals_its_outlets_for_an_admin(admin_api, item, other_outlet):
    sibling = ItemFactory(outlet=other_outlet, product=item.product, quantity=3, low_threshold=4)

    [product] = admin_api.get("/products").json()["results"]

    assert product["totalQuantity"] == 13
    assert {
        "itemId": str(sibling.id),
        "outletId": str(other_outlet.id),
        "quantity": 3,
        "lowThreshold": 4,
    } in product["outlets"]


def test_product_excludes_archived_items_and_deactivated_outlets(admin_api, item):
    ItemFactory(product=item.product, quantity=3, archived_at=timezone.now())
    ItemFactory(
        product=item.product, quantity=4, outlet=OutletFactory(deactivated_at=timezone.now())
    )

    [product] = admin_api.get("/products").json()["results"]

    assert (product["totalQuantity"], len(product["outlets"])) == (10, 1)


@pytest.mark.parametrize(
    ("api_fixture", "query"),
    [("worker_api", "withQuantities=true"), ("admin_api", "withQuantities=false")],
)
def test_product_has_no_quantities_for_a_worker_or_on_request(request, item, api_fixture, query):
    api = request.getfixturevalue(api_fixture)

    [product] = api.get(f"/products?{query}").json()["results"]

    assert (product["name"], product["totalQuantity"], product["outlets"]) == ("Milo", None, [])
