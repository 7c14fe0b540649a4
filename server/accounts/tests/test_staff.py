import uuid
from functools import partial

import pytest

from accounts.models import Role, Staff
from accounts.services import update_staff
from accounts.tests.api_calls import get_error_codes, post_login
from accounts.tests.factories import AdminFactory, WorkerFactory, create_api_client
from core.errors import ConflictError
from core.tests.concurrency import run_in_parallel
from outlets.services import update_outlet
from stock.tests.factories import ItemFactory


def test_list_distinguishes_invited_active_and_disabled(admin_api):
    WorkerFactory(display_name="chong", password=None)
    WorkerFactory(display_name="Bala", is_active=False)

    rows = admin_api.get("/staff").json()["results"]

    assert [(row["displayName"], row["status"]) for row in rows] == [
        ("Admin", "active"),
        ("Bala", "disabled"),
        ("chong", "invited"),
    ]


@pytest.mark.parametrize(
    ("method", "path"),
    [("get", ""), ("post", ""), ("patch", "/{id}"), ("post", "/{id}/invitation")],
)
def test_worker_cannot_manage_staff(worker, worker_api, method, path):
    response = getattr(worker_api, method)("/staff" + path.format(id=worker.id))

    assert response.status_code == 403


def test_promotion_applies_without_a_new_login(admin_api, worker, worker_api):
    admin_api.patch(f"/staff/{worker.id}", {"role": "admin"})

    assert worker_api.get("/staff").status_code == 200


def test_disabled_worker_gets_401_on_the_next_call(admin_api, worker, worker_api):
    admin_api.patch(f"/staff/{worker.id}", {"active": False})

    assert worker_api.get("/auth/me").status_code == 401


def test_history_keeps_the_name_of_a_disabled_worker(admin_api, outlet):
    worker = WorkerFactory(display_name="Aina", outlet=outlet)
    movements_url = f"/items/{ItemFactory(outlet=outlet).id}/movements"
    create_api_client(worker).post(
        movements_url, {"type": "in", "reason": "delivery", "quantity": 5}
    )

    admin_api.patch(f"/staff/{worker.id}", {"active": False})

    assert admin_api.get(movements_url).json()["results"][0]["staffName"] == "Aina"


def test_enabling_does_not_restore_revoked_tokens(admin_api, worker, worker_api):
    admin_api.patch(f"/staff/{worker.id}", {"active": False})

    admin_api.patch(f"/staff/{worker.id}", {"active": True})

    assert worker_api.get("/auth/me").status_code == 401


def test_enabled_worker_logs_in_with_the_same_password(admin_api):
    worker = WorkerFactory(is_active=False)

    admin_api.patch(f"/staff/{worker.id}", {"active": True})

    assert post_login(worker.email).status_code == 200


def test_changing_email_to_a_colleagues_returns_409(admin_api, admin, worker):
    response = admin_api.patch(f"/staff/{worker.id}", {"email": admin.email.upper()})

    assert (response.status_code, response.json()["code"]) == (409, "email_exists")


def test_demotion_without_an_outlet_returns_400(admin_api):
    response = admin_api.patch(f"/staff/{AdminFactory().id}", {"role": "worker"})

    assert get_error_codes(response, "outletId") == ["required"]


def test_moving_to_a_deactivated_outlet_returns_409(admin_api, worker, other_outlet):
    update_outlet(outlet_id=other_outlet.id, active=False)

    response = admin_api.patch(f"/staff/{worker.id}", {"outletId": other_outlet.id})

    assert (response.status_code, response.json()["code"]) == (409, "outlet_inactive")


def test_worker_of_a_deactivated_outlet_can_be_renamed(admin_api, worker, outlet):
    update_outlet(outlet_id=outlet.id, active=False)

    response = admin_api.patch(
        f"/staff/{worker.id}", {"displayName": "Aina", "outletId": outlet.id}
    )

    assert response.json()["displayName"] == "Aina"


def test_unknown_staff_id_returns_404(admin_api):
    assert admin_api.patch(f"/staff/{uuid.uuid4()}", {"active": False}).status_code == 404


def test_unknown_outlet_id_returns_404(admin_api, worker):
    assert admin_api.patch(f"/staff/{worker.id}", {"outletId": uuid.uuid4()}).status_code == 404


def test_last_admin_cannot_be_disabled(admin_api, admin):
    response = admin_api.patch(f"/staff/{admin.id}", {"active": False})

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


def test_last_admin_cannot_be_demoted(admin_api, admin, outlet):
    response = admin_api.patch(f"/staff/{admin.id}", {"role": "worker", "outletId": outlet.id})

    assert response.json()["code"] == "last_admin"


@pytest.mark.parametrize("attributes", [{"password": None}, {"is_active": False}])
def test_admin_who_cannot_log_in_does_not_count_as_another_admin(admin_api, admin, attributes):
    AdminFactory(**attributes)

    response = admin_api.patch(f"/staff/{admin.id}", {"active": False})

    assert response.json()["code"] == "last_admin"


@pytest.mark.django_db(transaction=True)
def test_disabling_all_admins_in_parallel_leaves_one():
    def disable_admin(admin):
        try:
            update_staff(staff_id=admin.id, is_active=False)
        except ConflictError as error:
            return error.code
        return "disabled"

    results = run_in_parallel(
        [partial(disable_admin, admin) for admin in AdminFactory.create_batch(6)]
    )

    assert sorted(results) == ["disabled"] * 5 + ["last_admin"]
    assert Staff.objects.filter(role=Role.ADMIN, is_active=True).count() == 1


def test_list_query_count(admin_api, django_assert_num_queries):
    WorkerFactory.create_batch(3)

    with django_assert_num_queries(3):
        admin_api.get("/staff")


def test_update_query_count(admin_api, worker, django_assert_num_queries):
    with django_assert_num_queries(11):
        admin_api.patch(f"/staff/{worker.id}", {"displayName": "Aina"})
