import pytest

from stock.barcodes import normalize_barcode


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("036000291452", "0036000291452"),
        ("0036000291452", "0036000291452"),
        (" 9 556001 234567\n", "9556001234567"),
        ("00123457", "00123457"),
        ("SKU-00000012", "SKU-00000012"),
        ("  ", ""),
    ],
)
def test_normalize_barcode_returns_the_stored_form(text, expected):
    assert normalize_barcode(text) == expected
