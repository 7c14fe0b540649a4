from uuid import uuid4

import pytest

from customers.tests.api_calls import build_headers, create_visit, log_visit, redeem_points
from customers.tests.factories import VisitFactory


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("post", "/customers/search", 3),
        ("get", "/customers/directory", 4),
        ("get", "/customers/{customer}", 3),
        ("get", "/customers/{customer}/visits", 4),
        ("get", "/customers/{customer}/points", 4),
        ("get", "/visits", 4),
        ("get", "/birthdays?month=3", 4),
        ("post", "/customers", 15),
        ("patch", "/customers/{customer}", 11),
        ("delete", "/customers/{customer}", 15),
        ("post", "/customers/{customer}/visits", 15),
        ("post", "/customers/{customer}/points", 13),
        ("post", "/visits/{visit}/void", 15),
        ("post", "/points-entries/{entry}/reversal", 14),
    ],
)
def test_query_count_is_pinned(
    admin_api, outlet, customer, django_assert_num_queries, method, path, expected
):
    VisitFactory.create_batch(2)
    log_visit(admin_api, customer, 4590)
    url = path.format(
        customer=customer.id,
        visit=create_visit(admin_api, customer, 4590),
        entry=redeem_points(admin_api, customer, 5).json()["entry"]["id"],
    )
    # Valid for every write, since each ignores the fields of the others.
    body = {
        "outletId": outlet.id,
        "phone": "019-8765432",
        "birthday": {"day": 14, "month": 3},
        "spendSen": 1000,
        "type": "redeem",
        "points": 5,
    }

    with django_assert_num_queries(expected):
        response = getattr(admin_api, method)(
            url, None if method == "get" else body, headers=build_headers(uuid4())
        )

    assert response.status_code < 300
