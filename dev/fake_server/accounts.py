"""Sessions, the access rules, and the reads that follow a sign-in."""

from flask import Blueprint, request

from core.errors import ApiError, ErrorCode
from fake_server.store import (
    LOGINS,
    SETTINGS,
    Record,
    build_page,
    create_id,
    get_record,
    get_store,
    select_records,
)
from fake_server.validation import parse_body

routes = Blueprint("accounts", __name__)


def get_staff() -> Record:
    staff = get_store().staff_by_token.get(_get_token())
    if staff is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The token is not valid.", status_code=401)
    return staff


def require_admin() -> None:
    if get_staff()["role"] != "admin":
        message = "This operation needs the admin role."
        raise ApiError(ErrorCode.PERMISSION_DENIED, message, status_code=403)


def authorize_outlet(outlet_id: str) -> Record:
    if outlet_id != get_staff()["outletId"]:
        require_admin()
    return get_record(get_store().outlets, outlet_id)


def authorize_outlet_query() -> list[Record]:
    """Return the outlets that the `outletId` argument selects."""
    outlet_id = request.args.get("outletId", get_staff()["outletId"] or "all")
    if outlet_id != "all":
        return [authorize_outlet(outlet_id)]
    require_admin()
    return get_store().outlets


def select_by_outlet_query(records: list[Record]) -> list[Record]:
    outlet_ids = {outlet["id"] for outlet in authorize_outlet_query()}
    return [record for record in records if record["outletId"] in outlet_ids]


@routes.post("/auth/login")
def create_session() -> Record:
    body = parse_body("LoginRequest")
    matches = select_records(get_store().staff, email=body["email"].strip().lower())
    if not matches or body["password"] != LOGINS["password"]:
        message = "The e-mail address or password is wrong."
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, message, status_code=401)
    token = create_id()
    get_store().staff_by_token[token] = matches[0]
    return {"token": token, "profile": matches[0]}


@routes.post("/auth/logout")
def delete_session() -> tuple[str, int]:
    del get_store().staff_by_token[_get_token()]
    return "", 204


@routes.get("/auth/me")
def get_profile() -> Record:
    return get_staff()


@routes.get("/health")
def get_health() -> tuple[str, int]:
    return "", 204


@routes.get("/outlets")
def list_outlets() -> Record:
    return build_page(get_store().outlets)


@routes.get("/settings")
def get_settings() -> Record:
    return SETTINGS


def _get_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")
