"""The outlets and their staff. The logins are in logins.json, which `npm run dev` prints."""

import json
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from django.contrib.auth.hashers import make_password

from accounts.models import Role, Staff
from outlets.models import Outlet

LOGINS_PATH = Path(__file__).with_name("logins.json")
TRAFFIC_BY_OUTLET = {"Bangsar": 1.2, "Cheras": 1.0, "Puchong": 0.8}


@dataclass(frozen=True)
class Branch:
    outlet: Outlet
    worker: Staff
    traffic: float


@dataclass(frozen=True)
class Chain:
    admin: Staff
    branches: list[Branch]


def create_chain(*, created_at: datetime) -> Chain:
    logins = json.loads(LOGINS_PATH.read_text())
    password_hash = make_password(logins["password"])
    outlets = {
        name: Outlet.objects.create(name=name, created_at=created_at) for name in TRAFFIC_BY_OUTLET
    }
    staff_by_outlet = {
        login["outlet"]: Staff.objects.create(
            email=login["email"],
            display_name=login["displayName"],
            role=Role.WORKER if login["outlet"] else Role.ADMIN,
            outlet=outlets.get(login["outlet"]),
            password=password_hash,
            created_at=created_at,
        )
        for login in logins["staff"]
    }
    return Chain(
        admin=staff_by_outlet[None],
        branches=[
            Branch(outlets[name], staff_by_outlet[name], traffic)
            for name, traffic in TRAFFIC_BY_OUTLET.items()
        ],
    )
