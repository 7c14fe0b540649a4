from collections.abc import Collection

from flask import Flask, Response, request

from core.errors import ApiError, ErrorCode
from fake_server import accounts, customers, faults, loyalty, photos, reports, stock
from fake_server.store import Record, Store

PUBLIC_ENDPOINTS = {"accounts.create_session", "accounts.get_health", "faults.set_faults"}


def create_application(store: Store, *, allowed_origins: Collection[str] = ()) -> Flask:
    application = Flask(__name__, static_folder=None)
    application.config["STORE"] = store
    for module in (accounts, customers, faults, loyalty, photos, reports, stock):
        application.register_blueprint(module.routes)
    application.before_request(_check_request)
    application.register_error_handler(ApiError, _render_error)

    @application.after_request
    def add_cors_headers(response: Response) -> Response:
        if request.origin in allowed_origins:
            response.access_control_allow_origin = request.origin
            response.headers["Access-Control-Allow-Methods"] = "*"
            response.headers["Access-Control-Allow-Headers"] = "*, authorization"
            response.headers["Access-Control-Expose-Headers"] = "date"
        return response

    return application


def _check_request() -> tuple[str, int] | None:
    # A browser reports a refused preflight as a network error, which would hide the real status.
    if request.method == "OPTIONS":
        return "", 204
    faults.apply_faults()
    if request.endpoint is None:
        # Not 501: the app would keep the write queued, and retry it forever.
        raise ApiError(
            ErrorCode.METHOD_NOT_ALLOWED,
            f"The fake server does not implement {request.method} {request.path}. "
            "Use `npm run dev` for the real server.",
            status_code=405,
        )
    if request.endpoint not in PUBLIC_ENDPOINTS:
        accounts.get_staff()
    return None


def _render_error(error: ApiError) -> tuple[Record, int]:
    body = {"code": error.code.value, "message": error.message, "details": error.details}
    return body, error.status_code
