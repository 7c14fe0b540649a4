from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, authorize_reversal, require_admin
from core.idempotency import WriteOutcome, apply_once
from core.pagination import PageQuerySerializer, get_page_serializer, paginate
from core.schema import describe_operation
from customers.models import PointsEntryType
from customers.selectors.customers import get_customer
from customers.selectors.history import NEWEST_ENTRY_FIRST, list_points_entries
from customers.serializers.points import (
    PointsEntryCreateSerializer,
    PointsEntryResultSerializer,
    PointsEntryReversalSerializer,
    PointsEntrySerializer,
)
from customers.services.points import change_points, reverse_entry

PointsEntryPageSerializer = get_page_serializer(PointsEntrySerializer)


class PointsEntryListView(APIView):
    @describe_operation(
        "listPointsEntries",
        parameters=[PageQuerySerializer],
        responses={200: PointsEntryPageSerializer},
    )
    def get(self, request: Request, customer_id: UUID) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        entries = list_points_entries().filter(customer=get_customer(customer_id))
        page = paginate(entries, ordering=NEWEST_ENTRY_FIRST, **query)
        return Response(PointsEntryPageSerializer.serialize(page))

    @describe_operation(
        "createPointsEntry",
        request=PointsEntryCreateSerializer,
        responses={201: PointsEntryResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, customer_id: UUID) -> Response:
        """Redeems points or, for an admin, adjusts them."""
        data = PointsEntryCreateSerializer.parse(request.data)
        staff = authorize_outlet(request, data["outlet_id"])
        if data["entry_type"] == PointsEntryType.ADJUST:
            require_admin(request)

        def write() -> WriteOutcome:
            return WriteOutcome(change_points(customer_id=customer_id, staff=staff, **data).id)

        return _build_entry_response(apply_once(request, write))


class PointsEntryReversalView(APIView):
    @describe_operation(
        "reversePointsEntry",
        request=PointsEntryReversalSerializer,
        responses={201: PointsEntryResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        """Reverses a redemption or, for an admin, an adjustment. Returns the new entry."""
        entry = list_points_entries().get(id=entry_id)
        staff = authorize_reversal(request, outlet_id=entry.outlet_id, local_date=entry.local_date)
        if entry.type == PointsEntryType.ADJUST:
            require_admin(request)
        data = PointsEntryReversalSerializer.parse(request.data)

        def write() -> WriteOutcome:
            return WriteOutcome(reverse_entry(entry=entry, staff=staff, **data).id)

        return _build_entry_response(apply_once(request, write))


def _build_entry_response(outcome: WriteOutcome) -> Response:
    entry = list_points_entries().select_related("customer").get(id=outcome.record_id)
    return Response(PointsEntryResultSerializer.serialize(entry), status=outcome.status_code)
