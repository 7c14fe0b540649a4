from datetime import timedelta

import pytest
from django.db import OperationalError, connection
from django.utils import timezone

from accounts.services import invite_staff
from accounts.tests.api_calls import NEW_PASSWORD, post_login, post_password_form
from accounts.tests.factories import WorkerFactory
from core.tests.concurrency import run_in_parallel


@pytest.fixture
def link(worker):
    return invite_staff(staff_id=worker.id).invite_url


def test_opening_the_link_does_not_consume_the_code(client, link):
    client.get(link)

    assert "Password saved" in post_password_form(link).text


def test_used_link_shows_the_expired_page(link):
    post_password_form(link)

    response = post_password_form(link, "another long password")

    assert response.status_code == 410
    assert "This link no longer works" in response.text


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(hours=71, minutes=59), 200), (timedelta(hours=72), 410)]
)
def test_invitation_lasts_72_hours(client, link, time_machine, age, expected_status):
    time_machine.move_to(timezone.now() + age)

    assert client.get(link).status_code == expected_status


@pytest.mark.parametrize("query", ["", "?code=", "?code=abc", "?code=%00%ff"])
def test_malformed_code_shows_the_expired_page(client, db, query):
    assert client.get(f"/set-password{query}").status_code == 410


def test_weak_password_shows_the_rule_and_keeps_the_link(client, link):
    response = post_password_form(link, "kopi")

    assert "It must contain at least 8 characters." in response.text
    assert client.get(link).status_code == 200


def test_different_confirmation_is_refused(link):
    response = post_password_form(link, confirmation="something else")

    assert response.status_code == 400
    assert "The two passwords are different." in response.text


def test_outer_spaces_are_part_of_the_password(worker, link):
    post_password_form(link, " teh tarik panas ")

    assert post_login(worker.email, " teh tarik panas ").status_code == 200


def test_setting_a_password_revokes_all_tokens(worker_api, link):
    post_password_form(link)

    assert worker_api.get("/auth/me").status_code == 401


def test_setting_a_password_ends_a_login_lockout(worker, link):
    for _ in range(10):
        post_login(worker.email, "wrong password")

    post_password_form(link)

    assert post_login(worker.email, NEW_PASSWORD).status_code == 200


def test_display_name_is_escaped(client, db):
    link = invite_staff(staff_id=WorkerFactory(display_name="<b>Aina</b>").id).invite_url

    assert "&lt;b&gt;Aina&lt;/b&gt;" in client.get(link).text


def test_page_keeps_its_url_from_referrers_and_caches(client, link):
    response = client.get(link)

    assert response["Referrer-Policy"] == "no-referrer"
    assert "no-store" in response["Cache-Control"]


def test_font_is_served_without_a_token(client):
    assert client.get("/fonts/inter-latin.woff2").content[:4] == b"wOF2"


def test_code_is_not_logged(client, link, caplog):
    client.get(link)
    post_password_form(link, "kopi")
    post_password_form(link)

    assert caplog.text.count("route=/set-password") == 3
    assert link.split("code=")[1] not in caplog.text


def test_database_outage_shows_a_retry_page(client, link):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = client.get(link)

    assert response.status_code == 503
    assert "Try again in a minute" in response.text


@pytest.mark.django_db(transaction=True)
def test_parallel_submissions_consume_the_code_once(link):
    responses = run_in_parallel([lambda: post_password_form(link)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]
