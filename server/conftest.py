import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import AdminFactory, WorkerFactory, create_api_client
from outlets.tests.factories import OutletFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=30)
# For a longer run with new inputs: pytest --hypothesis-profile thorough
hypothesis_settings.register_profile("thorough", derandomize=False, deadline=None, max_examples=200)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def outlet(db):
    return OutletFactory(name="Bangsar")


@pytest.fixture
def other_outlet(db):
    return OutletFactory(name="Cheras")


@pytest.fixture
def admin(db):
    return AdminFactory()


@pytest.fixture
def worker(outlet):
    return WorkerFactory(outlet=outlet)


@pytest.fixture
def other_worker(other_outlet):
    return WorkerFactory(outlet=other_outlet)


@pytest.fixture
def anonymous_api(db):
    return APIClient()


@pytest.fixture
def admin_api(admin):
    return create_api_client(admin)


@pytest.fixture
def worker_api(worker):
    return create_api_client(worker)


@pytest.fixture
def other_worker_api(other_worker):
    return create_api_client(other_worker)
