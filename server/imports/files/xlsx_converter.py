"""A script that converts the workbook on standard input to UTF-8 CSV on standard output.

It runs in its own process because a small workbook can describe a sheet of many gigabytes, and
calamine aborts the process when it cannot allocate one.
"""

import csv
import resource
import sys
from datetime import datetime
from io import BytesIO, TextIOWrapper

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_MEMORY_BYTES = 180 * 1024 * 1024
MAX_OUTPUT_BYTES = 20 * 1024 * 1024
UNREADABLE_EXIT_CODE = 3
# A noncharacter, which XML does not allow in a cell.
SHEET_SEPARATOR = "\uffff"
# Excel keeps 15 significant digits, so a longer number has already lost some.
MAX_EXACT_NUMBER = 10**15


def format_cell(value: object) -> str:
    match value:
        case CellError():
            return value.value
        case float() if abs(value) >= MAX_EXACT_NUMBER:
            return f"{value:E}"
        case float():
            return f"{value:.15g}"
        case datetime():
            return value.date().isoformat()
    return str(value)


def write_sheets(workbook: CalamineWorkbook) -> None:
    """Write each visible worksheet, keeping its row numbers, followed by `SHEET_SEPARATOR`."""
    with TextIOWrapper(sys.stdout.buffer, encoding="utf-8-sig", newline="") as output:
        for metadata in workbook.sheets_metadata:
            is_worksheet = metadata.typ == SheetTypeEnum.WorkSheet
            if not is_worksheet or metadata.visible != SheetVisibleEnum.Visible:
                continue
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            rows = sheet.iter_rows(preserve_errors=True)
            csv.writer(output).writerows(map(format_cell, row) for row in rows)
            output.write(SHEET_SEPARATOR)


def main() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_OUTPUT_BYTES, MAX_OUTPUT_BYTES))
    # macOS rejects an address-space limit of this size.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        write_sheets(CalamineWorkbook.from_filelike(BytesIO(sys.stdin.buffer.read())))
    except CalamineError as error:
        # calamine has no exception class for its own size limit.
        if "limit exceeded" in str(error):
            raise
        sys.exit(UNREADABLE_EXIT_CODE)


if __name__ == "__main__":
    main()
