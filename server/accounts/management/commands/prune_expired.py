from typing import Any

from django.core.management.base import BaseCommand

from accounts.services.pruning import prune_expired_records


class Command(BaseCommand):
    help = "Delete expired tokens, password codes, throttle counters and idempotency keys."

    def handle(self, *args: Any, **options: Any) -> None:
        for kind, row_count in prune_expired_records().items():
            self.stdout.write(f"Deleted {kind}: {row_count}")
