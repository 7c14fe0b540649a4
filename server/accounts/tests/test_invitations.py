import pytest

from accounts.models import PasswordCode, Staff
from accounts.tests.api_calls import NEW_PASSWORD, get_error_codes, post_login, post_password_form
from accounts.tests.factories import WorkerFactory
from accounts.tests.mail import find_free_port


@pytest.fixture
def invite_worker(admin_api, outlet):
    defaults = {
        "email": "aina@example.test",
        "displayName": "Aina",
        "role": "worker",
        "outletId": outlet.id,
    }
    return lambda **overrides: admin_api.post("/staff", {**defaults, **overrides})


def test_invitation_creates_an_invited_member_with_a_normalised_email(invite_worker):
    response = invite_worker(email=" Aina@Example.TEST ")

    assert response.status_code == 201
    assert (response.json()["email"], response.json()["status"]) == ("aina@example.test", "invited")


def test_invitation_emails_the_returned_link(invite_worker, mailbox):
    invitation = invite_worker().json()

    assert invitation["emailSent"] is True
    assert mailbox.messages[0]["To"] == "aina@example.test"
    assert mailbox.get_last_link() == invitation["inviteUrl"]


def test_email_keeps_the_name_as_typed(invite_worker, mailbox):
    invite_worker(displayName="Nur'ain 陈 & Co")

    assert "Hello Nur'ain 陈 & Co," in mailbox.messages[0].get_content()


def test_invited_worker_logs_in_after_following_the_emailed_link(invite_worker, mailbox):
    invite_worker()

    post_password_form(mailbox.get_last_link())

    assert post_login("aina@example.test", NEW_PASSWORD).status_code == 200


def test_code_is_stored_hashed(invite_worker):
    code = invite_worker().json()["inviteUrl"].split("code=")[1]

    assert code not in str(PasswordCode.objects.values().get())


def test_link_works_when_smtp_hangs(invite_worker, mailbox, settings):
    settings.EMAIL_TIMEOUT = 0.2
    mailbox.resume_event.clear()

    invitation = invite_worker().json()

    assert invitation["emailSent"] is False
    assert post_password_form(invitation["inviteUrl"]).status_code == 200


def test_smtp_rejection_is_reported_and_logged_without_the_address(invite_worker, mailbox, caplog):
    mailbox.reply = "550 No mailbox aina@example.test"

    assert invite_worker().json()["emailSent"] is False
    assert "SMTPDataError" in caplog.text
    assert "aina" not in caplog.text


def test_unreachable_smtp_server_is_reported(invite_worker, mailbox, settings):
    settings.EMAIL_PORT = find_free_port()

    assert invite_worker().json()["emailSent"] is False


def test_existing_email_in_another_case_returns_409(invite_worker):
    invite_worker()

    response = invite_worker(email="AINA@example.test")

    assert (response.status_code, response.json()["code"]) == (409, "email_exists")


@pytest.mark.parametrize("email", ["aina", "a@example.test\nBcc: b@example.test", "a\x00@b.test"])
def test_malformed_email_returns_400(invite_worker, email):
    assert "email" in invite_worker(email=email).json()["details"]


def test_worker_without_an_outlet_is_not_created(invite_worker):
    response = invite_worker(outletId=None)

    assert get_error_codes(response, "outletId") == ["required"]
    assert not Staff.objects.filter(email="aina@example.test").exists()


def test_admin_needs_no_outlet(invite_worker):
    assert invite_worker(role="admin", outletId=None).status_code == 201


def test_resending_replaces_the_link(invite_worker, admin_api, client):
    first = invite_worker().json()

    second = admin_api.post(f"/staff/{first['id']}/invitation").json()

    assert client.get(first["inviteUrl"]).status_code == 410
    assert client.get(second["inviteUrl"]).status_code == 200


def test_resending_to_a_disabled_member_returns_409(admin_api):
    response = admin_api.post(f"/staff/{WorkerFactory(is_active=False).id}/invitation")

    assert (response.status_code, response.json()["code"]) == (409, "account_not_set_up")


def test_correcting_the_email_revokes_the_link(invite_worker, admin_api, client):
    invitation = invite_worker().json()

    admin_api.patch(f"/staff/{invitation['id']}", {"email": "ainaa@example.test"})

    assert client.get(invitation["inviteUrl"]).status_code == 410


def test_enabling_does_not_restore_a_revoked_link(invite_worker, admin_api, client):
    invitation = invite_worker().json()
    admin_api.patch(f"/staff/{invitation['id']}", {"active": False})

    admin_api.patch(f"/staff/{invitation['id']}", {"active": True})

    assert client.get(invitation["inviteUrl"]).status_code == 410


def test_invitation_query_count(invite_worker, django_assert_num_queries):
    with django_assert_num_queries(11):
        invite_worker()


def test_resending_query_count(invite_worker, admin_api, django_assert_num_queries):
    staff_id = invite_worker().json()["id"]

    with django_assert_num_queries(7):
        assert admin_api.post(f"/staff/{staff_id}/invitation").status_code == 201
