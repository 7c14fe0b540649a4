from collections.abc import Iterable, Mapping
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from customers.selectors import history
from stock import selectors as stock_selectors


class Command(BaseCommand):
    help = (
        "Check that each item's quantity and each customer's balance equals the sum of its ledger. "
        "Exits with status 1 otherwise. It changes nothing, and the server can keep running."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        # Each check is one statement, so it sees a write either whole or not at all.
        items: Iterable[Mapping[str, Any]] = (
            stock_selectors.find_ledger_mismatches().order_by("id").values()
        )
        mismatches = [
            f"Item {item['id']}: quantity {item['quantity']}, "
            f"sum of movements {item['ledger_quantity']}"
            for item in items
        ] + [
            f"Customer {mismatch.customer_id}: balance {mismatch.points_balance}, "
            f"sum of points entries {mismatch.ledger_sum}"
            for mismatch in history.find_ledger_mismatches()
        ]
        for mismatch in mismatches:
            self.stdout.write(mismatch)
        if mismatches:
            raise CommandError(f"Records that differ from their ledgers: {len(mismatches)}")
        self.stdout.write("Every quantity and balance equals its ledger.")
