"""OpenAPI annotation for views."""

from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from drf_spectacular.utils import OpenApiParameter, extend_schema

from core.idempotency import IDEMPOTENCY_HEADER
from core.serializers import ErrorSerializer

HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])

IDEMPOTENCY_PARAMETER = OpenApiParameter(
    IDEMPOTENCY_HEADER,
    type={"type": "string", "format": "uuid"},
    location=OpenApiParameter.HEADER,
    description="A repeat with the same key changes nothing and returns the same record.",
)


def describe_operation(
    operation_id: str,
    *,
    responses: dict[Any, Any],
    request: Any = None,
    parameters: Sequence[Any] = (),
    idempotent: bool = False,
) -> Callable[[HandlerT], HandlerT]:
    """Describe a handler. `operation_id` names the function in the app's generated client."""
    return extend_schema(
        operation_id=operation_id,
        request=request,
        parameters=[*parameters, IDEMPOTENCY_PARAMETER] if idempotent else parameters,
        responses={**responses, "4XX": ErrorSerializer, "5XX": ErrorSerializer},
    )
