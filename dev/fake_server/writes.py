"""What the writes share: idempotency keys, and the common fields of a history row."""

from collections.abc import Callable
from copy import deepcopy
from datetime import datetime

from flask import request

from core.business_time import to_local_date
from core.errors import ApiError, ErrorCode
from fake_server.store import Record, create_id, format_now, get_store

WriteResponse = tuple[Record, int]


def apply_once(write: Callable[[], WriteResponse]) -> WriteResponse:
    """Run `write`, or repeat the response of the request that first used this key."""
    store = get_store()
    key = request.headers.get("Idempotency-Key") or create_id()
    fingerprint = (request.path, request.get_json(silent=True))
    with store.write_lock:
        if key not in store.applied_writes:
            body, status_code = write()
            store.applied_writes[key] = (fingerprint, deepcopy(body), status_code)
    first_fingerprint, body, status_code = store.applied_writes[key]
    if fingerprint != first_fingerprint:
        message = f"Idempotency-Key {key} was used for a different request."
        raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message, status_code=422)
    return body, status_code


def build_history_fields(staff: Record, outlet_id: str, occurred_at: datetime) -> Record:
    return {
        "id": create_id(),
        "outletId": outlet_id,
        "staffId": staff["id"],
        "staffName": staff["displayName"],
        "occurredAt": occurred_at.isoformat(),
        "localDate": to_local_date(occurred_at).isoformat(),
        "createdAt": format_now(),
    }
