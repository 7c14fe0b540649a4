from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Staff
from accounts.services import create_token
from accounts.tests.factories import WorkerFactory, create_api_client
from tests.access_table import ACCESS_TABLE, Statuses, get_row_name
from tests.api_schema import OPERATION_IDS


@pytest.fixture
def credentials_by_caller(outlet, worker, other_worker, admin):
    """The e-mail address and token of each column of the table."""
    disabled = WorkerFactory(outlet=outlet)
    staff = {"disabled": disabled, "worker": worker, "other_worker": other_worker, "admin": admin}
    credentials = {name: (one.email, create_token(staff=one)) for name, one in staff.items()}
    # Disabling through the API revokes tokens. This token remains, and must still be refused.
    Staff.objects.filter(id=disabled.id).update(is_active=False)
    return {"anonymous": ("unknown@example.test", None), **credentials}


def test_every_operation_has_a_row():
    assert {row.operation_id for row in ACCESS_TABLE} == set(OPERATION_IDS)


@pytest.mark.parametrize("row", ACCESS_TABLE, ids=get_row_name)
def test_each_caller_gets_the_status_in_the_table(
    row, record_ids, credentials_by_caller, send_and_roll_back
):
    statuses = {
        caller: send_and_roll_back(row.build_case(record_ids | {"email": email}), token).status_code
        for caller, (email, token) in credentials_by_caller.items()
    }

    assert Statuses(**statuses) == row.expected


def test_worker_of_a_third_outlet_cannot_read_a_transfer(record_ids):
    api = create_api_client(WorkerFactory())

    response = api.get(f"/transfers/{record_ids['transferId']}")

    assert response.status_code == 403


@pytest.mark.parametrize(
    "path",
    [
        "/movements/{movementId}/reversal",
        "/visits/{visitId}/void",
        "/points-entries/{entryId}/reversal",
    ],
)
def test_worker_cannot_reverse_a_record_of_yesterday(path, record_ids, worker_api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=1))

    response = worker_api.post(path.format(**record_ids), {})

    assert response.status_code == 403
