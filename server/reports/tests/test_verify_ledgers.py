from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from customers.models import Customer
from customers.tests.api_calls import log_visit
from customers.tests.factories import CustomerFactory
from stock.models import Item
from stock.tests.factories import ItemFactory

pytestmark = pytest.mark.django_db


def run_failing_command():
    output = StringIO()
    with pytest.raises(CommandError) as raised:
        call_command("verify_ledgers", stdout=output)
    return output.getvalue().splitlines(), raised.value


def test_reconciled_ledgers_pass(admin_api):
    ItemFactory(quantity=7)
    log_visit(admin_api, CustomerFactory(), 4590)
    output = StringIO()

    call_command("verify_ledgers", stdout=output)

    assert output.getvalue() == "Every quantity and balance equals its ledger.\n"


def test_quantity_that_differs_from_its_movements_is_listed():
    item = ItemFactory(quantity=7)
    Item.objects.update(quantity=9)

    lines, _ = run_failing_command()

    assert lines == [f"Item {item.id}: quantity 9, sum of movements 7"]


def test_balance_that_differs_from_its_entries_is_listed(admin_api):
    customer = CustomerFactory()
    log_visit(admin_api, customer, 4590)
    Customer.objects.update(points_balance=40)

    lines, _ = run_failing_command()

    assert lines == [f"Customer {customer.id}: balance 40, sum of points entries 45"]


def test_mismatches_are_counted_and_give_exit_status_1():
    ItemFactory()
    Item.objects.update(quantity=1)
    CustomerFactory(points_balance=1)

    _, error = run_failing_command()

    assert (str(error), error.returncode) == ("Records that differ from their ledgers: 2", 1)
