from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts import services
from accounts.access import get_staff
from accounts.serializers import (
    LoginSerializer,
    PasswordChangeSerializer,
    PasswordResetSerializer,
    SessionSerializer,
    StaffProfileSerializer,
)
from core.schema import describe_operation
from core.views import PublicView


class LoginView(PublicView):
    @describe_operation("login", request=LoginSerializer, responses={200: SessionSerializer})
    def post(self, request: Request) -> Response:
        staff = services.authenticate_staff(
            **LoginSerializer.parse(request.data), client_address=_get_client_address(request)
        )
        token = services.create_token(staff=staff)
        return Response(SessionSerializer.serialize({"token": token, "profile": staff}))


class LogoutView(APIView):
    @describe_operation("logout", responses={204: None})
    def post(self, request: Request) -> Response:
        request.auth.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    @describe_operation("getProfile", responses={200: StaffProfileSerializer})
    def get(self, request: Request) -> Response:
        return Response(StaffProfileSerializer.serialize(get_staff(request)))


class PasswordView(APIView):
    @describe_operation("changePassword", request=PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Changes the caller's password and revokes their other tokens."""
        services.change_password(
            **PasswordChangeSerializer.parse(request.data),
            staff=get_staff(request),
            token_digest=request.auth.pk,
            client_address=_get_client_address(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    @describe_operation(
        "requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """E-mails a link that lasts one hour. The response is the same for an unknown address."""
        services.request_password_reset(
            **PasswordResetSerializer.parse(request.data),
            client_address=_get_client_address(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


def _get_client_address(request: Request) -> str:
    """Return the IP address, trusting only the last NUM_PROXIES entries of X-Forwarded-For."""
    return BaseThrottle().get_ident(request) or ""
