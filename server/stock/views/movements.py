from typing import Any
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, authorize_reversal
from accounts.models import Staff
from core.idempotency import WriteOutcome, apply_once
from core.models import NO_RECORD_ID
from core.pagination import PageQuerySerializer, get_page_serializer, paginate
from core.schema import describe_operation
from stock import rows, selectors
from stock.models import MovementType
from stock.serializers.movements import (
    MovementCreateSerializer,
    MovementResultSerializer,
    MovementReversalSerializer,
    MovementSerializer,
)
from stock.services import movements

MovementPageSerializer = get_page_serializer(MovementSerializer)


class MovementListView(APIView):
    @describe_operation(
        "listMovements", parameters=[PageQuerySerializer], responses={200: MovementPageSerializer}
    )
    def get(self, request: Request, item_id: UUID) -> Response:
        """The item's history, most recently committed first."""
        authorize_outlet(request, selectors.get_item_outlet_id(item_id))
        query = PageQuerySerializer.parse(request.query_params)
        page = paginate(selectors.list_movements(item_id=item_id), ordering=["-sequence"], **query)
        return Response(MovementPageSerializer.serialize(page))

    @describe_operation(
        "createMovement",
        request=MovementCreateSerializer,
        responses={201: MovementResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, item_id: UUID) -> Response:
        staff = authorize_outlet(request, selectors.get_item_outlet_id(item_id))
        data = MovementCreateSerializer.parse(request.data)
        write = _write_count if data["type"] == MovementType.CORRECTION else _write_movement
        outcome = apply_once(request, lambda: write(staff, item_id, data))
        return _build_movement_response(item_id, outcome)


class MovementReversalView(APIView):
    @describe_operation(
        "reverseMovement",
        request=MovementReversalSerializer,
        responses={201: MovementResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, movement_id: UUID) -> Response:
        original = selectors.get_movement(movement_id)
        staff = authorize_reversal(
            request, outlet_id=original.outlet_id, local_date=original.local_date
        )
        data = MovementReversalSerializer.parse(request.data)

        def write() -> WriteOutcome:
            reversal = movements.reverse_movement(staff=staff, original=original, **data)
            return WriteOutcome(reversal.id)

        return _build_movement_response(original.item_id, apply_once(request, write))


def _write_movement(staff: Staff, item_id: UUID, data: dict[str, Any]) -> WriteOutcome:
    movement = movements.record_movement(
        staff=staff,
        item_id=item_id,
        movement_type=data["type"],
        reason=data["reason"],
        quantity=data["quantity"],
        note=data["note"],
        occurred_at=data["occurred_at"],
    )
    return WriteOutcome(movement.id)


def _write_count(staff: Staff, item_id: UUID, data: dict[str, Any]) -> WriteOutcome:
    correction = movements.record_count(
        staff=staff,
        item_id=item_id,
        counted_quantity=data["counted_quantity"],
        note=data["note"],
        occurred_at=data["occurred_at"],
    )
    return WriteOutcome(NO_RECORD_ID if correction is None else correction.id)


def _build_movement_response(item_id: UUID, outcome: WriteOutcome) -> Response:
    movement = selectors.list_movements(item_id=item_id).filter(id=outcome.record_id).first()
    body = {
        "item": rows.build_item_row(item_id),
        "movement": None if movement is None else MovementSerializer.serialize(movement),
    }
    return Response(body, status=outcome.status_code)
