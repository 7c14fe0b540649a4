"""The API's error codes, and the exceptions that services raise."""

from typing import Any

from django.db import models
from rest_framework import status


class ErrorCode(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    NOT_AUTHENTICATED = "not_authenticated"
    PERMISSION_DENIED = "permission_denied"
    ACCOUNT_NOT_SET_UP = "account_not_set_up"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INSUFFICIENT_STOCK = "insufficient_stock"
    INSUFFICIENT_POINTS = "insufficient_points"
    COUNT_CONFLICT = "count_conflict"
    ITEM_EXISTS = "item_exists"
    ITEM_ARCHIVED = "item_archived"
    PRODUCT_EXISTS = "product_exists"
    BARCODE_EXISTS = "barcode_exists"
    PHONE_EXISTS = "phone_exists"
    EMAIL_EXISTS = "email_exists"
    OUTLET_EXISTS = "outlet_exists"
    CUSTOMER_DELETED = "customer_deleted"
    OUTLET_INACTIVE = "outlet_inactive"
    ALREADY_REVERSED = "already_reversed"
    NOT_REVERSIBLE = "not_reversible"
    TRANSFER_CLOSED = "transfer_closed"
    LAST_ADMIN = "last_admin"
    LIMIT_EXCEEDED = "limit_exceeded"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ApiError(Exception):
    """A refusal that reaches the client as `{code, message, details}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        status_code: int,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = status_code
        self.details = details or {}


class ConflictError(ApiError):
    """A valid request that the current state of the data refuses. `details` keys are camelCase."""

    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(code, message, status_code=status.HTTP_409_CONFLICT, details=details)
