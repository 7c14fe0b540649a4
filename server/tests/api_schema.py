"""The committed OpenAPI file, and the check of a response against it."""

import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATION_IDS = [
    operation["operationId"]
    for operations in SCHEMA.raw_schema["paths"].values()
    for operation in operations.values()
]
RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def create_case(operation_id, *, path=None, query=None, body=None):
    """Return a Schemathesis request. A `body` that holds bytes is sent as a multipart form."""
    operation = SCHEMA.find_operation_by_id(operation_id)
    if body is None:
        return operation.Case(path_parameters=path, query=query)
    has_file = any(isinstance(value, bytes) for value in body.values())
    media_type = "multipart/form-data" if has_file else "application/json"
    return operation.Case(path_parameters=path, query=query, body=body, media_type=media_type)


def send_case(case, application, headers):
    """Send `case` to the WSGI `application` in process, and fail if the response breaks a check."""
    # The in-process client does not decompress.
    response = case.call(app=application, headers={"Accept-Encoding": "identity", **headers})
    case.validate_response(response, checks=RESPONSE_CHECKS)
    return response
