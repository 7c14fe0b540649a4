from django.core.management import call_command
from rest_framework.test import APIClient

from accounts.tests.api_calls import NEW_PASSWORD, post_login, post_password_form
from accounts.tests.factories import PASSWORD


def sign_in(email, password):
    token = post_login(email, password).json()["token"]
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def test_empty_database_reaches_an_invited_workers_first_stock_in(db, mailbox, monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", PASSWORD)
    call_command("create_admin", "--email", "owner@example.test", "--display-name", "Owner")
    owner_api = sign_in("owner@example.test", PASSWORD)
    outlet_id = owner_api.post("/outlets", {"name": "Bangsar"}).json()["id"]
    item = {"name": "Milo", "category": "drinks", "unit": "can", "openingQuantity": 0}
    item_id = owner_api.post("/items", {**item, "outletId": outlet_id}).json()["id"]
    profile = {"email": "aina@example.test", "displayName": "Aina", "role": "worker"}
    owner_api.post("/staff", {**profile, "outletId": outlet_id})
    post_password_form(mailbox.get_last_link())

    response = sign_in("aina@example.test", NEW_PASSWORD).post(
        f"/items/{item_id}/movements", {"type": "in", "reason": "delivery", "quantity": 24}
    )

    assert response.json()["item"]["quantity"] == 24
    assert response.json()["movement"]["staffName"] == "Aina"
