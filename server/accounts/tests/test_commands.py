import uuid
from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from accounts.services import create_token, invite_staff
from accounts.tests.api_calls import post_login
from accounts.tests.factories import PASSWORD
from core.models import IdempotencyKey

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_admin_password(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", PASSWORD)


def run_create_admin(email="owner@example.test"):
    call_command("create_admin", "--email", email, "--display-name", "Owner")


def test_created_admin_can_log_in():
    run_create_admin(" Owner@Example.test ")

    assert post_login("owner@example.test").json()["profile"]["role"] == "admin"


def test_create_admin_prompts_without_admin_password(monkeypatch):
    monkeypatch.delenv("ADMIN_PASSWORD")
    monkeypatch.setattr(
        "accounts.management.commands.create_admin.getpass", lambda: "typed at the prompt"
    )

    run_create_admin()

    assert post_login("owner@example.test", "typed at the prompt").status_code == 200


def test_create_admin_refuses_a_weak_password(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", "password")

    with pytest.raises(CommandError, match="too common"):
        run_create_admin()


def test_create_admin_refuses_an_existing_email():
    run_create_admin()

    with pytest.raises(CommandError, match="already exists"):
        run_create_admin("OWNER@example.test")


def test_create_admin_refuses_a_malformed_email():
    with pytest.raises(CommandError, match="valid email"):
        run_create_admin("owner")


@pytest.mark.parametrize(
    ("age", "expected_row_counts"),
    [
        (timedelta(minutes=1), [0, 0, 0, 0]),
        (timedelta(days=99), [1, 1, 2, 0]),
        (timedelta(days=101), [1, 1, 2, 1]),
    ],
)
def test_prune_deletes_only_expired_rows(worker, time_machine, capsys, age, expected_row_counts):
    create_token(staff=worker)
    invite_staff(staff_id=worker.id)
    post_login(worker.email, "wrong password")
    IdempotencyKey.objects.create(key=uuid.uuid4())
    time_machine.move_to(timezone.now() + age)

    call_command("prune_expired")

    assert capsys.readouterr().out == (
        "Deleted tokens: {}\nDeleted password codes: {}\n"
        "Deleted throttle counters: {}\nDeleted idempotency keys: {}\n"
    ).format(*expected_row_counts)
