import factory

from outlets.models import Outlet


class OutletFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Outlet

    name = factory.Sequence(lambda index: f"Outlet {index}")
