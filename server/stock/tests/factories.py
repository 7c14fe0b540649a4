from datetime import UTC, datetime

import factory

from accounts.tests.factories import WorkerFactory
from outlets.tests.factories import OutletFactory
from stock.models import Category, Item, MovementReason, MovementType, Product, StockMovement

OPENING_TIME = datetime(2020, 1, 1, tzinfo=UTC)


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    name = factory.Sequence(lambda index: f"Product {index}")
    category = Category.DRINKS
    unit = "can"


class ItemFactory(factory.django.DjangoModelFactory):
    """A `quantity` above 0 comes with an opening movement at OPENING_TIME."""

    class Meta:
        model = Item
        skip_postgeneration_save = True

    outlet = factory.SubFactory(OutletFactory)
    product = factory.SubFactory(ProductFactory)
    quantity = 0
    low_threshold = 5
    last_sequence = factory.LazyAttribute(lambda item: 1 if item.quantity else 0)

    @factory.post_generation
    def create_opening_movement(self, create, extracted):
        if create and self.quantity:
            StockMovement.objects.create(
                item=self,
                outlet=self.outlet,
                sequence=1,
                type=MovementType.IN,
                reason=MovementReason.OTHER,
                quantity_delta=self.quantity,
                resulting_quantity=self.quantity,
                staff=WorkerFactory(outlet=self.outlet),
                occurred_at=OPENING_TIME,
            )
