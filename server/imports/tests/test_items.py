import pytest
from django.utils import timezone

from accounts.tests.factories import create_api_client
from core.tests.concurrency import run_in_parallel
from imports.items.plan import ItemPlan
from imports.tests.helpers import list_created, list_errors, list_skipped, post_import
from stock.models import Item, Product, StockMovement
from stock.tests.factories import ItemFactory, ProductFactory

TIGER_FILE = "Name,Category,Unit,Quantity,Low stock\nTiger,Beer,can,48,12\n"
LOYVERSE_FILE = (
    "Handle,SKU,Name,Category,Option 1 name,Option 1 value,Barcode,"
    "In stock [Bangsar],Low stock [Bangsar],In stock [Main],Low stock [Main]\n"
    "tiger,1,Tiger 🍺,Beer,,,0088888000012,19.000,3.000,7.000,1.000\n"
    "milo,2,Milo,Drinks,Size,Small,,,,2.000,\n"
    "milo,3,,,,Large,,4.000,,-11.000,\n"
)


def create_item_file(row_count):
    return "Name,Category,Qty\n" + "".join(f"Item {index},Beer,1\n" for index in range(row_count))


def test_opening_stock_becomes_the_first_movement(admin_api, outlet):
    post_import(admin_api, "items", TIGER_FILE, outlet)

    items = Item.objects.values_list("outlet", "quantity", "low_threshold", "last_sequence")
    movements = StockMovement.objects.values_list(
        "sequence", "type", "reason", "quantity_delta", "resulting_quantity"
    )
    assert list(items) == [(outlet.id, 48, 12, 1)]
    assert list(movements) == [(1, "in", "other", 48, 48)]


def test_refused_row_has_its_cell_and_its_item_name(admin_api, outlet):
    response = post_import(admin_api, "items", "Name,Category,Qty\nTiger,Beer,-3\n", outlet)

    [row] = response.json()["errors"]
    assert (row["value"], row["rowLabel"]) == ("-3", "Tiger")


def test_imported_item_accepts_a_stock_out(admin_api, outlet):
    post_import(admin_api, "items", TIGER_FILE, outlet)

    response = admin_api.post(
        f"/items/{Item.objects.get().id}/movements",
        {"type": "out", "reason": "sale", "quantity": 6},
    )

    assert response.json()["item"]["quantity"] == 42


def test_missing_columns_take_their_defaults(admin_api, outlet):
    post_import(admin_api, "items", "Name,Category\nTiger,Beer\n", outlet)

    items = Item.objects.values_list("product__unit", "quantity", "low_threshold", "last_sequence")
    assert list(items) == [("pcs", 0, 5, 0)]


def test_zero_threshold_is_not_read_as_blank(admin_api, outlet):
    response = post_import(admin_api, "items", "Name,Category,Low stock\nTiger,Beer,0\n", outlet)

    assert list_created(response, "lowThreshold") == [0]


def test_dry_run_stores_nothing(admin_api, outlet):
    response = post_import(admin_api, "items", TIGER_FILE, outlet, dryRun=True)

    assert response.json()["createdCount"] == 1
    assert not Product.objects.exists()


def test_second_import_changes_nothing(admin_api, outlet):
    post_import(admin_api, "items", TIGER_FILE, outlet)

    response = post_import(admin_api, "items", TIGER_FILE, outlet)

    assert list_skipped(response) == [(2, "already_exists")]
    assert StockMovement.objects.count() == 1


def test_repeated_row_is_skipped_whatever_its_case(admin_api, outlet):
    response = post_import(admin_api, "items", TIGER_FILE + "TIGER,beer,CAN,1,1\n", outlet)

    assert list_skipped(response) == [(3, "duplicate_row")]


def test_existing_product_is_linked_and_gains_its_missing_barcode(admin_api, outlet):
    product = ProductFactory(name="TIGER", category="beer", unit="pcs")

    post_import(admin_api, "items", "Name,Category,Barcode\nTiger,Beer,012345678905\n", outlet)

    items = Item.objects.values_list("product", "product__barcode")
    assert list(items) == [(product.id, "0012345678905")]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        (",Beer,,,1", "name", "required"),
        (f"{'x' * 61},Beer,,,1", "name", "too_long"),
        ("Total,,,,9", "name", "invalid_value"),
        ("#REF!,Beer,,,1", "name", "invalid_value"),
        ("Anchor,Beer,,,-11.000", "quantity", "negative_number"),
        ("Anchor,Beer,,,2.5", "quantity", "fractional_number"),
        ("Anchor,Beer,,,1000001", "quantity", "out_of_range"),
        ("Anchor,Beer,,0,1", "pack_size", "out_of_range"),
        ("Anchor,Beer,9.55E+12,,1", "barcode", "scientific_notation"),
        ("Anchor,Beer,111,,1", "barcode", "barcode_exists"),
        ("Tiger,Beer,222,,1", "barcode", "product_mismatch"),
        ("Tiger,Beer,,12,1", "pack_size", "product_mismatch"),
        ("Anchor,Beer,,,1,000", None, "extra_cells"),
    ],
)
def test_invalid_row_is_refused_with_its_cause(
    admin_api, outlet, row, expected_column, expected_code
):
    ProductFactory(name="Tiger", category="beer", unit="pcs", barcode="111", pack_size=24)
    content = f"Name,Category,Barcode,Pack size,Qty\nMilo,Drinks,,,1\n{row}\n"

    response = post_import(admin_api, "items", content, outlet)

    assert list_errors(response) == [(3, expected_column, expected_code)]
    assert list_created(response, "name") == ["Milo"]


def test_barcode_repeated_in_the_file_is_refused(admin_api, outlet):
    content = "Name,Category,Barcode\nTiger,Beer,111\nAnchor,Beer,111\n"

    response = post_import(admin_api, "items", content, outlet)

    assert list_errors(response) == [(3, "barcode", "barcode_exists")]


def test_unknown_categories_are_listed_with_their_row_counts(admin_api, outlet):
    content = "Name,Category\nA,\nB,Wine\nC,WINE\nD,frozen_food\nE,零食\n"

    response = post_import(admin_api, "items", content, outlet, dryRun=True)

    assert response.json()["unmappedCategories"] == [
        {"name": "Wine", "rowCount": 2},
        {"name": "", "rowCount": 1},
    ]


def test_category_mapping_is_applied(admin_api, outlet):
    mapping = {"Wine": "liquor", "": "snacks"}

    response = post_import(
        admin_api, "items", "Name,Category\nA,\nB,WINE\n", outlet, categoryMapping=mapping
    )

    assert list_created(response, "category") == ["snacks", "liquor"]


@pytest.mark.parametrize("mapping", [{"Wine": "wine"}, ["liquor"], None, {"Wine": {}}])
def test_malformed_category_mapping_returns_400(admin_api, outlet, mapping):
    response = post_import(admin_api, "items", TIGER_FILE, outlet, categoryMapping=mapping)

    assert response.status_code == 400


def test_store_named_like_the_outlet_is_read(admin_api, outlet):
    response = post_import(admin_api, "items", LOYVERSE_FILE, outlet)

    assert list_created(response, "quantity") == [19, 0, 4]


def test_requested_store_is_read(admin_api, outlet):
    response = post_import(admin_api, "items", LOYVERSE_FILE, outlet, store="Main")

    assert list_created(response, "quantity") == [7, 2]


def test_only_store_is_read_whatever_its_name(admin_api, outlet):
    response = post_import(admin_api, "items", "Name,Category,In stock [HQ]\nA,Beer,9\n", outlet)

    assert list_created(response, "quantity") == [9]


def test_preview_offers_the_stores_when_none_matches(admin_api, other_outlet):
    result = post_import(admin_api, "items", LOYVERSE_FILE, other_outlet, dryRun=True).json()

    assert (result["stores"], result["store"], result["created"]) == (["Bangsar", "Main"], None, [])


def test_import_without_a_matching_store_returns_400(admin_api, other_outlet):
    response = post_import(admin_api, "items", LOYVERSE_FILE, other_outlet)

    assert (response.status_code, response.json()["details"]) == (400, {"reason": "store_required"})


def test_loyverse_variants_are_named_after_their_options(admin_api, outlet):
    response = post_import(admin_api, "items", LOYVERSE_FILE, outlet)

    assert list_created(response, "name") == ["Tiger 🍺", "Milo (Small)", "Milo (Large)"]


def test_rows_beyond_the_item_limit_are_refused(admin_api, outlet, monkeypatch):
    monkeypatch.setattr("imports.items.plan.MAX_ITEMS_PER_OUTLET", 2)
    ItemFactory(outlet=outlet)

    response = post_import(admin_api, "items", create_item_file(2), outlet)

    assert list_errors(response) == [(3, None, "item_limit")]


def test_deactivated_outlet_returns_409(admin_api, outlet):
    outlet.deactivated_at = timezone.now()
    outlet.save()

    response = post_import(admin_api, "items", TIGER_FILE, outlet)

    assert (response.status_code, response.json()["code"]) == (409, "outlet_inactive")


def test_sample_is_bounded_and_the_count_is_not(admin_api, outlet):
    result = post_import(admin_api, "items", create_item_file(201), outlet, dryRun=True).json()

    assert (result["createdCount"], len(result["created"])) == (201, 200)


@pytest.mark.parametrize(("row_count", "expected_query_count"), [(1, 12), (1000, 12), (1001, 15)])
def test_query_count_grows_by_batch(
    admin_api, outlet, django_assert_num_queries, row_count, expected_query_count
):
    with django_assert_num_queries(expected_query_count):
        post_import(admin_api, "items", create_item_file(row_count), outlet)


def test_import_stores_nothing_when_every_attempt_conflicts(admin_api, outlet, monkeypatch):
    save_plan = ItemPlan.save

    def save_after_conflicting_insert(plan, **arguments):
        ProductFactory(name="Tiger", category="beer", unit="can")
        save_plan(plan, **arguments)

    monkeypatch.setattr(ItemPlan, "save", save_after_conflicting_insert)

    response = post_import(admin_api, "items", TIGER_FILE, outlet)

    assert (response.status_code, response.json()["code"]) == (409, "product_exists")
    assert not Item.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_parallel_imports_create_each_product_and_item_once(admin, outlet, other_outlet):
    def create_request(target_outlet):
        api = create_api_client(admin)
        return lambda: post_import(api, "items", create_item_file(300), target_outlet)

    responses = run_in_parallel([create_request(each) for each in (outlet, outlet, other_outlet)])

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 300, 300]
    assert (Product.objects.count(), StockMovement.objects.count()) == (300, 600)
