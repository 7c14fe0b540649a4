"""The counts include authentication, the idempotency key and savepoints."""

from uuid import uuid4

import pytest

from stock.tests.factories import ItemFactory
from stock.tests.helpers import post_movement, post_photo

STOCK_OUT = {"type": "out", "reason": "sale", "quantity": 1}
COUNT = {"type": "correction", "reason": "count", "countedQuantity": 1}
NEW_ITEM = {"name": "Kopi", "category": "drinks", "unit": "can", "openingQuantity": 1}


@pytest.mark.parametrize(
    ("path", "query_count"),
    [
        ("/items", 3),
        ("/products", 4),
        ("/items/{item.id}", 4),
        ("/items/{item.id}/movements", 4),
        ("/reorder-list?outletId={item.outlet_id}", 5),
    ],
)
def test_read_query_count(admin_api, outlet, item, django_assert_num_queries, path, query_count):
    ItemFactory.create_batch(2, outlet=outlet)
    post_movement(admin_api, item, "out", 1)

    with django_assert_num_queries(query_count):
        assert admin_api.get(path.format(item=item)).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "body", "query_count"),
    [
        ("post", "/items", NEW_ITEM, 20),
        ("patch", "/items/{item.id}", {"name": "Kopi"}, 16),
        ("post", "/items/{item.id}/movements", STOCK_OUT, 14),
        ("post", "/items/{item.id}/movements", COUNT, 17),
        ("post", "/movements/{movement.id}/reversal", {}, 15),
    ],
)
def test_write_query_count(
    admin_api, item, django_assert_num_queries, method, path, body, query_count
):
    url = path.format(item=item, movement=item.movements.get())
    headers = {"Idempotency-Key": str(uuid4())}

    with django_assert_num_queries(query_count):
        send = getattr(admin_api, method)
        assert send(url, {"outletId": item.outlet_id, **body}, headers=headers).status_code < 300


def test_photo_upload_query_count(admin_api, item, django_assert_num_queries):
    with django_assert_num_queries(12):
        assert post_photo(admin_api, item).status_code == 201


@pytest.mark.parametrize("url_field", ["photoUrl", "thumbnailUrl"])
def test_photo_read_query_count(admin_api, item, django_assert_num_queries, url_field):
    url = post_photo(admin_api, item).json()[url_field]

    with django_assert_num_queries(2):
        assert b"".join(admin_api.get(url).streaming_content)
