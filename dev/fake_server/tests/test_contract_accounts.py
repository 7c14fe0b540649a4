from fake_server.tests.client import get_error, sign_in


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.call("getHealth").status_code == 204


def test_login_ignores_the_case_of_the_email(application):
    client = sign_in(application, " Bangsar@Example.test ")

    assert client.call("getProfile").json()["displayName"] == "Farid Hakim"


def test_wrong_password_returns_401(anonymous_client):
    response = anonymous_client.call("login", {"email": "admin@example.test", "password": "wrong"})

    assert get_error(response) == (401, "invalid_credentials")


def test_request_without_a_token_returns_401(anonymous_client):
    assert get_error(anonymous_client.call("listOutlets")) == (401, "not_authenticated")


def test_logout_revokes_the_token(worker_client):
    worker_client.call("logout")

    assert get_error(worker_client.call("getProfile")) == (401, "not_authenticated")


def test_worker_lists_every_outlet_name(worker_client):
    names = worker_client.list_values("listOutlets", "name")

    assert names == [("Bangsar",), ("Cheras",), ("Puchong",)]


def test_settings_start_at_their_defaults(worker_client):
    assert worker_client.call("getSettings").json() == {
        "pointsPerRinggit": 1,
        "defaultLowThreshold": 5,
        "timezone": "Asia/Kuala_Lumpur",
    }
