import pytest

from reports.tests.reader import Reader
from reports.tests.recorder import Recorder


@pytest.fixture
def bangsar(admin, outlet):
    return Recorder(admin, outlet)


@pytest.fixture
def cheras(admin, other_outlet):
    return Recorder(admin, other_outlet)


@pytest.fixture
def reader(admin):
    return Reader(admin)
