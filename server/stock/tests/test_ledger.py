"""An item's quantity is its latest count plus the movements that occurred after that count."""

from datetime import timedelta

import pytest
from django.db import DatabaseError, IntegrityError
from django.db.models import Sum
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from stock.models import Item, StockCount, StockMovement
from stock.selectors import find_ledger_mismatches
from stock.services.movements import record_count, record_movement
from stock.tests.factories import ItemFactory
from stock.tests.helpers import get_quantity, get_refusal, post_count, post_movement, post_reversal

START_TIME = timezone.now() - timedelta(days=2)


def get_time(hour):
    return START_TIME + timedelta(hours=hour)


def sum_deltas(item, **filters):
    return item.movements.filter(**filters).aggregate(total=Sum("quantity_delta"))["total"]


def test_late_stock_out_that_a_count_included_nets_the_correction_to_zero(worker_api, item):
    post_count(worker_api, item, 8, occurredAt=get_time(15))

    post_movement(worker_api, item, "out", 2, occurredAt=get_time(14))

    assert get_quantity(item) == 8
    assert (sum_deltas(item, type="out"), sum_deltas(item, type="correction")) == (-2, 0)


def test_late_stock_out_skips_the_stock_check_and_follows_its_offset(worker_api, item):
    post_count(worker_api, item, 2, occurredAt=get_time(15))

    post_movement(worker_api, item, "out", 8, occurredAt=get_time(14))

    rows = worker_api.get(f"/items/{item.id}/movements?limit=2").json()["results"]
    assert [(row["quantityDelta"], row["resultingQty"], row["lateOffset"]) for row in rows] == [
        (-8, 2, False),
        (8, 10, True),
    ]


def test_movement_at_the_time_of_a_matching_count_is_offset(worker_api, item):
    post_count(worker_api, item, 10, occurredAt=get_time(15))

    post_movement(worker_api, item, "in", 5, occurredAt=get_time(15))

    assert get_quantity(item) == 10


def test_late_count_keeps_the_sales_after_it(worker_api, item):
    post_movement(worker_api, item, "out", 3, occurredAt=get_time(15))

    post_count(worker_api, item, 8, occurredAt=get_time(14))

    assert get_quantity(item) == 5


def test_late_count_below_the_sales_after_it_returns_409(worker_api, item):
    post_movement(worker_api, item, "out", 3, occurredAt=get_time(15))

    response = post_count(worker_api, item, 2, occurredAt=get_time(14))

    assert get_refusal(response) == (409, "count_conflict")
    assert item.counts.count() == 0


def test_reversal_of_a_counted_movement_keeps_the_quantity(admin_api, item):
    original = post_movement(admin_api, item, "out", 3, occurredAt=get_time(14)).json()["movement"]
    post_count(admin_api, item, 10, occurredAt=get_time(15))

    response = post_reversal(admin_api, original["id"])

    assert (response.status_code, get_quantity(item)) == (201, 10)


# Counts stay far above the sum of all stock-outs, so that no arrival order is refused.
EVENTS = st.one_of(
    st.tuples(st.sampled_from(["in", "out"]), st.integers(1, 9)),
    st.tuples(st.just("count"), st.integers(100, 110)),
)
ARRIVAL_ORDERS = st.lists(EVENTS, min_size=3, max_size=8).flatmap(
    lambda events: st.permutations(list(enumerate(events)))
)


def replay_in_time_order(quantity, arrivals):
    """Return the expected quantity after each hour's event."""
    quantities = []
    for _hour, (kind, value) in sorted(arrivals):
        quantity = {"in": quantity + value, "out": quantity - value, "count": value}[kind]
        quantities.append(quantity)
    return quantities


# Each example creates its own item, so the shared fixtures carry no state between examples.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(arrivals=ARRIVAL_ORDERS)
def test_any_arrival_order_gives_the_ledger_of_time_order(worker, arrivals):
    item = ItemFactory(outlet=worker.outlet, quantity=100)

    for hour, (kind, value) in arrivals:
        write = {"staff": worker, "item_id": item.id, "occurred_at": get_time(hour)}
        if kind == "count":
            record_count(counted_quantity=value, **write)
        else:
            record_movement(movement_type=kind, reason="other", quantity=value, **write)

    expected = replay_in_time_order(100, arrivals)
    hours = range(len(arrivals))
    assert [sum_deltas(item, occurred_at__lte=get_time(hour)) for hour in hours] == expected
    assert get_quantity(item) == expected[-1]


def test_find_ledger_mismatches_returns_only_items_that_differ(item):
    without_movements = ItemFactory()
    Item.objects.filter(id=without_movements.id).update(quantity=3)

    mismatches = find_ledger_mismatches().values_list("id", "quantity", "ledger_quantity")

    assert list(mismatches) == [(without_movements.id, 3, 0)]


@pytest.mark.parametrize("model", [StockMovement, StockCount])
def test_database_refuses_an_update_of_a_ledger_row(worker_api, item, model):
    post_count(worker_api, item, 10)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        model.objects.update(occurred_at=START_TIME)


@pytest.mark.parametrize("model", [StockMovement, StockCount])
def test_database_refuses_a_delete_of_a_ledger_row(worker_api, item, model):
    post_count(worker_api, item, 10)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        model.objects.all().delete()


def test_database_refuses_a_negative_quantity(item):
    with pytest.raises(IntegrityError, match="quantity_check"):
        Item.objects.update(quantity=-1)


def test_database_refuses_a_movement_of_zero(item):
    movement = item.movements.get()
    movement.id, movement.sequence, movement.quantity_delta = None, 2, 0

    with pytest.raises(IntegrityError, match="movement_delta_nonzero"):
        StockMovement.objects.bulk_create([movement])
