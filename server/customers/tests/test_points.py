from datetime import timedelta

import pytest
from django.utils import timezone

from customers.tests.api_calls import (
    adjust_points,
    get_error,
    get_field_errors,
    list_entries,
    log_visit,
    redeem_points,
    reverse_entry,
)


@pytest.fixture(autouse=True)
def earn_45_points(worker_api, customer):
    log_visit(worker_api, customer, 4590)


@pytest.fixture
def redemption(worker_api, customer):
    return redeem_points(worker_api, customer, 20).json()["entry"]


def test_redemption_lowers_the_balance(worker_api, customer):
    response = redeem_points(worker_api, customer, 20)

    entry = response.json()["entry"]
    assert (response.status_code, response.json()["pointsBalance"]) == (201, 25)
    assert (entry["points"], entry["balanceAfter"], entry["staffName"]) == (-20, 25, "Worker")


def test_redemption_above_the_balance_names_the_available_points(worker_api, customer):
    response = redeem_points(worker_api, customer, 46)

    assert get_error(response) == (409, "insufficient_points")
    assert response.json()["details"] == {"available": 45}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"points": 0}, {"points": "min_value"}),
        ({"points": -5}, {"points": "min_value"}),
        ({"points": 10_000_001}, {"points": "max_value"}),
        ({"points": 5, "type": "earn"}, {"type": "invalid_choice"}),
        ({"points": 0, "type": "adjust", "reason": "Goodwill"}, {"points": "zero"}),
        ({"points": 5, "type": "adjust", "reason": " "}, {"reason": "required"}),
    ],
)
def test_invalid_field_is_named_with_its_cause(admin_api, customer, fields, expected):
    assert get_field_errors(redeem_points(admin_api, customer, **fields)) == expected


def test_worker_cannot_redeem_at_another_outlet(other_worker_api, customer):
    assert redeem_points(other_worker_api, customer, 20).status_code == 403


@pytest.mark.parametrize(("points", "expected"), [(10, 55), (-45, 0)])
def test_admin_adjusts_by_a_signed_number(admin_api, customer, points, expected):
    assert adjust_points(admin_api, customer, points).json()["pointsBalance"] == expected


def test_adjustment_cannot_make_the_balance_negative(admin_api, customer):
    assert get_error(adjust_points(admin_api, customer, -46)) == (409, "insufficient_points")


def test_worker_cannot_adjust(worker_api, customer):
    assert adjust_points(worker_api, customer, 10).status_code == 403


def test_ledger_pages_in_reverse_commit_order(worker_api, customer):
    redeem_points(worker_api, customer, 20, occurredAt=timezone.now() - timedelta(days=1))
    path = f"/customers/{customer.id}/points"

    first = worker_api.get(path, {"limit": 1}).json()
    second = worker_api.get(path, {"cursor": first["next"]}).json()

    assert [row["points"] for row in first["results"] + second["results"]] == [-20, 45]


def test_reversal_has_the_originals_type_and_time(worker_api, redemption):
    response = reverse_entry(worker_api, redemption["id"])

    entry = response.json()["entry"]
    assert (response.status_code, response.json()["pointsBalance"]) == (201, 45)
    assert (entry["type"], entry["occurredAt"]) == ("redeem", redemption["occurredAt"])


def test_reversal_and_original_name_each_other(worker_api, customer, redemption):
    reverse_entry(worker_api, redemption["id"])

    reversal, original, _ = list_entries(worker_api, customer)

    assert (reversal["reversalOfId"], original["reversedById"]) == (original["id"], reversal["id"])


def test_second_reversal_returns_409(worker_api, redemption):
    reverse_entry(worker_api, redemption["id"])

    assert get_error(reverse_entry(worker_api, redemption["id"])) == (409, "already_reversed")


def test_reversal_is_not_reversible(worker_api, redemption):
    reversal = reverse_entry(worker_api, redemption["id"]).json()["entry"]

    assert get_error(reverse_entry(worker_api, reversal["id"])) == (409, "not_reversible")


def test_earn_entry_is_not_reversible(worker_api, customer):
    [entry] = list_entries(worker_api, customer)

    assert get_error(reverse_entry(worker_api, entry["id"])) == (409, "not_reversible")


def test_only_an_admin_reverses_an_adjustment(worker_api, admin_api, customer):
    entry = adjust_points(admin_api, customer, 10).json()["entry"]

    assert reverse_entry(worker_api, entry["id"]).status_code == 403
    assert reverse_entry(admin_api, entry["id"]).json()["pointsBalance"] == 45


def test_reversal_cannot_make_the_balance_negative(admin_api, customer):
    entry = adjust_points(admin_api, customer, 10).json()["entry"]
    redeem_points(admin_api, customer, 50)

    assert get_error(reverse_entry(admin_api, entry["id"])) == (409, "insufficient_points")


def test_worker_cannot_reverse_another_outlets_redemption(other_worker_api, redemption):
    assert reverse_entry(other_worker_api, redemption["id"]).status_code == 403


def test_worker_cannot_reverse_yesterdays_redemption(worker_api, customer):
    yesterday = timezone.now() - timedelta(days=1)
    entry = redeem_points(worker_api, customer, 20, occurredAt=yesterday).json()["entry"]

    assert reverse_entry(worker_api, entry["id"]).status_code == 403
