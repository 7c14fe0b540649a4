import pytest

from stock.tests.factories import ItemFactory
from transfers.tests.helpers import post_transfer


@pytest.fixture
def item(outlet):
    return ItemFactory(outlet=outlet, product__name="Milo", quantity=10)


@pytest.fixture
def transfer(worker_api, outlet, other_outlet, item):
    """The JSON of a sent transfer of 6 of the item's 10 units."""
    return post_transfer(worker_api, outlet, other_outlet, [(item, 6)]).json()
