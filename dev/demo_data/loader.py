from collections.abc import Sequence
from datetime import datetime
from random import Random

from django.db import connection, models, transaction

from customers.models import Customer
from demo_data.chain import create_chain
from demo_data.loyalty_history import build_loyalty_history
from demo_data.stock_history import build_stock_history
from demo_data.trading_days import list_trading_days
from stock.models import Item, Product

SEED = 2468


@transaction.atomic
def load_demo_data(*, now: datetime) -> None:
    days = list_trading_days(now=now)
    chain = create_chain(created_at=days[0].opens_at)
    stock = build_stock_history(chain, days, Random(SEED))
    loyalty = build_loyalty_history(chain, days, Random(SEED))

    Product.objects.bulk_create(stock.products)
    Item.objects.bulk_create(stock.items)
    Customer.objects.bulk_create(loyalty.customers)
    for ledger in (stock.movements, stock.counts, loyalty.visits, loyalty.entries):
        _copy_rows(ledger)
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")


def _copy_rows(rows: Sequence[models.Model]) -> None:
    """Insert `rows`, all of one model, with COPY: `bulk_create` is slow for tens of thousands."""
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if not field.generated]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    with (
        connection.cursor() as cursor,
        cursor.copy(f"COPY {options.db_table} ({columns}) FROM STDIN") as copy,
    ):
        for row in rows:
            copy.write_row([getattr(row, field.attname) for field in fields])
