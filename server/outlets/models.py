from django.db import models
from django.db.models.functions import Lower

from core.limits import MAX_NAME_LENGTH
from core.models import Record

MIN_RATE_HUNDREDTHS = 1
MAX_RATE_HUNDREDTHS = 10_000


class Outlet(Record):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    deactivated_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(Lower("name"), name="outlet_name_unique")]

    def __str__(self) -> str:
        return self.name

    @property
    def is_active(self) -> bool:
        return self.deactivated_at is None


class ChainSettings(models.Model):
    """At most one row. Until an admin saves it, the field defaults apply."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    default_low_threshold = models.PositiveIntegerField(default=5)

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(id=1), name="settings_singleton")]

    def __str__(self) -> str:
        return "Chain settings"


class PointsRate(models.Model):
    """Points per ringgit, in hundredths, from `effective_from` until the next row."""

    rate_hundredths = models.PositiveIntegerField()
    effective_from = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(
                    rate_hundredths__range=(MIN_RATE_HUNDREDTHS, MAX_RATE_HUNDREDTHS)
                ),
                name="points_rate_in_range",
            )
        ]

    def __str__(self) -> str:
        return f"{self.rate_hundredths} hundredths from {self.effective_from}"
