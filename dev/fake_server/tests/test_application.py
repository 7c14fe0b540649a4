"""What only the fake does."""

import pytest

from fake_server.application import create_application
from fake_server.store import create_store

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.fixture
def fake():
    return create_application(create_store(), allowed_origins=[PREVIEW_ORIGIN]).test_client()


@pytest.mark.parametrize(("method", "path"), [("GET", "/staff"), ("POST", "/outlets")])
def test_operation_beyond_the_fake_says_so(fake, method, path):
    response = fake.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (405, "method_not_allowed")
    assert f"The fake server does not implement {method} {path}." in response.json["message"]


def test_switch_fails_requests(fake):
    fake.put("/faults", json={"status": 503})

    response = fake.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_switch_delays_requests(fake, monkeypatch):
    delays = []
    monkeypatch.setattr("time.sleep", delays.append)
    fake.put("/faults", json={"delaySeconds": 20})

    response = fake.get("/health")

    assert (delays, response.status_code) == ([20], 204)


def test_empty_body_turns_the_switch_off(fake):
    fake.put("/faults", json={"status": 500})

    fake.put("/faults", json={})

    assert fake.get("/health").status_code == 204


@pytest.mark.parametrize("body", ['{"status": 200}', '{"delay": 5}', "503"])
def test_invalid_switch_setting_returns_400(fake, body):
    assert fake.put("/faults", data=body).status_code == 400


@pytest.mark.parametrize(
    ("origin", "expected"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://example.test", None)]
)
def test_preflight_allows_only_the_preview_even_while_failing(fake, origin, expected):
    fake.put("/faults", json={"status": 500})

    response = fake.options("/staff", headers={"Origin": origin})

    assert (response.status_code, response.access_control_allow_origin) == (204, expected)
