from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from outlets.models import Outlet
from outlets.tests.factories import OutletFactory
from reports.selectors.aggregation import use_snapshot


def create_outlet_and_disconnect():
    OutletFactory()
    connection.close()


@pytest.mark.django_db(transaction=True)
def test_snapshot_hides_a_write_that_commits_between_its_queries():
    with use_snapshot(), ThreadPoolExecutor() as executor:
        first_count = Outlet.objects.count()
        executor.submit(create_outlet_and_disconnect).result()
        second_count = Outlet.objects.count()

    assert (first_count, second_count, Outlet.objects.count()) == (0, 0, 1)
