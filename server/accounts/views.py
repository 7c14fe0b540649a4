from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.access import get_staff
from accounts.serializers import LoginSerializer, SessionSerializer, StaffProfileSerializer
from core.schema import describe_operation
from core.views import PublicView


class LoginView(PublicView):
    @describe_operation("login", request=LoginSerializer, responses={200: SessionSerializer})
    def post(self, request: Request) -> Response:
        staff = services.authenticate_staff(**LoginSerializer.parse(request.data))
        token = services.create_token(staff=staff)
        return Response(SessionSerializer({"token": token, "profile": staff}).data)


class LogoutView(APIView):
    @describe_operation("logout", responses={204: None})
    def post(self, request: Request) -> Response:
        request.auth.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    @describe_operation("getProfile", responses={200: StaffProfileSerializer})
    def get(self, request: Request) -> Response:
        return Response(StaffProfileSerializer(get_staff(request)).data)
