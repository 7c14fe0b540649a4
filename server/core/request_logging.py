"""One log line per request, and a formatter that keeps personal data out of every log line."""

import logging
import re
import time
import traceback
import uuid
from collections.abc import Callable
from contextvars import ContextVar
from typing import Any

import psycopg
from django.http import HttpRequest, HttpResponseBase

REQUEST_ID_HEADER = "X-Request-Id"
# gunicorn's error messages quote the request's query string and the client's IP address.
QUERY_OR_ADDRESS_PATTERN = re.compile(r"(\?|\bip=)\S+")

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


class RequestLoggingMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = uuid.uuid4().hex
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        try:
            response = self.get_response(request)
            response[REQUEST_ID_HEADER] = request_id
            # The route pattern is logged because the URL is client input.
            logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                request.method,
                f"/{request.resolver_match.route}" if request.resolver_match else "-",
                response.status_code,
                (time.perf_counter() - start_time) * 1000,
            )
            return response
        finally:
            current_request_id.reset(context_token)


class RedactingFormatter(logging.Formatter):
    """Adds the request id. Omits query strings, client addresses and exception messages."""

    def format(self, record: logging.LogRecord) -> str:
        message = QUERY_OR_ADDRESS_PATTERN.sub(r"\1[redacted]", record.getMessage())
        line = (
            f"{self.formatTime(record)} {record.levelname} {record.name} "
            f"request_id={current_request_id.get()} {message}"
        )
        return f"{line}\n{self.formatException(record.exc_info)}" if record.exc_info else line

    def formatException(self, ei: Any) -> str:  # noqa: N802 - the name is the base class's
        """Return each chained exception's type and frames. Messages quote the rejected values."""
        exception: BaseException | None = ei[1]
        chain: list[BaseException] = []
        while exception is not None and exception not in chain:
            chain.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\nCaused by ".join(_describe_exception(exception) for exception in chain)


def _describe_exception(exception: BaseException) -> str:
    heading = f"{type(exception).__module__}.{type(exception).__qualname__}"
    if isinstance(exception, psycopg.Error):
        heading += f" sqlstate={exception.sqlstate} constraint={exception.diag.constraint_name}"
    frames = "".join(traceback.format_tb(exception.__traceback__))
    return f"{heading}\n{frames}".rstrip()
