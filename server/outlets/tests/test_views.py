import pytest


def test_admin_creates_an_active_outlet(admin_api):
    response = admin_api.post("/outlets", {"name": "  Outlet   A "})

    assert response.status_code == 201
    assert response.json()["name"] == "Outlet A"
    assert response.json()["active"] is True


def test_worker_cannot_create_an_outlet(worker_api):
    response = worker_api.post("/outlets", {"name": "Outlet A"})

    assert response.status_code == 403
    assert response.json()["code"] == "permission_denied"


def test_duplicate_outlet_name_in_another_case_returns_409(admin_api, outlet):
    response = admin_api.post("/outlets", {"name": "BANGSAR"})

    assert response.status_code == 409
    assert response.json()["code"] == "outlet_exists"


def test_admin_deactivates_an_outlet(admin_api, outlet):
    response = admin_api.patch(f"/outlets/{outlet.id}", {"active": False})

    assert response.json()["active"] is False


def test_settings_start_at_their_defaults(worker_api):
    response = worker_api.get("/settings")

    assert response.json() == {
        "pointsPerRinggit": 1,
        "defaultLowThreshold": 5,
        "timezone": "Asia/Kuala_Lumpur",
    }


def test_rate_keeps_two_decimals(admin_api):
    response = admin_api.patch("/settings", {"pointsPerRinggit": 1.15})

    assert response.json()["pointsPerRinggit"] == 1.15


def test_admin_reactivates_an_outlet(admin_api, outlet):
    admin_api.patch(f"/outlets/{outlet.id}", {"active": False})

    response = admin_api.patch(f"/outlets/{outlet.id}", {"active": True})

    assert response.json()["active"] is True


def test_renaming_to_another_outlets_name_returns_409(admin_api, outlet, other_outlet):
    response = admin_api.patch(f"/outlets/{outlet.id}", {"name": "cheras"})

    assert response.json()["code"] == "outlet_exists"


def test_worker_lists_all_outlet_names(worker_api, other_outlet):
    rows = worker_api.get("/outlets").json()["results"]

    assert [row["name"] for row in rows] == ["Bangsar", "Cheras"]


def test_worker_cannot_change_settings(worker_api):
    assert worker_api.patch("/settings", {"pointsPerRinggit": 2}).status_code == 403


@pytest.mark.parametrize("rate", [0, 100.01, 1.005, "NaN"])
def test_invalid_rate_returns_400(admin_api, rate):
    assert admin_api.patch("/settings", {"pointsPerRinggit": rate}).status_code == 400


def test_default_threshold_can_be_zero(admin_api):
    response = admin_api.patch("/settings", {"defaultLowThreshold": 0})

    assert response.json()["defaultLowThreshold"] == 0


@pytest.mark.parametrize(("path", "expected_count"), [("/outlets", 3), ("/settings", 4)])
def test_read_query_count(worker_api, django_assert_num_queries, path, expected_count):
    with django_assert_num_queries(expected_count):
        worker_api.get(path)


@pytest.mark.parametrize(
    ("method", "path", "expected_count"),
    [("post", "/outlets", 8), ("patch", "/outlets/{id}", 11), ("patch", "/settings", 15)],
)
def test_write_query_count(
    admin_api, outlet, django_assert_num_queries, method, path, expected_count
):
    # Valid for every write, since each ignores the fields of the others.
    body = {"name": "Ampang", "pointsPerRinggit": 2, "defaultLowThreshold": 3}

    with django_assert_num_queries(expected_count):
        assert getattr(admin_api, method)(path.format(id=outlet.id), body).status_code < 300
