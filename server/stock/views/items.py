from uuid import UUID

from django.http import HttpResponse
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, authorize_outlet_query, get_staff, require_admin
from core.idempotency import WriteOutcome, apply_once
from core.pagination import get_page_serializer, render_whole_list
from core.schema import describe_operation
from stock import rows, selectors
from stock.serializers.items import (
    ItemCreateSerializer,
    ItemQuerySerializer,
    ItemSerializer,
    ItemUpdateSerializer,
    ProductQuerySerializer,
    ProductSerializer,
)
from stock.services import items


class ItemListView(APIView):
    @describe_operation(
        "listItems",
        parameters=[ItemQuerySerializer],
        responses={200: get_page_serializer(ItemSerializer)},
    )
    def get(self, request: Request) -> HttpResponse:
        query = ItemQuerySerializer.parse(request.query_params)
        outlet_id = authorize_outlet_query(request, query)
        matches = selectors.list_items(outlet_id=outlet_id, archived=query["archived"])
        return render_whole_list(rows.generate_item_rows(matches, use_cursor=outlet_id is None))

    @describe_operation(
        "createItem", request=ItemCreateSerializer, responses={201: ItemSerializer}, idempotent=True
    )
    def post(self, request: Request) -> Response:
        data = ItemCreateSerializer.parse(request.data)
        staff = authorize_outlet(request, data["outlet_id"])
        outcome = apply_once(
            request, lambda: WriteOutcome(items.create_item(staff=staff, **data).id)
        )
        return Response(rows.build_item_row(outcome.record_id), status=outcome.status_code)


class ItemDetailView(APIView):
    @describe_operation("getItem", responses={200: ItemSerializer})
    def get(self, request: Request, item_id: UUID) -> Response:
        authorize_outlet(request, selectors.get_item_outlet_id(item_id))
        return Response(rows.build_item_row(item_id))

    @describe_operation(
        "updateItem", request=ItemUpdateSerializer, responses={200: ItemSerializer}, idempotent=True
    )
    def patch(self, request: Request, item_id: UUID) -> Response:
        """A worker may send only `barcode`, for a product that has none."""
        staff = authorize_outlet(request, selectors.get_item_outlet_id(item_id))
        data = ItemUpdateSerializer.parse(request.data, partial=True)
        if set(data) != {"barcode"}:
            require_admin(request)

        def write() -> WriteOutcome:
            if staff.is_admin:
                items.update_item(item_id=item_id, **data)
            else:
                items.attach_barcode(item_id=item_id, barcode=data["barcode"])
            return WriteOutcome(item_id, status.HTTP_200_OK)

        apply_once(request, write)
        return Response(rows.build_item_row(item_id))


class ProductListView(APIView):
    @describe_operation(
        "listProducts",
        parameters=[ProductQuerySerializer],
        responses={200: get_page_serializer(ProductSerializer)},
    )
    def get(self, request: Request) -> Response:
        query = ProductQuerySerializer.parse(request.query_params)
        with_quantities = query["with_quantities"] and get_staff(request).is_admin
        results = rows.build_product_rows(with_quantities=with_quantities)
        return Response({"results": results, "next": None})
