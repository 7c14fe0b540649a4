"""The fake's records. Each is kept as the JSON object that the API returns."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from threading import Lock
from typing import Any, cast
from uuid import uuid4

from django.utils import timezone
from flask import current_app

from core.errors import ApiError, ErrorCode

Record = dict[str, Any]

LOGINS = json.loads((Path(__file__).parents[1] / "demo_data" / "logins.json").read_text())
SETTINGS: Record = {
    "pointsPerRinggit": 1,
    "defaultLowThreshold": 5,
    "timezone": "Asia/Kuala_Lumpur",
}


@dataclass
class Store:
    outlets: list[Record] = field(default_factory=list)
    staff: list[Record] = field(default_factory=list)
    items: list[Record] = field(default_factory=list)
    movements: list[Record] = field(default_factory=list)
    customers: list[Record] = field(default_factory=list)
    visits: list[Record] = field(default_factory=list)
    entries: list[Record] = field(default_factory=list)
    photos: dict[str, bytes] = field(default_factory=dict)
    staff_by_token: dict[str, Record] = field(default_factory=dict)
    # Idempotency key -> (request fingerprint, response body, status code)
    applied_writes: dict[str, tuple[object, Record, int]] = field(default_factory=dict)
    write_lock: Lock = field(default_factory=Lock)


def create_store() -> Store:
    """Return a store with the test logins and their outlets."""
    store = Store()
    for login in LOGINS["staff"]:
        outlet_id = create_id() if login["outlet"] else None
        if outlet_id:
            store.outlets.append(
                {
                    "id": outlet_id,
                    "name": login["outlet"],
                    "active": True,
                    "createdAt": format_now(),
                }
            )
        store.staff.append(
            {
                "id": create_id(),
                "email": login["email"],
                "displayName": login["displayName"],
                "role": "worker" if outlet_id else "admin",
                "outletId": outlet_id,
                "active": True,
            }
        )
    return store


def get_store() -> Store:
    return cast(Store, current_app.config["STORE"])


def select_records(records: list[Record], **values: object) -> list[Record]:
    return [
        record for record in records if all(record[name] == value for name, value in values.items())
    ]


def get_record(records: list[Record], record_id: str) -> Record:
    matches = select_records(records, id=record_id)
    if not matches:
        raise ApiError(ErrorCode.NOT_FOUND, f"No record has id {record_id}.", status_code=404)
    return matches[0]


def pick_fields(record: Record, *names: str) -> Record:
    return {name: record[name] for name in names}


def sum_field(records: list[Record], name: str) -> int:
    return sum(record[name] for record in records)


def build_page(results: list[Record]) -> Record:
    return {"results": results, "next": None}


def create_id() -> str:
    return str(uuid4())


def format_now() -> str:
    return timezone.now().isoformat()
