from unittest.mock import patch

import pytest
from django.db import OperationalError


def assert_error(response, status_code, code):
    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert set(response.json()) == {"code", "message", "details"}


def test_validation_error_has_details_by_json_field(admin_api):
    response = admin_api.patch("/settings", {"defaultLowThreshold": -1})

    assert_error(response, 400, "validation_error")
    assert response.json()["details"]["defaultLowThreshold"][0]["code"] == "min_value"


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff", b'{"name": NaN}', pytest.param(b"[" * 100_000, id="nested")],
)
def test_malformed_body_returns_400(admin_api, body):
    response = admin_api.post("/outlets", body, content_type="application/json")

    assert_error(response, 400, "validation_error")


def test_missing_token_returns_401_with_a_challenge(anonymous_api):
    response = anonymous_api.get("/outlets")

    assert_error(response, 401, "not_authenticated")
    assert response["WWW-Authenticate"] == "Bearer"


def test_unknown_path_returns_404(anonymous_api):
    assert_error(anonymous_api.get("/unknown"), 404, "not_found")


def test_unsupported_method_returns_405(admin_api):
    assert_error(admin_api.delete("/outlets"), 405, "method_not_allowed")


def test_body_above_1_mb_returns_413(admin_api):
    assert_error(admin_api.post("/outlets", {"name": "x" * 2**20}), 413, "payload_too_large")


def test_unexpected_exception_returns_500_without_its_text(admin_api):
    admin_api.raise_request_exception = False

    with patch("outlets.selectors.list_outlets", side_effect=RuntimeError("secret")):
        response = admin_api.get("/outlets")

    assert_error(response, 500, "server_error")
    assert b"secret" not in response.content


def test_unavailable_database_returns_503(admin_api):
    with patch("outlets.selectors.list_outlets", side_effect=OperationalError):
        assert_error(admin_api.get("/outlets"), 503, "service_unavailable")


def test_lone_surrogate_quoted_in_a_message_is_replaced(admin_api):
    response = admin_api.post("/staff", r'{"role": "a\ud800"}', content_type="application/json")

    assert response.json()["details"]["role"][0]["message"] == '"a?" is not a valid choice.'
