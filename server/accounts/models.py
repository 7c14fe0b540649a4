from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower

from core.limits import MAX_NAME_LENGTH
from core.models import Record
from outlets.models import Outlet


class Role(models.TextChoices):
    ADMIN = "admin"
    WORKER = "worker"


class Staff(Record, AbstractBaseUser):
    """A sign-in account and its profile. Rows are disabled, never deleted."""

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=10, choices=Role.choices)
    outlet = models.ForeignKey(Outlet, null=True, on_delete=models.PROTECT, related_name="staff")
    is_active = models.BooleanField(default=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(role=Role.ADMIN) | models.Q(outlet__isnull=False),
                name="worker_has_outlet",
            ),
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="staff_email_lowercase"
            ),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN
