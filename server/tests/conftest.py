from pathlib import PurePosixPath

import pytest
from django.db import transaction

from accounts.tests.factories import WorkerFactory
from customers.tests.api_calls import adjust_points, create_visit, redeem_points
from customers.tests.factories import CustomerFactory
from stock.tests.factories import ItemFactory
from stock.tests.helpers import post_movement, post_photo
from tests.api_schema import send_case
from tests.wsgi import django_application
from transfers.tests.helpers import post_transfer


@pytest.fixture
def record_ids(outlet, other_outlet, worker_api, admin_api):
    """The id of one record of each kind, made today at `outlet`, by placeholder name."""
    item = ItemFactory(outlet=outlet, quantity=100)
    customer = CustomerFactory(first_outlet=outlet)
    create_visit(worker_api, customer, 50_000)
    transfer = post_transfer(worker_api, outlet, other_outlet, [(item, 6)]).json()
    photo_url = post_photo(worker_api, ItemFactory(outlet=outlet)).json()["photoUrl"]
    return {
        "outletId": outlet.id,
        "otherOutletId": other_outlet.id,
        "staffId": WorkerFactory(outlet=outlet).id,
        "itemId": item.id,
        "movementId": post_movement(worker_api, item, "out", 1).json()["movement"]["id"],
        "photoId": PurePosixPath(photo_url).stem,
        "transferId": transfer["id"],
        "lineId": transfer["lines"][0]["id"],
        "customerId": customer.id,
        "visitId": create_visit(worker_api, customer, 1000),
        "entryId": redeem_points(worker_api, customer, 5).json()["entry"]["id"],
        "adjustmentId": adjust_points(admin_api, customer, 5).json()["entry"]["id"],
    }


@pytest.fixture
def send_and_roll_back(db):
    """Return a function that sends a case with a bearer token or None, and undoes its writes."""

    def send(case, token):
        headers = {} if token is None else {"Authorization": f"Bearer {token}"}
        with transaction.atomic():
            response = send_case(case, django_application, headers)
            transaction.set_rollback(True)
        return response

    return send
