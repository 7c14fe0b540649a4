from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.services import invite_staff
from accounts.tests.api_calls import NEW_PASSWORD, post_login, post_password_form
from accounts.tests.factories import WorkerFactory
from accounts.tests.mail import wait_for_reset_emails

# The background thread has its own connection, which sees only committed rows.
pytestmark = pytest.mark.django_db(transaction=True)


def request_reset(email):
    response = APIClient().post("/auth/password-reset", {"email": email})
    wait_for_reset_emails()
    return response


def test_emailed_link_sets_a_new_password(worker, mailbox):
    request_reset(f" {worker.email.upper()} ")

    post_password_form(mailbox.get_last_link())

    assert post_login(worker.email, NEW_PASSWORD).status_code == 200


def test_reset_link_expires_after_one_hour(worker, mailbox, client, time_machine):
    request_reset(worker.email)

    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert client.get(mailbox.get_last_link()).status_code == 410


def test_unknown_email_returns_204_and_sends_nothing(mailbox):
    assert request_reset("nobody@example.test").status_code == 204
    assert mailbox.messages == []


def test_disabled_account_returns_204_and_sends_nothing(mailbox):
    assert request_reset(WorkerFactory(is_active=False).email).status_code == 204
    assert mailbox.messages == []


def test_response_does_not_wait_for_smtp(worker, mailbox, anonymous_api, caplog):
    mailbox.resume_event.clear()

    response = anonymous_api.post("/auth/password-reset", {"email": worker.email})
    mailbox.resume_event.set()
    wait_for_reset_emails()

    assert (response.status_code, len(mailbox.messages)) == (204, 1)
    assert "failed" not in caplog.text


def test_request_thread_does_not_look_up_the_account(worker):
    with CaptureQueriesContext(connection) as queries:
        request_reset(worker.email)

    assert "accounts_staff" not in str(queries.captured_queries)


def test_reset_request_keeps_an_invitation_valid(worker, client):
    link = invite_staff(staff_id=worker.id).invite_url

    request_reset(worker.email)

    assert client.get(link).status_code == 200


@pytest.mark.parametrize("email", ["aina@example.test", "nobody@example.test"])
def test_fourth_request_for_an_email_is_throttled(email):
    WorkerFactory(email="aina@example.test")

    assert [request_reset(email).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_address_is_throttled_after_30_requests():
    statuses = [request_reset(f"guess{index}@example.test").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_request_query_count(worker, mailbox, django_assert_num_queries):
    with django_assert_num_queries(12):
        assert request_reset(worker.email).status_code == 204
