import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from customers.models import Customer
from customers.tests.factories import CustomerFactory
from imports.files.escaping import escape_text, unescape_text
from imports.tests.helpers import post_import
from stock.models import Item
from stock.tests.factories import ItemFactory, ProductFactory

CSV_PATHS = [
    "/exports/items",
    "/exports/customers",
    "/imports/items/template",
    "/imports/customers/template",
]


def get_item_values():
    product_fields = ("name", "category", "unit", "barcode", "pack_size")
    return {
        (
            *(getattr(item.product, field) for field in product_fields),
            *(item.outlet_id, item.quantity, item.low_threshold, item.archived_at is None),
        )
        for item in Item.objects.all()
    }


def get_customer_values():
    return set(
        Customer.objects.values_list(
            *("phone", "name", "birth_day", "birth_month", "birth_year"),
            *("points_balance", "marketing_opt_out", "first_outlet"),
        )
    )


def test_item_export_keeps_text_as_text(admin_api, outlet):
    product = ProductFactory(name="=1+1", barcode="0012345678905", pack_size=24)
    ItemFactory(outlet=outlet, product=product, quantity=7)

    response = admin_api.get("/exports/items", HTTP_ACCEPT="text/csv")

    assert response.content.decode() == (
        '\ufeff"Name","Category","Unit","Barcode","Pack size",'
        '"In stock [Bangsar]","Alert level [Bangsar]","Item status [Bangsar]"\r\n'
        '"\'=1+1","Drinks","can","\'0012345678905",24,7,5,"active"\r\n'
    )


def test_customer_export_omits_anonymised_customers(admin_api, outlet):
    CustomerFactory(phone="+60123456789", name="陈大文", first_outlet=outlet)
    CustomerFactory(anonymized_at=timezone.now())

    response = admin_api.get("/exports/customers")

    assert response.content.decode().splitlines()[1:] == [
        '"\'+60123456789","陈大文","14 Mar",0,"no","Bangsar"'
    ]


def test_item_export_imports_again_without_loss(admin_api, outlet, other_outlet):
    with transaction.atomic():
        shared_product = ProductFactory(name="=1+1", barcode="00123", pack_size=24)
        ItemFactory(outlet=outlet, product=shared_product, quantity=7, low_threshold=0)
        ItemFactory(outlet=other_outlet, product=shared_product, archived_at=timezone.now())
        for name in ["1664", "'=x", "-", "#N/A", '虎牌 "Tiger"; <b>&</b>']:
            ItemFactory(outlet=outlet, product=ProductFactory(name=name, category="frozen_food"))
        expected_values = get_item_values()
        content = admin_api.get("/exports/items").content
        transaction.set_rollback(True)

    post_import(admin_api, "items", content, outlet)
    post_import(admin_api, "items", content, other_outlet)

    assert get_item_values() == expected_values


def test_customer_export_imports_again_without_loss(admin_api, outlet, other_outlet):
    with transaction.atomic():
        CustomerFactory(first_outlet=outlet, name="@Ali", birth_day=29, birth_month=2)
        CustomerFactory(first_outlet=outlet, birth_year=1925, points_balance=1200)
        CustomerFactory(first_outlet=outlet, phone="+6591234567", birth_day=None, birth_month=None)
        CustomerFactory(first_outlet=other_outlet, name="N/A", marketing_opt_out=True)
        expected_values = get_customer_values()
        content = admin_api.get("/exports/customers").content
        transaction.set_rollback(True)

    post_import(admin_api, "customers", content, outlet)

    assert get_customer_values() == expected_values


@given(st.text(alphabet="'\"=+-@01.Ea "))
def test_unescape_reverses_escape(text):
    assert unescape_text(escape_text(text)) == text


@pytest.mark.parametrize("kind", ["items", "customers"])
def test_template_is_a_valid_file(admin_api, outlet, kind):
    content = admin_api.get(f"/imports/{kind}/template").content

    result = post_import(admin_api, kind, content, outlet).json()

    assert (result["createdCount"], result["errors"], result["ignoredHeadings"]) == (1, [], [])


@pytest.mark.parametrize("kind", ["items", "customers"])
def test_template_takes_only_the_authentication_queries(admin_api, django_assert_num_queries, kind):
    with django_assert_num_queries(2):
        assert admin_api.get(f"/imports/{kind}/template").status_code == 200


@pytest.mark.parametrize(("kind", "expected_query_count"), [("items", 4), ("customers", 3)])
def test_export_query_count_is_constant(
    admin_api, django_assert_num_queries, kind, expected_query_count
):
    ItemFactory.create_batch(3)
    CustomerFactory.create_batch(3)

    with django_assert_num_queries(expected_query_count):
        admin_api.get(f"/exports/{kind}")


@pytest.mark.parametrize("path", CSV_PATHS)
def test_worker_cannot_download(worker_api, path):
    assert worker_api.get(path).status_code == 403


@pytest.mark.parametrize("kind", ["items", "customers"])
def test_worker_cannot_import(worker_api, outlet, kind):
    assert post_import(worker_api, kind, "Name,Category,Phone\n", outlet).status_code == 403
