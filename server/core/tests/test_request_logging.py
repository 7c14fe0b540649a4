import logging
import re

import pytest
from django.db import IntegrityError

from accounts.tests.factories import WorkerFactory
from core.request_logging import RedactingFormatter


@pytest.fixture(autouse=True)
def use_redacting_formatter(caplog):
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


def test_log_line_has_the_response_request_id_and_the_route(admin_api, outlet, caplog):
    response = admin_api.patch(f"/outlets/{outlet.id}", {"name": "Ipoh"})

    assert re.search(
        f"request_id={response['X-Request-Id']} method=PATCH "
        r"route=/outlets/<uuid:outlet_id> status=200 duration_ms=[\d.]+$",
        caplog.text,
    )


def test_unknown_url_is_not_logged(client, caplog):
    client.get("/customers/+60123456789?name=Aina")

    assert "route=- status=404" in caplog.text
    assert "60123456789" not in caplog.text


def test_database_error_is_logged_with_its_constraint_and_without_its_values(worker, caplog):
    with pytest.raises(IntegrityError, match=worker.email) as error:
        WorkerFactory(email=worker.email)

    logging.getLogger("django.request").error("Failed", exc_info=error.value)

    assert "sqlstate=23505 constraint=accounts_staff_email_key" in caplog.text
    assert worker.email not in caplog.text


def test_unhandled_error_is_logged_with_the_request_id_and_frames(worker_api, monkeypatch, caplog):
    phone = "+60123456789"

    def raise_value_error():
        raise ValueError(phone)

    monkeypatch.setattr("outlets.selectors.list_outlets", raise_value_error)
    worker_api.raise_request_exception = False

    response = worker_api.get("/outlets")

    assert f"request_id={response['X-Request-Id']} Internal Server Error" in caplog.text
    assert "in raise_value_error" in caplog.text
    assert phone not in caplog.text


def test_query_strings_and_client_addresses_are_redacted(caplog):
    logging.getLogger("gunicorn.error").error("From ip=%s GET %s", "192.0.2.1", "/page?code=abc")

    assert caplog.text.endswith("From ip=[redacted] GET /page?[redacted]\n")
