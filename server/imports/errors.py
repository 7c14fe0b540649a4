"""Why a file or a row is not imported. The app translates each code."""

from django.db import models
from rest_framework import status

from core.errors import ApiError, ErrorCode


class Column(models.TextChoices):
    NAME = "name"
    CATEGORY = "category"
    UNIT = "unit"
    BARCODE = "barcode"
    PACK_SIZE = "pack_size"
    QUANTITY = "quantity"
    LOW_THRESHOLD = "low_threshold"
    STATUS = "status"
    HANDLE = "handle"
    OPTION_1 = "option_1"
    OPTION_2 = "option_2"
    OPTION_3 = "option_3"
    PHONE = "phone"
    BIRTHDAY = "birthday"
    POINTS = "points"
    MARKETING_OPT_OUT = "marketing_opt_out"
    FIRST_OUTLET = "first_outlet"


class FileErrorCode(models.TextChoices):
    FILE_TOO_LARGE = "file_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    UNREADABLE_FILE = "unreadable_file"
    UNKNOWN_ENCODING = "unknown_encoding"
    UNCLOSED_QUOTE = "unclosed_quote"
    NO_HEADING_ROW = "no_heading_row"
    DUPLICATE_HEADING = "duplicate_heading"
    STORE_REQUIRED = "store_required"


class RowErrorCode(models.TextChoices):
    REQUIRED = "required"
    TOO_LONG = "too_long"
    EXTRA_CELLS = "extra_cells"
    INVALID_VALUE = "invalid_value"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NEGATIVE_NUMBER = "negative_number"
    FRACTIONAL_NUMBER = "fractional_number"
    OUT_OF_RANGE = "out_of_range"
    SCIENTIFIC_NOTATION = "scientific_notation"
    INVALID_PHONE = "invalid_phone"
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"
    MONTH_FIRST_DATE = "month_first_date"
    UNKNOWN_OUTLET = "unknown_outlet"
    UNMAPPED_CATEGORY = "unmapped_category"
    BARCODE_EXISTS = "barcode_exists"
    PRODUCT_MISMATCH = "product_mismatch"
    ITEM_LIMIT = "item_limit"


class SkipCode(models.TextChoices):
    ALREADY_EXISTS = "already_exists"
    DUPLICATE_ROW = "duplicate_row"
    NOT_STOCKED = "not_stocked"


class FileError(ApiError):
    """Refuses the whole file. `details` keys are camelCase."""

    def __init__(
        self, reason: FileErrorCode, message: str, details: dict[str, int | str] | None = None
    ) -> None:
        is_limit = reason in (FileErrorCode.FILE_TOO_LARGE, FileErrorCode.TOO_MANY_ROWS)
        super().__init__(
            ErrorCode.PAYLOAD_TOO_LARGE if is_limit else ErrorCode.VALIDATION_ERROR,
            message,
            status_code=(
                status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
                if is_limit
                else status.HTTP_400_BAD_REQUEST
            ),
            details={"reason": reason.value, **(details or {})},
        )


class RowError(Exception):
    """Refuses one row. `column` is None when no single cell is the cause."""

    def __init__(self, code: RowErrorCode, column: Column | None = None) -> None:
        super().__init__(f"{code.value} in column {column}")
        self.code = code
        self.column = column
