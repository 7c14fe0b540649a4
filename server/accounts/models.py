from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower

from core.limits import MAX_NAME_LENGTH
from core.models import Record
from outlets.models import Outlet


def normalize_email(email: str) -> str:
    return email.strip().lower()


class Role(models.TextChoices):
    ADMIN = "admin"
    WORKER = "worker"


class StaffStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    DISABLED = "disabled"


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

    @property
    def status(self) -> StaffStatus:
        if not self.is_active:
            return StaffStatus.DISABLED
        return StaffStatus.ACTIVE if self.has_usable_password() else StaffStatus.INVITED


class PasswordCode(models.Model):
    """The SHA-256 digest of the one-time code in an invitation or password-reset link."""

    digest = models.CharField(primary_key=True, max_length=64)
    staff = models.ForeignKey(Staff, on_delete=models.CASCADE, related_name="password_codes")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Password code of {self.staff_id}"


class ThrottleCounter(models.Model):
    """Attempts in one fixed window. `key` is a keyed hash of an e-mail or IP address."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.attempt_count} attempts until {self.expires_at}"
