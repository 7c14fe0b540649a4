"""The switch that delays or fails every request. `PUT /faults` with `{}` turns it off."""

import time

from flask import Blueprint, current_app, request

from core.errors import ApiError, ErrorCode
from fake_server.store import Record
from fake_server.validation import validate_body

CODE_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    403: ErrorCode.PERMISSION_DENIED,
    429: ErrorCode.THROTTLED,
    500: ErrorCode.SERVER_ERROR,
    503: ErrorCode.SERVICE_UNAVAILABLE,
}
FAULTS_SCHEMA = {
    "type": "object",
    "properties": {
        "delaySeconds": {"type": "number", "minimum": 0, "maximum": 600},
        "status": {"enum": list(CODE_BY_STATUS)},
    },
    "additionalProperties": False,
}

routes = Blueprint("faults", __name__)


@routes.put("/faults")
def set_faults() -> Record:
    faults = current_app.config["FAULTS"] = validate_body(FAULTS_SCHEMA)
    return faults


def apply_faults() -> None:
    if request.blueprint == routes.name:
        return
    faults = current_app.config.get("FAULTS", {})
    time.sleep(faults.get("delaySeconds", 0))
    if status_code := faults.get("status"):
        message = f"The fault switch is set to status {status_code}."
        raise ApiError(CODE_BY_STATUS[status_code], message, status_code=status_code)
