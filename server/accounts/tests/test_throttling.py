from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import ThrottleCounter
from accounts.tests.api_calls import post_login
from accounts.tests.factories import WorkerFactory
from core.tests.concurrency import run_in_parallel

pytestmark = pytest.mark.django_db


def fail_logins(email, attempt_count):
    return [post_login(email, "wrong password").status_code for _ in range(attempt_count)]


def exhaust_address_limit(**request_meta):
    for index in range(100):
        post_login(f"guess{index}@example.test", **request_meta)


def test_eleventh_attempt_is_throttled_even_with_the_correct_password(worker, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    fail_logins(worker.email, 10)

    response = post_login(worker.email)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert response.json()["details"] == {"retryAfterSeconds": 900}


def test_unknown_email_is_throttled_like_an_account():
    assert fail_logins("nobody@example.test", 11) == [401] * 10 + [429]


def test_account_limit_applies_across_addresses_and_email_case(worker):
    fail_logins(worker.email, 10)

    assert post_login(worker.email.upper(), REMOTE_ADDR="192.0.2.1").status_code == 429


def test_account_limit_ends_after_15_minutes(worker, time_machine):
    fail_logins(worker.email, 10)

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert post_login(worker.email).status_code == 200


def test_successful_login_resets_the_account_counter(worker):
    fail_logins(worker.email, 9)
    post_login(worker.email)

    assert fail_logins(worker.email, 10) == [401] * 10


def test_colleague_on_the_same_address_is_not_locked_out(worker):
    fail_logins(WorkerFactory().email, 101)

    assert post_login(worker.email).status_code == 200


def test_successful_login_does_not_count_against_the_address(worker):
    post_login(worker.email)

    assert ThrottleCounter.objects.get().attempt_count == 0


def test_address_is_throttled_after_100_failures_on_different_accounts(worker):
    exhaust_address_limit()

    assert post_login(worker.email).status_code == 429


def test_forwarded_for_is_ignored_without_a_proxy(worker):
    exhaust_address_limit()

    assert post_login(worker.email, HTTP_X_FORWARDED_FOR="192.0.2.1").status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2, 192.0.2.1", 429), ("192.0.2.2", 200)]
)
def test_behind_one_proxy_the_last_forwarded_address_is_the_client(
    worker, settings, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    exhaust_address_limit(HTTP_X_FORWARDED_FOR="192.0.2.1")

    response = post_login(worker.email, HTTP_X_FORWARDED_FOR=forwarded_for)

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_parallel_attempts_cannot_exceed_the_account_limit(worker):
    responses = run_in_parallel([lambda: post_login(worker.email, "wrong password")] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4
