def test_worker_response_names_the_role_and_outlet(worker_api, outlet):
    assert worker_api.get("/outlets")["Staff-Access"] == f"worker;{outlet.id}"


def test_admin_response_has_an_empty_outlet(admin_api):
    assert admin_api.get("/outlets")["Staff-Access"] == "admin;"


def test_error_response_has_the_header(worker_api, outlet):
    response = worker_api.get("/staff")

    assert (response.status_code, response["Staff-Access"]) == (403, f"worker;{outlet.id}")


def test_anonymous_response_has_no_header(anonymous_api):
    assert "Staff-Access" not in anonymous_api.get("/outlets")


def test_outlet_change_reaches_the_next_request(admin_api, worker, worker_api, other_outlet):
    admin_api.patch(f"/staff/{worker.id}", {"outletId": other_outlet.id})

    assert worker_api.get("/outlets")["Staff-Access"] == f"worker;{other_outlet.id}"


def test_header_is_exposed_to_an_allowed_origin(worker_api, settings):
    settings.CORS_ALLOWED_ORIGINS = ["http://preview.test"]

    response = worker_api.get("/outlets", HTTP_ORIGIN="http://preview.test")

    assert "staff-access" in response["Access-Control-Expose-Headers"]
