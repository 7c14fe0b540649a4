from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import OutletQuerySerializer, authorize_outlet_query
from core.pagination import Page, get_page_serializer
from core.schema import describe_operation
from stock.reorder import list_reorder_lines
from stock.serializers.reorder import ReorderLineSerializer

ReorderLinePageSerializer = get_page_serializer(ReorderLineSerializer)


class ReorderListView(APIView):
    @describe_operation(
        "getReorderList",
        parameters=[OutletQuerySerializer],
        responses={200: ReorderLinePageSerializer},
    )
    def get(self, request: Request) -> Response:
        """One outlet's low items and those with under 7 days left, most urgent first."""
        query = OutletQuerySerializer.parse(request.query_params)
        outlet_id = authorize_outlet_query(request, query)
        if outlet_id is None:
            raise ValidationError({"outletId": ["Must be the id of one outlet."]}, code="required")
        lines = list_reorder_lines(outlet_id=outlet_id)
        return Response(ReorderLinePageSerializer.serialize(Page(lines)))
