from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import selectors, services
from accounts.access import require_admin
from accounts.serializers import (
    InvitationSerializer,
    InvitedStaffMemberSerializer,
    StaffCreateSerializer,
    StaffMemberSerializer,
    StaffUpdateSerializer,
)
from core.idempotency import WriteOutcome, apply_once
from core.pagination import Page, get_page_serializer
from core.schema import describe_operation

StaffMemberPageSerializer = get_page_serializer(StaffMemberSerializer)


class StaffListView(APIView):
    @describe_operation("listStaff", responses={200: StaffMemberPageSerializer})
    def get(self, request: Request) -> Response:
        require_admin(request)
        return Response(StaffMemberPageSerializer.serialize(Page(selectors.list_staff())))

    @describe_operation(
        "inviteStaff", request=StaffCreateSerializer, responses={201: InvitedStaffMemberSerializer}
    )
    def post(self, request: Request) -> Response:
        require_admin(request)
        staff = services.create_staff(**StaffCreateSerializer.parse(request.data))
        invitation = services.invite_staff(staff_id=staff.id)
        return Response(
            StaffMemberSerializer.serialize(staff) | InvitationSerializer.serialize(invitation),
            status=status.HTTP_201_CREATED,
        )


class StaffDetailView(APIView):
    @describe_operation(
        "updateStaff",
        request=StaffUpdateSerializer,
        responses={200: StaffMemberSerializer},
        idempotent=True,
    )
    def patch(self, request: Request, staff_id: UUID) -> Response:
        require_admin(request)
        changes = StaffUpdateSerializer.parse(request.data, partial=True)

        def write() -> WriteOutcome:
            services.update_staff(staff_id=staff_id, **changes)
            return WriteOutcome(staff_id, status.HTTP_200_OK)

        staff = selectors.list_staff().get(id=apply_once(request, write).record_id)
        return Response(StaffMemberSerializer.serialize(staff))


class InvitationView(APIView):
    @describe_operation("resendInvitation", responses={201: InvitationSerializer})
    def post(self, request: Request, staff_id: UUID) -> Response:
        """Replaces earlier links. For an active staff member it serves as a password reset."""
        require_admin(request)
        invitation = services.invite_staff(staff_id=staff_id)
        return Response(InvitationSerializer.serialize(invitation), status=status.HTTP_201_CREATED)
