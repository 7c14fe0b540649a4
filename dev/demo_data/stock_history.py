"""Products, and each item's ledger of deliveries, sales, damage and counts."""

import csv
from dataclasses import dataclass, field
from datetime import datetime
from math import ceil
from pathlib import Path
from random import Random

from accounts.models import Staff
from demo_data.chain import Branch, Chain
from demo_data.trading_days import TradingDay
from stock.models import Item, MovementReason, MovementType, Product, StockCount, StockMovement

PRODUCTS_PATH = Path(__file__).with_name("products.csv")
DELIVERY_WEEKDAYS = (0, 3)
# Sales are keyed in as a total every few days.
SALE_ENTRY_PROBABILITY = 0.3
DAMAGE_PROBABILITY = 0.004
# An item that ends low has had no delivery for this many days, and has sold down gradually.
SELL_OUT_DAY_COUNT = 18
COUNT_DAY_OF_MONTH = 28
COUNT_DIFFERENCES = (0, 0, 0, 0, 0, 0, 0, -1, -1, -2, 1)
DAMAGE_NOTES = ("Dropped while stacking", "Past its expiry date", "Packaging torn on arrival")
# Outlet and product names of the items that end today at or below their threshold.
LOW_QUANTITIES = {
    ("Bangsar", "Tiger Beer 320ml"): 4,
    ("Bangsar", "Ayamas Chicken Nuggets 850g"): 2,
    ("Bangsar", "Super Ring 60g"): 0,
    ("Cheras", "100Plus 325ml"): 6,
    ("Cheras", "Chivas Regal 12 700ml"): 1,
    ("Puchong", "Milo 240ml"): 3,
    ("Puchong", "Kawan Roti Paratha 5s"): 0,
}


@dataclass
class StockHistory:
    products: list[Product] = field(default_factory=list)
    items: list[Item] = field(default_factory=list)
    movements: list[StockMovement] = field(default_factory=list)
    counts: list[StockCount] = field(default_factory=list)


@dataclass
class ItemLedger:
    history: StockHistory
    item: Item
    staff: Staff

    def add_movement(
        self, delta: int, reason: MovementReason, occurred_at: datetime, note: str | None = None
    ) -> None:
        if delta == 0:
            return
        direction = MovementType.IN if delta > 0 else MovementType.OUT
        self.item.quantity += delta
        self.item.last_sequence += 1
        self.item.updated_at = occurred_at
        self.history.movements.append(
            StockMovement(
                item_id=self.item.id,
                outlet_id=self.item.outlet_id,
                sequence=self.item.last_sequence,
                type=MovementType.CORRECTION if reason == MovementReason.COUNT else direction,
                reason=reason,
                quantity_delta=delta,
                resulting_quantity=self.item.quantity,
                note=note,
                staff_id=self.staff.id,
                occurred_at=occurred_at,
                created_at=occurred_at,
            )
        )

    def add_count(self, counted_quantity: int, occurred_at: datetime) -> None:
        self.add_movement(counted_quantity - self.item.quantity, MovementReason.COUNT, occurred_at)
        self.item.last_counted_at = occurred_at
        self.history.counts.append(
            StockCount(
                item_id=self.item.id,
                counted_quantity=counted_quantity,
                staff_id=self.staff.id,
                occurred_at=occurred_at,
                created_at=occurred_at,
            )
        )


def build_stock_history(chain: Chain, days: list[TradingDay], random: Random) -> StockHistory:
    history = StockHistory()
    with PRODUCTS_PATH.open(encoding="utf-8") as file:
        for row in csv.DictReader(file):
            product = Product(
                name=row["name"],
                category=row["category"],
                unit=row["unit"],
                pack_size=int(row["pack_size"]) if row["pack_size"] else None,
                barcode=row["barcode"] or None,
                created_at=days[0].opens_at,
            )
            history.products.append(product)
            for branch in chain.branches:
                _add_item(history, product, branch, float(row["daily_sales"]), days, random)
    return history


def _add_item(
    history: StockHistory,
    product: Product,
    branch: Branch,
    daily_sales: float,
    days: list[TradingDay],
    random: Random,
) -> None:
    item = Item(
        outlet=branch.outlet,
        product=product,
        low_threshold=12 if daily_sales >= 6 else 5 if daily_sales >= 1 else 2,
        created_at=days[0].opens_at,
    )
    history.items.append(item)
    ledger = ItemLedger(history, item, branch.worker)
    pack_size = product.pack_size or 5
    reorder_quantity = item.low_threshold + ceil(daily_sales * branch.traffic * 10)
    delivery_quantity = ceil(reorder_quantity / pack_size) * pack_size
    low_quantity = LOW_QUANTITIES.get((branch.outlet.name, product.name))
    unrecorded_sales = 0.0

    ledger.add_movement(delivery_quantity, MovementReason.OTHER, item.created_at)
    for day in days:
        remaining_day_count = (days[-1].date - day.date).days
        is_selling_out = low_quantity is not None and remaining_day_count < SELL_OUT_DAY_COUNT
        is_delivery_day = day.date.weekday() in DELIVERY_WEEKDAYS and not is_selling_out
        if is_delivery_day and item.quantity < reorder_quantity:
            delivered_at = day.get_time(random.uniform(0.02, 0.1))
            ledger.add_movement(delivery_quantity, MovementReason.DELIVERY, delivered_at)
        if item.quantity > 0 and random.random() < DAMAGE_PROBABILITY:
            note = random.choice(DAMAGE_NOTES)
            ledger.add_movement(-1, MovementReason.DAMAGE, day.get_time(0.15), note)

        unrecorded_sales += daily_sales * branch.traffic * day.demand * random.uniform(0.5, 1.5)
        sold_at = day.get_time(random.uniform(0.2, 0.95))
        if low_quantity is not None and is_selling_out:
            surplus = max(item.quantity - low_quantity, 0)
            sold_quantity = ceil(surplus / (remaining_day_count + 1))
            if not day.is_today:
                sold_quantity = round(sold_quantity * random.uniform(0.4, 1.3))
            ledger.add_movement(-min(sold_quantity, surplus), MovementReason.SALE, sold_at)
        elif unrecorded_sales >= 1 and random.random() < SALE_ENTRY_PROBABILITY:
            sold_quantity = min(int(unrecorded_sales), item.quantity)
            ledger.add_movement(-sold_quantity, MovementReason.SALE, sold_at)
            unrecorded_sales = 0

        if day.date.day == COUNT_DAY_OF_MONTH and not day.is_today:
            counted_quantity = max(item.quantity + random.choice(COUNT_DIFFERENCES), 0)
            ledger.add_count(counted_quantity, day.closes_at)
