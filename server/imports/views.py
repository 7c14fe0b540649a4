from collections.abc import Iterable

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import require_admin
from core.business_time import get_local_today
from core.schema import describe_operation
from core.views import FileView
from imports.customers.exports import CUSTOMER_TEMPLATE_ROWS, generate_customer_rows
from imports.customers.services import import_customers
from imports.files.writing import CsvRow, write_csv
from imports.items.exports import ITEM_TEMPLATE_ROWS, generate_item_rows
from imports.items.services import import_items
from imports.serializers import (
    CustomerImportResultSerializer,
    CustomerImportSerializer,
    ImportErrorSerializer,
    ItemImportResultSerializer,
    ItemImportSerializer,
)

FILE_ERROR_RESPONSES = {400: ImportErrorSerializer, 413: ImportErrorSerializer}
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.STR}


class ItemImportView(APIView):
    parser_classes = (MultiPartParser,)

    @describe_operation(
        "importItems",
        request=ItemImportSerializer,
        responses={200: ItemImportResultSerializer, **FILE_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        staff = require_admin(request)
        result = import_items(staff=staff, **ItemImportSerializer.parse(request.data))
        return Response(ItemImportResultSerializer.serialize(result))


class CustomerImportView(APIView):
    parser_classes = (MultiPartParser,)

    @describe_operation(
        "importCustomers",
        request=CustomerImportSerializer,
        responses={200: CustomerImportResultSerializer, **FILE_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        staff = require_admin(request)
        result = import_customers(staff=staff, **CustomerImportSerializer.parse(request.data))
        return Response(CustomerImportResultSerializer.serialize(result))


class ItemTemplateView(FileView):
    @describe_operation("getItemTemplate", responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        require_admin(request)
        return _build_csv_response(ITEM_TEMPLATE_ROWS, "items-template")


class CustomerTemplateView(FileView):
    @describe_operation("getCustomerTemplate", responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        require_admin(request)
        return _build_csv_response(CUSTOMER_TEMPLATE_ROWS, "customers-template")


class ItemExportView(FileView):
    @describe_operation("exportItems", responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        require_admin(request)
        return _build_csv_response(generate_item_rows(), f"items-{get_local_today()}")


class CustomerExportView(FileView):
    @describe_operation("exportCustomers", responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        require_admin(request)
        return _build_csv_response(generate_customer_rows(), f"customers-{get_local_today()}")


def _build_csv_response(rows: Iterable[CsvRow], file_stem: str) -> HttpResponse:
    headers = {
        "Content-Disposition": content_disposition_header(True, f"stoksetia-{file_stem}.csv"),
        "Cache-Control": "no-store",
    }
    return HttpResponse(write_csv(rows), content_type="text/csv; charset=utf-8", headers=headers)
