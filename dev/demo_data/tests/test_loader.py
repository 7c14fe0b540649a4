from datetime import date, datetime

import pytest
from django.db import transaction
from django.db.models import Count, F, Max, Sum

from core.business_time import BUSINESS_TIME_ZONE
from customers.models import Customer, PointsEntry, Visit
from customers.phones import normalize_phone
from demo_data.loader import load_demo_data
from stock.models import Item, StockMovement

# The hardest case for "activity today": the shops have not opened yet.
NOW = datetime(2026, 3, 14, 0, 5, tzinfo=BUSINESS_TIME_ZONE)


@pytest.fixture(scope="module", autouse=True)
def demo_data(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        load_demo_data(now=NOW)
        yield
        transaction.set_rollback(True)


pytestmark = pytest.mark.django_db


def test_every_item_matches_its_movements():
    items = Item.objects.annotate(total=Sum("movements__quantity_delta"), rows=Count("movements"))

    assert items.filter(quantity=F("total"), last_sequence=F("rows")).count() == 180


def test_every_customer_matches_their_points_entries():
    customers = Customer.objects.annotate(
        total=Sum("points_entries__points"), rows=Count("points_entries")
    )

    assert customers.filter(points_balance=F("total"), last_sequence=F("rows")).count() == 423


@pytest.mark.parametrize("model", [StockMovement, Customer, Visit, PointsEntry])
def test_nothing_occurs_in_the_future(model):
    assert model.objects.aggregate(latest=Max("occurred_at"))["latest"] <= NOW


def test_every_outlet_has_visits_today():
    visits = Visit.objects.filter(local_date=date(2026, 3, 14))

    assert set(visits.values_list("outlet__name", flat=True)) == {"Bangsar", "Cheras", "Puchong"}


def test_every_outlet_has_low_stock():
    items = Item.objects.filter(quantity__lte=F("low_threshold"))

    assert set(items.values_list("outlet__name", flat=True)) == {"Bangsar", "Cheras", "Puchong"}


def test_a_low_item_sells_down_gradually():
    movements = StockMovement.objects.filter(
        item__product__name="Tiger Beer 320ml", outlet__name="Bangsar"
    )

    assert -24 <= movements.latest("sequence").quantity_delta < 0


def test_a_featured_customer_has_a_birthday_today():
    customer = Customer.objects.get(name="Aisyah Rahman")

    assert (customer.birth_day, customer.birth_month) == (14, 3)


def test_every_phone_number_is_valid():
    phones = list(Customer.objects.values_list("phone", flat=True))

    assert [normalize_phone(phone) for phone in phones] == phones
