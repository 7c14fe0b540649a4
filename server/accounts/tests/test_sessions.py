from datetime import timedelta

import pytest
from django.utils import timezone
from knox.models import AuthToken

from accounts.tests.api_calls import post_login
from accounts.tests.factories import WorkerFactory, create_api_client

pytestmark = pytest.mark.django_db


def test_login_returns_the_profile(outlet):
    worker = WorkerFactory(email="aina@example.test", display_name="Aina", outlet=outlet)

    response = post_login("aina@example.test")

    assert response.json()["profile"] == {
        "id": str(worker.id),
        "email": "aina@example.test",
        "displayName": "Aina",
        "role": "worker",
        "outletId": str(outlet.id),
        "active": True,
    }


def test_login_token_authenticates_requests(worker, anonymous_api):
    token = post_login(worker.email).json()["token"]

    response = anonymous_api.get("/auth/me", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["id"] == str(worker.id)


def test_token_is_stored_hashed(worker):
    token = post_login(worker.email).json()["token"]

    assert token not in str(AuthToken.objects.values().get())


def test_login_ignores_email_case_and_outer_spaces():
    WorkerFactory(email="aina@example.test")

    assert post_login("  Aina@Example.TEST ").status_code == 200


def test_wrong_password_returns_401(worker):
    response = post_login(worker.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(worker):
    expected = post_login(worker.email, "wrong password").json()

    assert post_login("nobody@example.test").json() == expected


def test_disabled_account_with_the_correct_password_returns_403():
    response = post_login(WorkerFactory(is_active=False).email)

    assert (response.status_code, response.json()["code"]) == (403, "account_not_set_up")


def test_disabled_account_with_a_wrong_password_returns_401():
    assert post_login(WorkerFactory(is_active=False).email, "wrong password").status_code == 401


def test_logout_revokes_the_token(worker_api):
    assert worker_api.post("/auth/logout").status_code == 204
    assert worker_api.get("/auth/me").status_code == 401


def test_logout_keeps_the_tokens_of_other_phones(worker, worker_api):
    other_phone_api = create_api_client(worker)

    worker_api.post("/auth/logout")

    assert other_phone_api.get("/auth/me").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer abc", "Bearer a\x00b", "Bearer \xff\xfe"])
def test_invalid_authorization_header_returns_401(anonymous_api, header):
    response = anonymous_api.get("/auth/me", HTTP_AUTHORIZATION=header)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_token_expires_after_30_idle_days(worker_api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=1))

    assert worker_api.get("/auth/me").status_code == 401


def test_using_a_token_extends_its_expiry(worker_api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    worker_api.get("/auth/me")
    time_machine.shift(timedelta(days=29))

    assert worker_api.get("/auth/me").status_code == 200


def test_profile_takes_three_queries_when_it_extends_the_token(
    worker_api, time_machine, django_assert_num_queries
):
    time_machine.move_to(timezone.now() + timedelta(days=1))

    with django_assert_num_queries(3):
        worker_api.get("/auth/me")


def test_login_query_count(worker, django_assert_num_queries):
    with django_assert_num_queries(16):
        post_login(worker.email)


def test_logout_query_count(worker_api, django_assert_num_queries):
    with django_assert_num_queries(3):
        assert worker_api.post("/auth/logout").status_code == 204
