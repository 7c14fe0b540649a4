from collections.abc import Iterator

from customers.birthdays import Birthday
from customers.selectors.customers import list_customers
from imports.customers.birthdays import format_birthday
from imports.customers.parsing import CUSTOMER_ALIASES
from imports.files.writing import CsvRow

HEADINGS = [aliases[0] for aliases in CUSTOMER_ALIASES.values()]
CUSTOMER_TEMPLATE_ROWS: list[CsvRow] = [
    HEADINGS,
    ["012-345 6789", "Example Customer", "14 Mar 1990", 120, "no", None],
]


def generate_customer_rows() -> Iterator[CsvRow]:
    """Yield the headings, then every customer that is not anonymised."""
    yield HEADINGS
    customers = (
        list_customers()
        .order_by("phone")
        .values_list(
            *("phone", "name", "birth_day", "birth_month", "birth_year"),
            *("points_balance", "marketing_opt_out", "first_outlet__name"),
        )
    )
    for phone, name, day, month, year, points, is_opted_out, outlet_name in customers.iterator():
        birthday = format_birthday(Birthday(day, month, year)) if day and month else None
        yield [phone, name, birthday, points, "yes" if is_opted_out else "no", outlet_name]
