"""A valid request for each operation, and the status that each kind of caller must get.

`{name}` stands for an id of the `record_ids` fixture, or for the caller's `email`. The records
belong to the worker's outlet, and the transfer goes from there to the other worker's outlet.
"""

from dataclasses import dataclass, field
from string import Formatter
from typing import NamedTuple

from accounts.tests.factories import PASSWORD
from stock.tests.helpers import encode_image
from tests.api_schema import SCHEMA, create_case


class Statuses(NamedTuple):
    anonymous: int
    disabled: int
    worker: int
    other_worker: int
    admin: int


@dataclass(frozen=True)
class Row:
    operation_id: str
    expected: Statuses
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path: dict = field(default_factory=dict)
    variant: str = ""

    def build_case(self, values):
        template = SCHEMA.find_operation_by_id(self.operation_id).path
        path = {name: f"{{{name}}}" for _, name, _, _ in Formatter().parse(template) if name}
        parts = {"path": path | self.path, "query": self.query, "body": self.body}
        return create_case(self.operation_id, **fill_placeholders(parts, values))


def fill_placeholders(template, values):
    match template:
        case str():
            return template.format(**values)
        case list():
            return [fill_placeholders(element, values) for element in template]
        case dict():
            return {key: fill_placeholders(value, values) for key, value in template.items()}
    return template


def allow_anyone(status):
    return Statuses(status, status, status, status, status)


def allow_staff(status):
    return Statuses(401, 401, status, status, status)


def allow_outlet(status):
    return Statuses(401, 401, status, 403, status)


def allow_other_outlet(status):
    return Statuses(401, 401, 403, status, status)


def allow_admin(status):
    return Statuses(401, 401, 403, 403, status)


OUTLET = {"outletId": "{outletId}"}
ALL_OUTLETS = {"outletId": "all"}
MONTH = {"period": "month"}
NEW_PASSWORD = {"currentPassword": PASSWORD, "newPassword": "another long phrase"}
NEW_STAFF = OUTLET | {"email": "new@example.test", "displayName": "Farid", "role": "worker"}
NEW_ITEM = OUTLET | {"name": "Milo", "category": "drinks", "unit": "can", "openingQuantity": 3}
STOCK_OUT = {"type": "out", "reason": "sale", "quantity": 1}
COUNT = {"type": "correction", "reason": "count", "countedQuantity": 7}
NEW_TRANSFER = {
    "fromOutletId": "{outletId}",
    "toOutletId": "{otherOutletId}",
    "lines": [{"itemId": "{itemId}", "quantity": 1}],
}
RECEIPT = {"lines": [{"id": "{lineId}", "receivedQuantity": 5}]}
NEW_CUSTOMER = OUTLET | {"phone": "012-3456789", "birthday": {"day": 14, "month": 3}}
REDEMPTION = OUTLET | {"type": "redeem", "points": 1}
ADJUSTMENT = OUTLET | {"type": "adjust", "points": 1, "reason": "Goodwill"}
REASON = {"reason": "Wrong customer"}

ACCESS_TABLE = [
    Row("getHealth", allow_anyone(204)),
    # Accounts
    Row("login", Statuses(401, 403, 200, 200, 200), {"email": "{email}", "password": PASSWORD}),
    Row("requestPasswordReset", allow_anyone(204), {"email": "{email}"}),
    Row("logout", allow_staff(204)),
    Row("getProfile", allow_staff(200)),
    Row("changePassword", allow_staff(204), NEW_PASSWORD),
    Row("listStaff", allow_admin(200)),
    Row("inviteStaff", allow_admin(201), NEW_STAFF),
    Row("updateStaff", allow_admin(200), {"role": "admin"}),
    Row("resendInvitation", allow_admin(201)),
    # Outlets and settings
    Row("listOutlets", allow_staff(200)),
    Row("createOutlet", allow_admin(201), {"name": "Puchong"}),
    Row("updateOutlet", allow_admin(200), {"name": "Puchong"}),
    Row("getSettings", allow_staff(200)),
    Row("updateSettings", allow_admin(200), {"pointsPerRinggit": 2}),
    # Stock. Outlets share products and their photos.
    Row("listProducts", allow_staff(200)),
    Row("getPhoto", allow_staff(200)),
    Row("getThumbnail", allow_staff(200)),
    Row("listItems", allow_outlet(200), query=OUTLET),
    Row("listItems", allow_admin(200), query=ALL_OUTLETS, variant="all"),
    Row("createItem", allow_outlet(201), NEW_ITEM),
    Row("getItem", allow_outlet(200)),
    Row("updateItem", allow_admin(200), {"lowThreshold": 2}),
    Row("updateItem", allow_outlet(200), {"barcode": "9551000100074"}, variant="first barcode"),
    Row("uploadItemPhoto", allow_outlet(201), {"photo": encode_image()}),
    Row("listMovements", allow_outlet(200)),
    Row("createMovement", allow_outlet(201), STOCK_OUT),
    Row("createMovement", allow_outlet(201), COUNT, variant="count"),
    Row("reverseMovement", allow_outlet(201), {"note": "Typed twice"}),
    Row("getReorderList", allow_outlet(200), query=OUTLET),
    # Transfers
    Row("listTransfers", allow_outlet(200), query=OUTLET),
    Row("listTransfers", allow_admin(200), query=ALL_OUTLETS, variant="all"),
    Row("sendTransfer", allow_outlet(201), NEW_TRANSFER),
    Row("getTransfer", allow_staff(200)),
    Row("cancelTransfer", allow_outlet(200)),
    Row("receiveTransfer", allow_other_outlet(200), RECEIPT),
    # Customers. Outlets share them.
    Row("searchCustomers", allow_staff(200), {"query": "017"}),
    Row("getCustomerDirectory", allow_staff(200)),
    Row("listBirthdays", allow_staff(200), query={"month": 3}),
    Row("listBirthdays", allow_outlet(200), query=OUTLET, variant="by outlet"),
    Row("registerCustomer", allow_outlet(201), NEW_CUSTOMER),
    Row("getCustomer", allow_staff(200)),
    Row("updateCustomer", allow_staff(200), {"name": "Aisyah"}),
    Row("updateCustomer", allow_admin(200), {"phone": "012-3456789"}, variant="phone"),
    Row("deleteCustomer", allow_admin(204)),
    Row("listCustomerVisits", allow_staff(200)),
    Row("logVisit", allow_outlet(201), OUTLET | {"spendSen": 4590}),
    Row("voidVisit", allow_outlet(200), REASON),
    Row("listPointsEntries", allow_staff(200)),
    Row("createPointsEntry", allow_outlet(201), REDEMPTION),
    Row("createPointsEntry", allow_admin(201), ADJUSTMENT, variant="adjustment"),
    Row("reversePointsEntry", allow_outlet(201), REASON),
    Row(
        "reversePointsEntry",
        allow_admin(201),
        REASON,
        path={"entryId": "{adjustmentId}"},
        variant="adjustment",
    ),
    # Activity and reports
    Row("listDayVisits", allow_outlet(200), query=OUTLET),
    Row("listDayVisits", allow_admin(200), query=ALL_OUTLETS, variant="all"),
    Row("getActivity", allow_outlet(200), query=OUTLET),
    Row("getActivity", allow_admin(200), query=ALL_OUTLETS, variant="all"),
    Row("getReport", allow_outlet(200), query=OUTLET | MONTH | {"type": "stock"}),
    Row(
        "getReport", allow_admin(200), query=ALL_OUTLETS | MONTH | {"type": "visits"}, variant="all"
    ),
    Row("getReportInsights", allow_outlet(200), query=OUTLET | MONTH),
    Row("getReportInsights", allow_admin(200), query=ALL_OUTLETS | MONTH, variant="all"),
    # Import and export
    Row("importItems", allow_admin(200), OUTLET | {"file": b"Name,Category\nMilo,Drinks\n"}),
    Row("importCustomers", allow_admin(200), OUTLET | {"file": b"Phone\n012-3456789\n"}),
    Row("getItemTemplate", allow_admin(200)),
    Row("getCustomerTemplate", allow_admin(200)),
    Row("exportItems", allow_admin(200)),
    Row("exportCustomers", allow_admin(200)),
]


def get_row_name(row):
    return f"{row.operation_id} {row.variant}".strip()
