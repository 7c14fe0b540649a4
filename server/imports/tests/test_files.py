from datetime import date

import pytest

from imports.tests.helpers import (
    create_workbook,
    list_created,
    list_errors,
    post_import,
    save_workbook,
)

CLEAN_FILE = 'Name,Category,Quantity\nMoët,Liquor,3\n"Kopi, O",Drinks,19\n'
FILE_VARIANTS = {
    "clean": CLEAN_FILE,
    "semicolons": "Name;Category;Quantity\nMoët;Liquor;3,00\nKopi, O;Drinks;19.0\n",
    "tabs": "Name\tCategory\tQuantity\nMoët\tLiquor\t3\nKopi, O\tDrinks\t19",
    "byte-order mark": CLEAN_FILE.encode("utf-8-sig"),
    "utf-16": CLEAN_FILE.encode("utf-16"),
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "blank rows": CLEAN_FILE.replace("\n", "\n\n, ,\n"),
    "title": f"Stock list; January\nName,Kedai Ali\n\n{CLEAN_FILE}",
    "spaces": ' Name , Category , Quantity\n Moët\xa0, Liquor , 3 \n "Kopi, O" ,Drinks, 19\n',
    "aliases and order": 'QTY,kategori,ITEM_NAME *\n3,Liquor,Moët\n19,Drinks,"Kopi, O"\n',
    "repeated heading": f"{CLEAN_FILE}Name,Category,Quantity\n",
    "xlsx": save_workbook(
        create_workbook(
            [
                ["Stock list"],
                ["Name", "Category", "Quantity"],
                ["Moët", "Liquor", 3],
                ["Kopi, O", "Drinks", 19.0],
            ]
        )
    ),
}
WINDOWS_ENCODED_NAMES = [
    *[(name, "gbk") for name in ("陈大文", "王", "陳美玲", "虎牌啤酒 Tiger")],
    *[(name, "windows-1252") for name in ("Rémy Martin", "Löwenbräu", "Café", "Moët")],
]


def get_refusal(response):
    return response.status_code, response.json()["details"]


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_file_variant_gives_the_clean_result(admin_api, outlet, variant):
    response = post_import(admin_api, "items", FILE_VARIANTS[variant], outlet)

    assert list_created(response, "name") == ["Moët", "Kopi, O"]
    assert list_created(response, "quantity") == [3, 19]
    assert list_errors(response) == []


@pytest.mark.parametrize(("name", "encoding"), WINDOWS_ENCODED_NAMES)
@pytest.mark.parametrize("kind", ["items", "customers"])
def test_file_in_the_requested_encoding_gives_the_clean_result(
    admin_api, outlet, kind, name, encoding
):
    text = f"Name,Category,Phone\r\n{name},Beer,0123456789\r\n"
    clean_response = post_import(admin_api, kind, text, outlet, dryRun=True)

    response = post_import(admin_api, kind, text.encode(encoding), outlet, encoding=encoding)

    assert list_created(response, "name") == [name]
    assert response.json() == clean_response.json()


@pytest.mark.parametrize(("name", "encoding"), WINDOWS_ENCODED_NAMES)
def test_windows_file_without_an_encoding_returns_unknown_encoding(
    admin_api, outlet, name, encoding
):
    content = f"Name,Category\n{name},Beer\n".encode(encoding)

    response = post_import(admin_api, "items", content, outlet)

    assert get_refusal(response) == (400, {"reason": "unknown_encoding"})


def test_file_that_is_not_in_the_requested_encoding_returns_unknown_encoding(admin_api, outlet):
    content = "Name,Category\nCafé,Drinks\n".encode("windows-1252")

    response = post_import(admin_api, "items", content, outlet, encoding="gbk")

    assert get_refusal(response) == (400, {"reason": "unknown_encoding"})


@pytest.mark.parametrize("variant", ["byte-order mark", "utf-16", "xlsx"])
def test_file_that_declares_its_encoding_ignores_the_requested_one(admin_api, outlet, variant):
    response = post_import(admin_api, "items", FILE_VARIANTS[variant], outlet, encoding="gbk")

    assert list_created(response, "name") == ["Moët", "Kopi, O"]


@pytest.mark.parametrize("text", ["1200", "1,200", "1 200", "1,200.00", "1200,0", "+1200"])
def test_number_spelling_is_read(admin_api, outlet, text):
    response = post_import(admin_api, "items", f'Name,Category,Qty\nA,Beer,"{text}"\n', outlet)

    assert list_created(response, "quantity") == [1200]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("19,000", "ambiguous_number"),
        ("35.000", "ambiguous_number"),
        ("2,5", "fractional_number"),
        ("12 ctn", "invalid_number"),
    ],
)
def test_unclear_number_is_refused(admin_api, outlet, text, expected_code):
    response = post_import(admin_api, "items", f"Name;Category;Qty\nA;Beer;{text}\n", outlet)

    assert list_errors(response) == [(2, "quantity", expected_code)]


@pytest.mark.parametrize("delimiter", ",;")
def test_loyverse_quantity_has_a_decimal_point(admin_api, outlet, delimiter):
    content = "Name,Category,In stock [Bangsar]\nA,Beer,19.000\n".replace(",", delimiter)

    response = post_import(admin_api, "items", content, outlet)

    assert list_created(response, "quantity") == [19]


def test_unread_headings_are_reported(admin_api, outlet):
    response = post_import(admin_api, "customers", "Mobile,Phone,Pts\n,0123456789,5\n", outlet)

    assert response.json()["ignoredHeadings"] == ["Mobile", "Pts"]


def test_csv_row_numbers_are_those_of_a_spreadsheet(admin_api, outlet):
    content = 'Title\n\nName,Category,Qty\n"Two\nlines",Beer,1\n\nA,Beer,-1\n'

    response = post_import(admin_api, "items", content, outlet)

    assert list_errors(response) == [(6, "quantity", "negative_number")]


def test_xlsx_row_numbers_include_leading_blank_rows(admin_api, outlet):
    rows = [[], [], [None, "Name", "Category", "Qty"], [None, "A", "Beer", "#DIV/0!"]]

    response = post_import(admin_api, "items", save_workbook(create_workbook(rows)), outlet)

    assert list_errors(response) == [(4, "quantity", "invalid_number")]


def test_xlsx_number_and_date_cells_are_read(admin_api, outlet):
    rows = [["Phone", "Birthday"], [123456789, date(1990, 3, 4)]]

    response = post_import(admin_api, "customers", save_workbook(create_workbook(rows)), outlet)

    assert list_created(response, "phone") == ["+60123456789"]
    assert list_created(response, "birthday") == [{"day": 4, "month": 3, "year": 1990}]


def test_xlsx_barcode_with_lost_digits_is_refused(admin_api, outlet):
    rows = [["Name", "Category", "Barcode"], ["A", "Beer", 123456789012345000]]

    response = post_import(admin_api, "items", save_workbook(create_workbook(rows)), outlet)

    assert list_errors(response) == [(2, "barcode", "scientific_notation")]


def test_cover_empty_and_hidden_worksheets_are_ignored(admin_api, outlet):
    workbook = create_workbook([["Stock list"]])
    workbook.create_sheet("Empty")
    for title, state in [("Hidden", "hidden"), ("Shown", "visible")]:
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = state
        sheet.append(["Name", "Category"])
        sheet.append([title, "Beer"])

    response = post_import(admin_api, "items", save_workbook(workbook), outlet)

    assert list_created(response, "name") == ["Shown"]


@pytest.mark.parametrize("last_cell", ["ALL30000", "XFD1048576"])
def test_worksheet_that_expands_past_the_limits_returns_413(admin_api, outlet, last_cell):
    workbook = create_workbook([["Name", "Category"]])
    workbook.active[last_cell] = "x"

    response = post_import(admin_api, "items", save_workbook(workbook), outlet)

    assert get_refusal(response) == (413, {"reason": "file_too_large", "limit": 10485760})


def test_file_over_10_mb_returns_413(admin_api, outlet):
    response = post_import(admin_api, "items", b"x" * 10485761, outlet)

    assert get_refusal(response) == (413, {"reason": "file_too_large", "limit": 10485760})


def test_file_over_50000_rows_returns_413(admin_api, outlet):
    response = post_import(admin_api, "customers", "Phone\n" + "1\n" * 50001, outlet)

    assert get_refusal(response) == (413, {"reason": "too_many_rows", "limit": 50000})


@pytest.mark.parametrize(
    ("content", "expected_details"),
    [
        (b"", {"reason": "no_heading_row"}),
        (b"Tiger,Beer,5\n", {"reason": "no_heading_row"}),
        (b"Name,Phone\nAminah,0123456789\n", {"reason": "no_heading_row"}),
        (b"Name,Category\nTi\x00ger,Beer\n", {"reason": "unreadable_file"}),
        (b"Name,Qty\n" + b"," * 100001, {"reason": "unreadable_file"}),
        (b"PK\x03\x04truncated", {"reason": "unreadable_file"}),
        (b"Name,Qty,QTY\nA,1,2\n", {"reason": "duplicate_heading", "heading": "QTY"}),
        (b'Name,Qty\nA,1\n"B,2\nC,3\n', {"reason": "unclosed_quote", "rowNumber": 3}),
        (b'Name,Qty\n"B,2\n' + b"C,3\n" * 40000, {"reason": "unclosed_quote", "rowNumber": 2}),
    ],
    ids=lambda value: str(value)[:40],
)
def test_unusable_file_returns_400_with_its_reason(admin_api, outlet, content, expected_details):
    response = post_import(admin_api, "items", content, outlet)

    assert get_refusal(response) == (400, expected_details)
