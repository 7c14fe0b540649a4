from datetime import UTC, datetime
from uuid import UUID

import pytest
from rest_framework.exceptions import ValidationError

from core.pagination import PageQuerySerializer, paginate
from outlets.models import Outlet
from outlets.tests.factories import OutletFactory

NEWEST_FIRST = ["-created_at", "-id"]


@pytest.fixture(autouse=True)
def create_outlets_with_equal_times(db):
    for index, name in enumerate("ABCD"):
        OutletFactory(id=UUID(int=index), name=name, created_at=datetime(2027, 1, 1, tzinfo=UTC))


def get_page(limit, cursor=None, ordering=NEWEST_FIRST):
    return paginate(Outlet.objects.all(), ordering=ordering, limit=limit, cursor=cursor)


def list_names(page):
    return [outlet.name for outlet in page.results]


def test_pages_split_rows_with_equal_times_by_the_second_field():
    first = get_page(3)

    second = get_page(3, first.next)

    assert (list_names(first), list_names(second)) == (["D", "C", "B"], ["A"])


def test_full_last_page_has_no_cursor():
    assert get_page(4).next is None


def test_row_inserted_between_pages_repeats_no_row():
    first = get_page(2)
    OutletFactory(created_at=datetime(2027, 1, 2, tzinfo=UTC))

    assert list_names(get_page(2, first.next)) == ["B", "A"]


def test_malformed_cursor_is_refused():
    with pytest.raises(ValidationError, match="cursor"):
        get_page(2, "abc")


def test_cursor_of_another_ordering_is_refused():
    cursor = get_page(2).next

    with pytest.raises(ValidationError, match="cursor"):
        get_page(2, cursor, ordering=["id"])


def test_limit_defaults_to_50():
    assert PageQuerySerializer.parse({}) == {"limit": 50}


@pytest.mark.parametrize("limit", [0, 201])
def test_limit_out_of_range_is_refused(limit):
    with pytest.raises(ValidationError, match="limit"):
        PageQuerySerializer.parse({"limit": limit})
