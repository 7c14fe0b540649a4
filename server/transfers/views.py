from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, authorize_outlet_query, can_use_outlet, get_staff
from core.idempotency import WriteOutcome, apply_once
from core.pagination import get_page_serializer, paginate
from core.schema import describe_operation
from transfers import selectors, services
from transfers.serializers import (
    TransferCreateSerializer,
    TransferQuerySerializer,
    TransferReceiptSerializer,
    TransferSerializer,
)

TransferPageSerializer = get_page_serializer(TransferSerializer)


class TransferListView(APIView):
    @describe_operation(
        "listTransfers",
        parameters=[TransferQuerySerializer],
        responses={200: TransferPageSerializer},
    )
    def get(self, request: Request) -> Response:
        """The outlet's incoming and outgoing transfers, newest first."""
        query = TransferQuerySerializer.parse(request.query_params)
        outlet_id = authorize_outlet_query(request, query)
        page = paginate(
            selectors.list_transfers(outlet_id=outlet_id, status=query.get("status")),
            ordering=["-created_at", "-id"],
            limit=query["limit"],
            cursor=query.get("cursor"),
        )
        return Response(TransferPageSerializer.serialize(page))

    @describe_operation(
        "sendTransfer",
        request=TransferCreateSerializer,
        responses={201: TransferSerializer},
        idempotent=True,
    )
    def post(self, request: Request) -> Response:
        data = TransferCreateSerializer.parse(request.data)
        staff = authorize_outlet(request, data["from_outlet_id"])
        outcome = apply_once(
            request, lambda: WriteOutcome(services.send_transfer(staff=staff, **data).id)
        )
        return _build_transfer_response(outcome)


class TransferDetailView(APIView):
    @describe_operation("getTransfer", responses={200: TransferSerializer})
    def get(self, request: Request, transfer_id: UUID) -> Response:
        transfer = selectors.list_transfers().get(id=transfer_id)
        if not can_use_outlet(get_staff(request), transfer.from_outlet_id):
            authorize_outlet(request, transfer.to_outlet_id)
        return Response(TransferSerializer.serialize(transfer))


class TransferReceiveView(APIView):
    @describe_operation(
        "receiveTransfer",
        request=TransferReceiptSerializer,
        responses={200: TransferSerializer},
        idempotent=True,
    )
    def post(self, request: Request, transfer_id: UUID) -> Response:
        staff = authorize_outlet(request, selectors.get_transfer(transfer_id).to_outlet_id)
        data = TransferReceiptSerializer.parse(request.data)

        def write() -> WriteOutcome:
            services.receive_transfer(staff=staff, transfer_id=transfer_id, **data)
            return WriteOutcome(transfer_id, status.HTTP_200_OK)

        return _build_transfer_response(apply_once(request, write))


class TransferCancelView(APIView):
    @describe_operation("cancelTransfer", responses={200: TransferSerializer}, idempotent=True)
    def post(self, request: Request, transfer_id: UUID) -> Response:
        staff = authorize_outlet(request, selectors.get_transfer(transfer_id).from_outlet_id)

        def write() -> WriteOutcome:
            services.cancel_transfer(staff=staff, transfer_id=transfer_id)
            return WriteOutcome(transfer_id, status.HTTP_200_OK)

        return _build_transfer_response(apply_once(request, write))


def _build_transfer_response(outcome: WriteOutcome) -> Response:
    transfer = selectors.list_transfers().get(id=outcome.record_id)
    return Response(TransferSerializer.serialize(transfer), status=outcome.status_code)
