"""Generated and extreme inputs give no 5xx, and no response that departs from the OpenAPI file."""

from itertools import product

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from accounts.services import create_token
from tests.access_table import ACCESS_TABLE, get_row_name
from tests.api_schema import OPERATION_IDS, SCHEMA

# Values that PostgreSQL, the JSON renderer or datetime cannot hold. Generation seldom gives them.
EXTREME_VALUES = ["\0", "\ud800", 10**30, "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"]


def list_json_fields(operation_id):
    request_body = SCHEMA.find_operation_by_id(operation_id).definition.raw.get("requestBody", {})
    content = request_body.get("content", {}).get("application/json")
    if content is None:
        return []
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(SCHEMA.raw_schema["components"]["schemas"][schema_name]["properties"])


def merge_fields(data, valid, generated):
    """Return `valid` with some of the `generated` fields, so that a request passes most checks."""
    if not (isinstance(valid, dict) and isinstance(generated, dict)):
        return generated
    return valid | {name: value for name, value in generated.items() if data.draw(st.booleans())}


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_generated_request_gets_a_documented_response(
    operation_id, record_ids, admin, send_and_roll_back
):
    token = create_token(staff=admin)
    values = record_ids | {"email": admin.email}
    valid_cases = [
        row.build_case(values) for row in ACCESS_TABLE if row.operation_id == operation_id
    ]
    operation = valid_cases[0].operation
    generated_cases = st.one_of(operation.as_strategy(mode) for mode in GenerationMode)

    @settings(suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much])
    @given(case=generated_cases, valid=st.sampled_from(valid_cases), data=st.data())
    def check_response(case, valid, data):
        case.path_parameters = merge_fields(data, valid.path_parameters, case.path_parameters)
        case.query = merge_fields(data, valid.query, case.query)
        case.body = merge_fields(data, valid.body, case.body)

        send_and_roll_back(case, token)

    check_response()


@pytest.mark.parametrize(
    "row", [row for row in ACCESS_TABLE if list_json_fields(row.operation_id)], ids=get_row_name
)
def test_extreme_field_value_gets_no_server_error(row, record_ids, admin, send_and_roll_back):
    token = create_token(staff=admin)

    for field, value in product(list_json_fields(row.operation_id), EXTREME_VALUES):
        case = row.build_case(record_ids | {"email": admin.email})
        case.body = case.body | {field: value}

        assert send_and_roll_back(case, token).status_code < 500
