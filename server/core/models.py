import uuid

import pgtrigger
from django.db import models
from django.db.models.functions import Cast
from django.utils import timezone

from core.business_time import BUSINESS_TIME_ZONE

NO_RECORD_ID = uuid.UUID(int=0)


def build_append_only_trigger() -> pgtrigger.Protect:
    return pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)


class Record(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class OccurredRecord(Record):
    """A record of an event at the counter, which can reach the server long after it occurred."""

    occurred_at = models.DateTimeField()
    local_date = models.GeneratedField(
        expression=Cast(
            models.Func(
                models.Value(BUSINESS_TIME_ZONE.key),
                "occurred_at",
                function="timezone",
                output_field=models.DateTimeField(),
            ),
            models.DateField(),
        ),
        output_field=models.DateField(),
        db_persist=True,
    )

    class Meta:
        abstract = True


class IdempotencyKey(models.Model):
    """Marks a write as applied. It holds no response body, since that would be personal data."""

    key = models.UUIDField(primary_key=True)
    request_hash = models.CharField(max_length=64)
    record_id = models.UUIDField(default=NO_RECORD_ID)
    status_code = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.key)
