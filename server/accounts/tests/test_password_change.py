import pytest

from accounts.tests.api_calls import NEW_PASSWORD, get_error_codes, post_login
from accounts.tests.factories import PASSWORD, WorkerFactory, create_api_client


def post_password_change(api, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return api.post(
        "/auth/password", {"currentPassword": current_password, "newPassword": new_password}
    )


def test_new_password_replaces_the_old_one(worker, worker_api):
    assert post_password_change(worker_api).status_code == 204
    assert post_login(worker.email, NEW_PASSWORD).status_code == 200
    assert post_login(worker.email, PASSWORD).status_code == 401


def test_change_revokes_only_the_other_tokens(worker, worker_api):
    other_phone_api = create_api_client(worker)

    post_password_change(worker_api)

    assert worker_api.get("/auth/me").status_code == 200
    assert other_phone_api.get("/auth/me").status_code == 401


def test_wrong_current_password_is_a_field_error(worker_api):
    response = post_password_change(worker_api, current_password="wrong password")

    assert response.status_code == 400
    assert get_error_codes(response, "currentPassword") == ["password_incorrect"]


def test_guessing_the_current_password_is_throttled(worker_api):
    for _ in range(10):
        post_password_change(worker_api, current_password="wrong password")

    assert post_password_change(worker_api).status_code == 429


@pytest.mark.parametrize(
    ("new_password", "expected_codes"),
    [
        ("k0p!", ["password_too_short"]),
        ("password123", ["password_too_common"]),
        ("8305172946", ["password_entirely_numeric"]),
        ("nurulhuda1", ["password_too_similar"]),
        ("123456", ["password_too_short", "password_too_common", "password_entirely_numeric"]),
    ],
)
def test_each_broken_rule_has_its_own_code(db, new_password, expected_codes):
    api = create_api_client(WorkerFactory(display_name="Nurulhuda"))

    response = post_password_change(api, new_password=new_password)

    assert get_error_codes(response, "newPassword") == expected_codes


def test_change_query_count(worker_api, django_assert_num_queries):
    with django_assert_num_queries(21):
        assert post_password_change(worker_api).status_code == 204
