from datetime import UTC, datetime

import pytest
import time_machine

from customers.birthdays import Birthday, BirthdayError, find_birthday_error
from customers.tests.factories import CustomerFactory

# 15 March 2027 in Kuala Lumpur, while the UTC date is still the 14th.
NOW = datetime(2027, 3, 14, 16, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


def list_days(response):
    return [customer["birthday"]["day"] for customer in response.json()["results"]]


@pytest.mark.parametrize(
    ("birthday", "expected"),
    [
        (Birthday(29, 2), None),
        (Birthday(29, 2, 2004), None),
        (Birthday(31, 12), None),
        (Birthday(15, 3, 2027), None),
        (Birthday(29, 2, 2001), BirthdayError.INVALID_DATE),
        (Birthday(31, 4), BirthdayError.INVALID_DATE),
        (Birthday(0, 1), BirthdayError.INVALID_DATE),
        (Birthday(1, 13), BirthdayError.INVALID_DATE),
        (Birthday(1, 1, 85), BirthdayError.INVALID_DATE),
        (Birthday(16, 3, 2027), BirthdayError.FUTURE_DATE),
        (Birthday(1, 1, 10**30), BirthdayError.FUTURE_DATE),
    ],
)
def test_birthday_must_be_a_calendar_date_that_is_not_in_the_future(birthday, expected):
    assert find_birthday_error(birthday) == expected


def test_list_has_the_current_month_sorted_by_day(worker_api):
    for day, month in [(20, 3), (2, 3), (15, 3), (1, 4), (None, None)]:
        CustomerFactory(birth_day=day, birth_month=month)

    assert list_days(worker_api.get("/birthdays")) == [2, 15, 20]


def test_from_day_skips_earlier_days_but_counts_the_whole_month(worker_api):
    for day in [2, 15, 20]:
        CustomerFactory(birth_day=day)

    response = worker_api.get("/birthdays?fromDay=15")

    assert list_days(response) == [15, 20]
    assert response.json()["totalCount"] == 3


def test_29_february_is_listed_from_the_28th_of_a_common_year(worker_api):
    CustomerFactory(birth_day=29, birth_month=2)

    assert list_days(worker_api.get("/birthdays?month=2&fromDay=28")) == [29]


def test_next_page_continues_within_a_day(worker_api):
    for day in [2, 2, 2, 9]:
        CustomerFactory(birth_day=day)
    cursor = worker_api.get("/birthdays?limit=2").json()["next"]

    assert list_days(worker_api.get("/birthdays", {"cursor": cursor})) == [2, 9]


def test_outlet_id_filters_by_first_outlet(worker_api, outlet):
    CustomerFactory(birth_day=2, first_outlet=outlet)
    CustomerFactory(birth_day=9)

    response = worker_api.get("/birthdays", {"outletId": outlet.id})

    assert list_days(response) == [2]
    assert response.json()["totalCount"] == 1


def test_worker_cannot_filter_by_another_outlet(worker_api, other_outlet):
    assert worker_api.get("/birthdays", {"outletId": other_outlet.id}).status_code == 403


def test_row_carries_the_opt_out_and_the_balance(worker_api):
    CustomerFactory(marketing_opt_out=True, points_balance=120)

    [row] = worker_api.get("/birthdays").json()["results"]

    assert (row["marketingOptOut"], row["pointsBalance"]) == (True, 120)
