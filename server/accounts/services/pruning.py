from datetime import timedelta

from django.utils import timezone
from knox.models import AuthToken

from accounts.models import PasswordCode, ThrottleCounter
from core.limits import MAX_WRITE_AGE
from core.models import IdempotencyKey

# The margin covers a write whose `occurredAt` came from a phone clock that was ahead.
IDEMPOTENCY_KEY_LIFETIME = MAX_WRITE_AGE + timedelta(days=10)


def prune_expired_records() -> dict[str, int]:
    """Delete the rows that no request can use any more. Return the row count of each kind."""
    now = timezone.now()
    expired_rows = {
        "tokens": AuthToken.objects.filter(expiry__lt=now),
        "password codes": PasswordCode.objects.filter(expires_at__lt=now),
        "throttle counters": ThrottleCounter.objects.filter(expires_at__lt=now),
        "idempotency keys": IdempotencyKey.objects.filter(
            created_at__lt=now - IDEMPOTENCY_KEY_LIFETIME
        ),
    }
    return {kind: rows.delete()[0] for kind, rows in expired_rows.items()}
