import pytest
import time_machine

from accounts.tests.factories import create_api_client
from core.tests.concurrency import run_in_parallel
from customers.models import Customer, PointsEntry
from customers.tests.factories import CustomerFactory
from imports.customers import services
from imports.tests.helpers import list_created, list_errors, list_skipped, post_import

AMINAH_FILE = "Customer name,Phone,Points balance\nAminah,012-3456789,120\n"


def create_customer_file(row_count):
    return "Phone,Points\n" + "".join(f"0123{index:06d},5\n" for index in range(row_count))


def test_opening_points_become_the_first_entry(admin_api, outlet):
    post_import(admin_api, "customers", AMINAH_FILE, outlet)

    customers = Customer.objects.values_list("phone", "name", "points_balance", "last_sequence")
    entries = PointsEntry.objects.values_list("sequence", "type", "points", "balance_after")
    assert list(customers) == [("+60123456789", "Aminah", 120, 1)]
    assert list(entries) == [(1, "adjust", 120, 120)]


def test_zero_points_write_no_entry(admin_api, outlet):
    post_import(admin_api, "customers", "Phone,Points\n0123456789,0\n", outlet)

    assert Customer.objects.get().last_sequence == 0
    assert not PointsEntry.objects.exists()


def test_imported_customer_is_not_counted_as_a_registration(admin_api, outlet):
    post_import(admin_api, "customers", AMINAH_FILE, outlet)

    assert admin_api.get("/activity").json()["registrationCount"] == 0


def test_directory_changes_include_an_imported_customer(admin_api, outlet, transactional_db):
    cursor = admin_api.get("/customers/directory").json()["cursor"]
    post_import(admin_api, "customers", AMINAH_FILE, outlet)

    directory = admin_api.get("/customers/directory", {"since": cursor}).json()

    assert (directory["isFull"], [row[2] for row in directory["rows"]]) == (False, ["Aminah"])


def test_imported_customers_rank_below_active_ones(admin_api, outlet):
    CustomerFactory(name="Ali")
    post_import(admin_api, "customers", AMINAH_FILE, outlet)

    results = admin_api.post("/customers/search", {"query": ""}).json()["results"]

    assert [customer["name"] for customer in results] == ["Ali", "Aminah"]


def test_dry_run_stores_nothing(admin_api, outlet):
    response = post_import(admin_api, "customers", AMINAH_FILE, outlet, dryRun=True)

    assert response.json()["createdCount"] == 1
    assert not Customer.objects.exists()


def test_second_import_changes_nothing(admin_api, outlet):
    post_import(admin_api, "customers", AMINAH_FILE, outlet)

    response = post_import(admin_api, "customers", AMINAH_FILE, outlet)

    assert list_skipped(response) == [(2, "already_exists")]
    assert PointsEntry.objects.count() == 1


@pytest.mark.parametrize(
    "phone",
    [
        *("123456789", "123456789.0", "60123456789", "+60 12-345 6789"),
        *("'0123456789", '"=""0123456789"""', "\u202a012-345 6789\u202c"),
    ],
)
def test_other_spelling_of_a_phone_is_a_duplicate(admin_api, outlet, phone):
    response = post_import(admin_api, "customers", f"{AMINAH_FILE}Ali,{phone},5\n", outlet)

    assert list_skipped(response) == [(3, "duplicate_row")]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        (",,5,,", "phone", "required"),
        ("011-234 5678,,,,", "phone", "invalid_phone"),
        ("012-345XXXX,,,,", "phone", "invalid_phone"),
        ("6.01235E+10,,,,", "phone", "scientific_notation"),
        ("0123456789,31/04/1990,,,", "birthday", "invalid_date"),
        ("0123456789,29/02/2001,,,", "birthday", "invalid_date"),
        ("0123456789,14 Foo 1990,,,", "birthday", "invalid_date"),
        ("0123456789,March 1990,,,", "birthday", "invalid_date"),
        ("0123456789,01/01/2999,,,", "birthday", "future_date"),
        ("0123456789,,12.50,,", "points", "fractional_number"),
        ("0123456789,,10000001,,", "points", "out_of_range"),
        ("0123456789,,,maybe,", "marketing_opt_out", "invalid_value"),
        ("0123456789,,,,Ipoh", "first_outlet", "unknown_outlet"),
    ],
)
def test_invalid_row_is_refused_with_its_cause(
    admin_api, outlet, row, expected_column, expected_code
):
    content = f"Phone,Birthday,Points,Opt-out,First outlet\n{row}\n"

    response = post_import(admin_api, "customers", content, outlet)

    assert list_errors(response) == [(2, expected_column, expected_code)]


@pytest.mark.parametrize(
    ("text", "expected_year"),
    [
        *[(text, 1990) for text in ("04/03/1990", "4-3-90", "4.3.1990 00:00", "1990-03-04")],
        *[(text, 1990) for text in ("4 Mac 1990", "04-Mar-90", "March 4, 1990", "1990年3月4日")],
        *[(text, None) for text in ("04/03", "4-Mar", "4th March", "3月4日")],
        ("4/3/05", 2005),
    ],
)
@time_machine.travel("2026-06-01 00:00+00:00")
def test_birthday_is_read_day_first(admin, outlet, text, expected_year):
    content = f'Phone,Birthday\n0123456789,"{text}"\n'

    response = post_import(create_api_client(admin), "customers", content, outlet)

    assert list_created(response, "birthday") == [{"day": 4, "month": 3, "year": expected_year}]


def test_dates_of_a_month_first_file_are_refused(admin_api, outlet):
    content = "Phone,Birthday\n0123456789,03/04/1990\n0123456788,03/14/1990\n"

    response = post_import(admin_api, "customers", content, outlet)

    assert list_errors(response) == [
        (2, "birthday", "month_first_date"),
        (3, "birthday", "month_first_date"),
    ]


def test_customer_registered_during_the_import_is_skipped(admin_api, outlet, monkeypatch):
    insert_customers = services._insert_customers

    def insert_after_registration(records, **arguments):
        CustomerFactory(phone="+60123456789")
        return insert_customers(records, **arguments)

    monkeypatch.setattr(services, "_insert_customers", insert_after_registration)

    response = post_import(admin_api, "customers", AMINAH_FILE, outlet)

    assert list_skipped(response) == [(2, "already_exists")]
    assert not PointsEntry.objects.exists()


@pytest.mark.parametrize(("row_count", "expected_query_count"), [(1, 11), (2001, 15)])
def test_query_count_grows_by_batch(
    admin_api, outlet, django_assert_num_queries, row_count, expected_query_count
):
    with django_assert_num_queries(expected_query_count):
        post_import(admin_api, "customers", create_customer_file(row_count), outlet)


@pytest.mark.django_db(transaction=True)
def test_parallel_imports_in_opposite_order_create_each_customer_once(admin_api, admin, outlet):
    heading, *lines = create_customer_file(300).splitlines()
    reversed_file = "\n".join([heading, *reversed(lines)])
    other_api = create_api_client(admin)

    responses = run_in_parallel(
        [
            lambda: post_import(admin_api, "customers", create_customer_file(300), outlet),
            lambda: post_import(other_api, "customers", reversed_file, outlet),
        ]
    )

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 300]
    assert PointsEntry.objects.count() == 300
