import pytest
from django.utils import timezone

from demo_data.chain import create_chain
from fake_server.application import create_application
from fake_server.store import create_store
from fake_server.tests.client import Client, sign_in
from tests.wsgi import django_application

NOW = "2026-03-14T20:00:00+08:00"


@pytest.fixture(params=["fake", "real"])
def application(request, db, settings, tmp_path, time_machine):
    """Each server, holding only the test logins and their outlets."""
    time_machine.move_to(NOW)
    if request.param == "fake":
        return create_application(create_store())
    settings.MEDIA_ROOT = tmp_path
    create_chain(created_at=timezone.now())
    return django_application


@pytest.fixture
def anonymous_client(application):
    return Client(application)


@pytest.fixture
def worker_client(application):
    return sign_in(application, "bangsar@example.test")


@pytest.fixture
def other_worker_client(application):
    return sign_in(application, "cheras@example.test")


@pytest.fixture
def admin_client(application):
    return sign_in(application, "admin@example.test")


@pytest.fixture
def item_id(worker_client):
    """Milo at the worker's outlet, with a quantity of 10."""
    return worker_client.create_item().json()["id"]


@pytest.fixture
def customer_id(worker_client):
    """A customer born on 14 March, registered at the worker's outlet."""
    return worker_client.register_customer().json()["id"]
