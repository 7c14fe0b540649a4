import pytest

from customers.tests.factories import CustomerFactory


@pytest.fixture
def customer(outlet, worker):
    return CustomerFactory(
        phone="+60123456789", name="Siti Aminah", first_outlet=outlet, created_by=worker
    )
