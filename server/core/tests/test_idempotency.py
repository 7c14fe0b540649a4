from uuid import uuid4

import pytest

from accounts.tests.factories import AdminFactory, create_api_client
from core.idempotency import erase_request_hashes
from core.models import IdempotencyKey
from outlets.models import Outlet


@pytest.fixture
def key():
    return str(uuid4())


def post_outlet(api, name, key):
    return api.post("/outlets", {"name": name}, headers={"Idempotency-Key": key})


def test_repeat_returns_the_first_status_and_record(admin_api, key):
    first = post_outlet(admin_api, "Ampang", key)

    repeat = post_outlet(admin_api, "Ampang", key)

    assert (repeat.status_code, repeat.json()) == (201, first.json())
    assert Outlet.objects.count() == 1


def test_repeat_serialises_the_record_afresh(admin_api, key):
    post_outlet(admin_api, "Ampang", key)
    Outlet.objects.update(name="Ampang Point")

    assert post_outlet(admin_api, "Ampang", key).json()["name"] == "Ampang Point"


def test_repeat_by_another_author_applies_once(admin_api, key):
    first = post_outlet(admin_api, "Ampang", key)

    repeat = post_outlet(create_api_client(AdminFactory()), "Ampang", key)

    assert repeat.json() == first.json()


def test_repeat_passes_the_permission_check(admin_api, worker_api, key):
    post_outlet(admin_api, "Ampang", key)

    assert post_outlet(worker_api, "Ampang", key).status_code == 403


def test_key_with_a_different_body_returns_422(admin_api, key):
    post_outlet(admin_api, "Ampang", key)

    response = post_outlet(admin_api, "Klang", key)

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


def test_rejected_write_stores_no_key(admin_api, outlet, key):
    response = post_outlet(admin_api, outlet.name, key)

    assert (response.status_code, IdempotencyKey.objects.count()) == (409, 0)


def test_key_with_an_erased_hash_still_blocks_a_repeat(admin_api, key):
    outlet_id = post_outlet(admin_api, "Ampang", key).json()["id"]
    erase_request_hashes(record_id=outlet_id)

    repeat = post_outlet(admin_api, "Ampang", key)

    assert (repeat.json()["id"], IdempotencyKey.objects.get().request_hash) == (outlet_id, "")


def test_key_that_is_not_a_uuid_returns_400(admin_api):
    response = post_outlet(admin_api, "Ampang", "1234")

    assert (response.status_code, list(response.json()["details"])) == (400, ["Idempotency-Key"])
