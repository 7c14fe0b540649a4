"""Keeps text as text when a spreadsheet program opens an export, and undoes that on import."""

import re

# Text that Excel would evaluate as a formula or convert to a number or date. Leading apostrophes
# are matched too, so that text which already looks escaped survives a round trip.
CONVERTIBLE_TEXT_PATTERN = re.compile(r"'*(?:[=+\-@#].*|[0-9.(][0-9 .,:/()%Ee+\-]*)", re.DOTALL)
# The other common way to protect leading zeros: ="0123".
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')


def escape_text(text: str) -> str:
    return f"'{text}" if CONVERTIBLE_TEXT_PATTERN.fullmatch(text) else text


def unescape_text(cell: str) -> str:
    if cell.startswith("'") and CONVERTIBLE_TEXT_PATTERN.fullmatch(cell):
        return cell[1:]
    formula = TEXT_FORMULA_PATTERN.fullmatch(cell)
    return formula[1] if formula else cell
