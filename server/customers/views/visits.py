from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, authorize_outlet_query, authorize_reversal
from core.business_time import get_local_today
from core.idempotency import WriteOutcome, apply_once
from core.pagination import PageQuerySerializer, get_page_serializer, paginate
from core.schema import describe_operation
from customers.selectors.customers import get_customer
from customers.selectors.history import NEWEST_VISIT_FIRST, list_day_visits, list_visits
from customers.serializers.visits import (
    DayVisitQuerySerializer,
    DayVisitSerializer,
    VisitCreateSerializer,
    VisitResultSerializer,
    VisitSerializer,
    VisitVoidSerializer,
)
from customers.services.visits import log_visit, void_visit

VisitPageSerializer = get_page_serializer(VisitSerializer)
DayVisitPageSerializer = get_page_serializer(DayVisitSerializer)


class CustomerVisitListView(APIView):
    @describe_operation(
        "listCustomerVisits", parameters=[PageQuerySerializer], responses={200: VisitPageSerializer}
    )
    def get(self, request: Request, customer_id: UUID) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        visits = list_visits().filter(customer=get_customer(customer_id))
        page = paginate(visits, ordering=NEWEST_VISIT_FIRST, **query)
        return Response(VisitPageSerializer.serialize(page))

    @describe_operation(
        "logVisit",
        request=VisitCreateSerializer,
        responses={201: VisitResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, customer_id: UUID) -> Response:
        data = VisitCreateSerializer.parse(request.data)
        staff = authorize_outlet(request, data["outlet_id"])

        def write() -> WriteOutcome:
            return WriteOutcome(log_visit(customer_id=customer_id, staff=staff, **data).id)

        return _build_visit_response(apply_once(request, write))


class VisitVoidView(APIView):
    @describe_operation(
        "voidVisit",
        request=VisitVoidSerializer,
        responses={200: VisitResultSerializer},
        idempotent=True,
    )
    def post(self, request: Request, visit_id: UUID) -> Response:
        """Reverses the visit's points and, given `correctedSpendSen`, logs that amount instead."""
        visit = list_visits().get(id=visit_id)
        staff = authorize_reversal(request, outlet_id=visit.outlet_id, local_date=visit.local_date)
        data = VisitVoidSerializer.parse(request.data)

        def write() -> WriteOutcome:
            void_visit(visit=visit, staff=staff, **data)
            return WriteOutcome(visit_id, status.HTTP_200_OK)

        return _build_visit_response(apply_once(request, write))


class DayVisitListView(APIView):
    @describe_operation(
        "listDayVisits",
        parameters=[DayVisitQuerySerializer],
        responses={200: DayVisitPageSerializer},
    )
    def get(self, request: Request) -> Response:
        query = DayVisitQuerySerializer.parse(request.query_params)
        visits = list_day_visits(
            local_date=query.get("date", get_local_today()),
            outlet_id=authorize_outlet_query(request, query),
        )
        page = paginate(
            visits, ordering=NEWEST_VISIT_FIRST, limit=query["limit"], cursor=query.get("cursor")
        )
        return Response(DayVisitPageSerializer.serialize(page))


def _build_visit_response(outcome: WriteOutcome) -> Response:
    visit = list_visits().select_related("customer").get(id=outcome.record_id)
    return Response(VisitResultSerializer.serialize(visit), status=outcome.status_code)
