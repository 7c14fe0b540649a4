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
