"""Barcodes are text: leading zeros are significant."""

import re

UPC_A_PATTERN = re.compile(r"[0-9]{12}")


def normalize_barcode(text: str) -> str:
    """Return the stored form of `text`: no whitespace, and a UPC-A code as its EAN-13 form."""
    barcode = "".join(text.split())
    return f"0{barcode}" if UPC_A_PATTERN.fullmatch(barcode) else barcode
