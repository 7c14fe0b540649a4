import pytest

from stock.tests.factories import ItemFactory


@pytest.fixture
def item(outlet):
    return ItemFactory(outlet=outlet, product__name="Milo", quantity=10)
