from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import require_admin
from core.idempotency import WriteOutcome, apply_once
from core.models import NO_RECORD_ID
from core.pagination import Page, get_page_serializer
from core.schema import describe_operation
from outlets import selectors, services
from outlets.serializers import (
    OutletCreateSerializer,
    OutletSerializer,
    OutletUpdateSerializer,
    SettingsSerializer,
    SettingsUpdateSerializer,
)

OutletPageSerializer = get_page_serializer(OutletSerializer)


class OutletListView(APIView):
    @describe_operation("listOutlets", responses={200: OutletPageSerializer})
    def get(self, request: Request) -> Response:
        return Response(OutletPageSerializer.serialize(Page(selectors.list_outlets())))

    @describe_operation(
        "createOutlet",
        request=OutletCreateSerializer,
        responses={201: OutletSerializer},
        idempotent=True,
    )
    def post(self, request: Request) -> Response:
        require_admin(request)
        data = OutletCreateSerializer.parse(request.data)
        outcome = apply_once(request, lambda: WriteOutcome(services.create_outlet(**data).id))
        return _build_outlet_response(outcome)


class OutletDetailView(APIView):
    @describe_operation(
        "updateOutlet",
        request=OutletUpdateSerializer,
        responses={200: OutletSerializer},
        idempotent=True,
    )
    def patch(self, request: Request, outlet_id: UUID) -> Response:
        require_admin(request)
        data = OutletUpdateSerializer.parse(request.data, partial=True)

        def write() -> WriteOutcome:
            services.update_outlet(outlet_id=outlet_id, **data)
            return WriteOutcome(outlet_id, status.HTTP_200_OK)

        return _build_outlet_response(apply_once(request, write))


class SettingsView(APIView):
    @describe_operation("getSettings", responses={200: SettingsSerializer})
    def get(self, request: Request) -> Response:
        return Response(SettingsSerializer.serialize(selectors.get_current_settings()))

    @describe_operation(
        "updateSettings",
        request=SettingsUpdateSerializer,
        responses={200: SettingsSerializer},
        idempotent=True,
    )
    def patch(self, request: Request) -> Response:
        require_admin(request)
        data = SettingsUpdateSerializer.parse(request.data, partial=True)

        def write() -> WriteOutcome:
            services.update_settings(**data)
            return WriteOutcome(NO_RECORD_ID, status.HTTP_200_OK)

        apply_once(request, write)
        return Response(SettingsSerializer.serialize(selectors.get_current_settings()))


def _build_outlet_response(outcome: WriteOutcome) -> Response:
    outlet = selectors.list_outlets().get(id=outcome.record_id)
    return Response(OutletSerializer.serialize(outlet), status=outcome.status_code)
