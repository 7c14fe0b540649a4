import factory
from django.utils import timezone

from accounts.tests.factories import WorkerFactory
from customers.models import Customer, Visit
from outlets.tests.factories import OutletFactory


class CustomerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Customer

    phone = factory.Sequence(lambda index: f"+60172{index:06d}")
    name = None
    birth_day = 14
    birth_month = 3
    first_outlet = factory.SubFactory(OutletFactory)
    created_by = factory.SubFactory(WorkerFactory, outlet=factory.SelfAttribute("..first_outlet"))
    occurred_at = factory.LazyFunction(timezone.now)


class VisitFactory(factory.django.DjangoModelFactory):
    """A visit row alone: it writes no points entry and leaves the balance unchanged."""

    class Meta:
        model = Visit

    customer = factory.SubFactory(CustomerFactory)
    outlet = factory.SelfAttribute("customer.first_outlet")
    staff = factory.SelfAttribute("customer.created_by")
    spend_sen = 1000
    points_earned = factory.LazyAttribute(lambda visit: visit.spend_sen // 100)
    is_cross_outlet = factory.LazyAttribute(
        lambda visit: visit.outlet != visit.customer.first_outlet
    )
    occurred_at = factory.LazyFunction(timezone.now)
