import pytest

from transfers.tests.helpers import post_cancellation, post_receipt, post_transfer


@pytest.mark.parametrize("path", ["/transfers", "/transfers/{id}"])
def test_read_query_count(admin_api, transfer, django_assert_num_queries, path):
    with django_assert_num_queries(4):
        assert admin_api.get(path.format(**transfer)).status_code == 200


def test_send_query_count(admin_api, outlet, other_outlet, item, django_assert_num_queries):
    with django_assert_num_queries(15):
        assert post_transfer(admin_api, outlet, other_outlet, [(item, 1)]).status_code == 201


def test_receive_query_count(admin_api, transfer, django_assert_num_queries):
    with django_assert_num_queries(23):
        assert post_receipt(admin_api, transfer, 6).status_code == 200


def test_cancel_query_count(admin_api, transfer, django_assert_num_queries):
    with django_assert_num_queries(15):
        assert post_cancellation(admin_api, transfer).status_code == 200
