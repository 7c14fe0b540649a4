import csv
from collections.abc import Iterable, Sequence
from io import BytesIO, TextIOWrapper

from imports.files.escaping import escape_text

CsvRow = Sequence[str | int | None]


def write_csv(rows: Iterable[CsvRow]) -> bytes:
    """Return CSV with the byte-order mark that Excel needs to read UTF-8."""
    with TextIOWrapper(BytesIO(), encoding="utf-8-sig", newline="") as output:
        # Quoted text stays one cell where Excel's delimiter is the semicolon.
        csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
            [escape_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
        )
        output.flush()
        return output.buffer.getvalue()
