"""Gives every failure the one error shape, `{code, message, details}`."""

import json
import logging
import math
from typing import Any

from django.core.exceptions import (
    ObjectDoesNotExist,
    RequestDataTooBig,
    SuspiciousOperation,
)
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_STATUS: dict[int, ErrorCode] = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    status.HTTP_403_FORBIDDEN: ErrorCode.PERMISSION_DENIED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}
NOT_FOUND = ApiError(ErrorCode.NOT_FOUND, "The resource does not exist.", status_code=404)
BAD_REQUEST = ApiError(ErrorCode.VALIDATION_ERROR, "The request is malformed.", status_code=400)
SERVER_ERROR = ApiError(ErrorCode.SERVER_ERROR, "The request failed.", status_code=500)


def handle_exception(exception: Exception, _context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    response = Response(_serialize_error(error), status=error.status_code)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        response["WWW-Authenticate"] = "Bearer"
    if "retryAfterSeconds" in error.details:
        response["Retry-After"] = str(error.details["retryAfterSeconds"])
    return response


def render_bad_request(_request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(BAD_REQUEST)


def render_not_found(_request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(NOT_FOUND)


def render_server_error(_request: HttpRequest) -> JsonResponse:
    return _render_error(SERVER_ERROR)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            details = _replace_surrogates(exception.get_full_details())
            return ApiError(
                ErrorCode.VALIDATION_ERROR,
                "The request has invalid fields.",
                status_code=status.HTTP_400_BAD_REQUEST,
                details=details if isinstance(details, dict) else {"non_field_errors": details},
            )
        case exceptions.Throttled():
            return ApiError(
                ErrorCode.THROTTLED,
                str(exception.detail),
                status_code=exception.status_code,
                details={"retryAfterSeconds": math.ceil(getattr(exception, "wait", None) or 0)},
            )
        case exceptions.APIException():
            code = CODE_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_ERROR)
            return ApiError(code, str(exception.detail), status_code=exception.status_code)
        case Http404() | ObjectDoesNotExist():
            return NOT_FOUND
        case RequestDataTooBig():
            return ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE,
                "The request body exceeds the limit of 1 MB.",
                status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            )
        case SuspiciousOperation():
            return BAD_REQUEST
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", type(exception).__name__)
            return ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                "The database is unavailable. Retry the request.",
                status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
            )
    return None


def _replace_surrogates(details: Any) -> Any:
    """A message can quote the input, whose lone surrogates have no UTF-8 encoding."""
    return json.loads(json.dumps(details, ensure_ascii=False).encode(errors="replace"))


def _serialize_error(error: ApiError) -> dict[str, Any]:
    return {"code": error.code.value, "message": error.message, "details": error.details}


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(_serialize_error(error), status=error.status_code)
