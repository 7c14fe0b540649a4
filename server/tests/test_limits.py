"""Limits that several operations share. Each app's tests cover the limits of its own."""

from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.services import create_token
from stock.models import Item, Product
from stock.tests.factories import ProductFactory
from tests.access_table import ACCESS_TABLE

QUEUED_WRITES = [
    "createItem",
    "createMovement",
    "registerCustomer",
    "logVisit",
    "createPointsEntry",
]
NOTE_FIELDS = [
    ("createMovement", "note"),
    ("reverseMovement", "note"),
    ("createPointsEntry", "reason"),
    ("reversePointsEntry", "reason"),
    ("voidVisit", "reason"),
]


@pytest.fixture
def send_write(record_ids, admin, send_and_roll_back):
    """Return a function that sends an operation's valid request with `fields` replaced."""

    def send(operation_id, **fields):
        row = next(row for row in ACCESS_TABLE if row.operation_id == operation_id)
        case = row.build_case(record_ids)
        case.body = case.body | fields
        return send_and_roll_back(case, create_token(staff=admin))

    return send


def get_field_message(response, field):
    return response.status_code, response.json()["details"][field][0]["message"]


@pytest.mark.parametrize("operation_id", QUEUED_WRITES)
def test_write_from_just_under_90_days_ago_is_accepted(send_write, operation_id):
    occurred_at = timezone.now() - timedelta(days=90, minutes=-1)

    response = send_write(operation_id, occurredAt=occurred_at.isoformat())

    assert response.status_code == 201


@pytest.mark.parametrize("operation_id", QUEUED_WRITES)
def test_write_from_over_90_days_ago_names_the_limit(send_write, operation_id):
    occurred_at = timezone.now() - timedelta(days=90, minutes=1)

    response = send_write(operation_id, occurredAt=occurred_at.isoformat())

    assert get_field_message(response, "occurredAt") == (
        400,
        "Must be at most 90 days in the past.",
    )


@pytest.mark.parametrize(("operation_id", "field"), NOTE_FIELDS)
def test_text_of_500_characters_is_accepted(send_write, operation_id, field):
    response = send_write(operation_id, **{field: "奶" * 500})

    assert response.status_code in (200, 201)


@pytest.mark.parametrize(("operation_id", "field"), NOTE_FIELDS)
def test_text_of_501_characters_names_the_limit(send_write, operation_id, field):
    response = send_write(operation_id, **{field: "x" * 501})

    assert get_field_message(response, field) == (
        400,
        "Ensure this field has no more than 500 characters.",
    )


def test_subtraction_of_over_10_million_points_names_the_limit(send_write):
    response = send_write("createPointsEntry", type="adjust", points=-10_000_001, reason="Typo")

    assert get_field_message(response, "points") == (
        400,
        "Ensure this value is greater than or equal to -10000000.",
    )


def test_count_of_over_1_million_units_names_the_limit(send_write):
    response = send_write("createMovement", countedQuantity=1_000_001)

    assert get_field_message(response, "countedQuantity") == (
        400,
        "Ensure this value is less than or equal to 1000000.",
    )


def test_transfer_cannot_add_a_5001st_item_to_an_outlet(send_write, other_outlet):
    products = Product.objects.bulk_create(ProductFactory.build_batch(5000))
    Item.objects.bulk_create(
        Item(outlet=other_outlet, product=product, low_threshold=5) for product in products
    )

    response = send_write("receiveTransfer")

    assert (response.status_code, response.json()["details"]) == (409, {"limit": 5000})
