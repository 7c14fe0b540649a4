from typing import Any

from django.db import connection
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.schema import describe_operation


class PublicView(APIView):
    """Base of the few views that need no token."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class FileView(APIView):
    """Base of the views that return a file, although their errors are JSON."""

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # DRF would refuse `Accept: image/*` or `Accept: text/csv` with 406.
        return super().perform_content_negotiation(request, force=True)


class HealthView(PublicView):
    @describe_operation("getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answers 204 when the database does."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=status.HTTP_204_NO_CONTENT)
