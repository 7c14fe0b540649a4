"""Attempt limits, stored in PostgreSQL so that all server processes share them.

Counters are keyed by the submitted e-mail address, whether or not an account has it.
"""

from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import ThrottleCounter


@dataclass(frozen=True)
class Throttle:
    scope: str
    window: timedelta
    account_limit: int
    address_limit: int

    @transaction.atomic
    def count_attempt(self, *, email: str, client_address: str) -> None:
        """Count an attempt before it is evaluated, or raise Throttled and count nothing.

        One account therefore adds at most `account_limit` to an address that a shop shares.
        """
        self._increment_counter(self._build_key("account", email), self.account_limit)
        self._increment_counter(self._build_key("address", client_address), self.address_limit)

    def record_success(self, *, email: str, client_address: str) -> None:
        """Reset the account's counter and take this attempt off the address's counter."""
        self.reset_account(email=email)
        ThrottleCounter.objects.filter(
            key=self._build_key("address", client_address), attempt_count__gt=0
        ).update(attempt_count=F("attempt_count") - 1)

    def reset_account(self, *, email: str) -> None:
        ThrottleCounter.objects.filter(key=self._build_key("account", email)).delete()

    def _build_key(self, kind: str, value: str) -> str:
        return salted_hmac(f"throttle:{self.scope}:{kind}", value, algorithm="sha256").hexdigest()

    def _increment_counter(self, key: str, limit: int) -> None:
        now = timezone.now()
        counter, _ = ThrottleCounter.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now + self.window}
        )
        if counter.expires_at <= now:
            counter.attempt_count = 0
            counter.expires_at = now + self.window
        if counter.attempt_count >= limit:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.attempt_count += 1
        counter.save(update_fields=["attempt_count", "expires_at"])


PASSWORD_THROTTLE = Throttle("password", timedelta(minutes=15), account_limit=10, address_limit=100)
RESET_THROTTLE = Throttle("reset", timedelta(hours=1), account_limit=3, address_limit=30)
