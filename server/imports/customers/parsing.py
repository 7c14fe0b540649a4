"""The columns of a customer file, and the record that one row gives."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from core.limits import MAX_NAME_LENGTH, MAX_POINTS_PER_REQUEST
from customers.birthdays import Birthday
from customers.phones import normalize_phone
from imports.customers.birthdays import parse_birthday
from imports.errors import Column, RowError, RowErrorCode
from imports.files.cells import parse_identifier, parse_integer, parse_keyword, parse_text
from imports.files.headings import HeadingSchema
from imports.files.table import Row

# The first alias is the heading in exports and templates.
CUSTOMER_ALIASES = {
    Column.PHONE: [
        *("Phone", "Phone number", "Phone no", "Customer phone", "Mobile", "Mobile number"),
        *("Mobile no", "Mobile phone", "Handphone", "HP", "HP no", "No HP", "Telephone", "Tel"),
        *("Tel no", "Contact number", "Contact no", "Contact", "WhatsApp"),
        *("Telefon", "No telefon", "Nombor telefon", "No tel"),
        *("电话", "电话号码", "手机", "手机号", "手机号码"),
    ],
    Column.NAME: [
        *("Name", "Customer name", "Full name", "Member name", "Customer"),
        *("Nama", "Nama pelanggan", "Nama penuh", "姓名", "名字", "顾客姓名", "客户姓名"),
        "名称",
    ],
    Column.BIRTHDAY: [
        *("Birthday", "Date of birth", "Birth date", "DOB"),
        *("Tarikh lahir", "Hari lahir", "Hari jadi", "生日", "出生日期"),
    ],
    Column.POINTS: [
        *("Points balance", "Point balance", "Points", "Point", "Loyalty points", "Total points"),
        *("Baki mata", "Mata", "Mata ganjaran", "积分余额", "积分"),
    ],
    Column.MARKETING_OPT_OUT: [
        *("Marketing opt-out", "Opt-out", "Opted out", "Unsubscribed"),
        *("Tiada tawaran", "不收优惠"),
    ],
    Column.FIRST_OUTLET: ["First outlet", "Home outlet", "Cawangan asal", "注册分店"],
}
CUSTOMER_SCHEMA = HeadingSchema(CUSTOMER_ALIASES, required_column=Column.PHONE)
BOOLEAN_KEYWORDS = {
    **dict.fromkeys(["yes", "y", "true", "1", "ya", "是"], True),
    **dict.fromkeys(["no", "n", "false", "0", "tidak", "否"], False),
}


@dataclass(frozen=True, slots=True)
class CustomerRecord:
    row_number: int
    phone: str
    name: str | None
    birthday: Birthday | None
    points: int
    marketing_opt_out: bool
    first_outlet_id: UUID


def parse_customer(
    row: Row,
    *,
    default_outlet_id: UUID,
    outlet_id_by_name: Mapping[str, UUID],
    is_month_first: bool,
) -> CustomerRecord:
    """`outlet_id_by_name` is keyed by lower-case name."""
    outlet_name = row.get_cell(Column.FIRST_OUTLET).lower()
    if outlet_name and outlet_name not in outlet_id_by_name:
        raise RowError(RowErrorCode.UNKNOWN_OUTLET, Column.FIRST_OUTLET)
    return CustomerRecord(
        row_number=row.number,
        phone=_parse_phone(row),
        name=parse_text(row, Column.NAME, max_length=MAX_NAME_LENGTH),
        birthday=parse_birthday(row, is_month_first=is_month_first),
        points=parse_integer(row, Column.POINTS, maximum=MAX_POINTS_PER_REQUEST) or 0,
        marketing_opt_out=parse_keyword(row, Column.MARKETING_OPT_OUT, BOOLEAN_KEYWORDS) or False,
        first_outlet_id=outlet_id_by_name.get(outlet_name, default_outlet_id),
    )


def _parse_phone(row: Row) -> str:
    text = parse_identifier(row, Column.PHONE)
    if text is None:
        raise RowError(RowErrorCode.REQUIRED, Column.PHONE)
    phone = normalize_phone(text)
    if phone is None:
        raise RowError(RowErrorCode.INVALID_PHONE, Column.PHONE)
    return phone
