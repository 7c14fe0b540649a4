from uuid import UUID, uuid4

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet, require_admin
from core.idempotency import WriteOutcome, apply_once
from core.schema import describe_operation
from customers.selectors.customers import get_customer_detail
from customers.serializers.customers import (
    CustomerCreateSerializer,
    CustomerDetailSerializer,
    CustomerUpdateSerializer,
)
from customers.services.customers import delete_customer, register_customer, update_customer


class CustomerRegistrationView(APIView):
    @describe_operation(
        "registerCustomer",
        request=CustomerCreateSerializer,
        responses={200: CustomerDetailSerializer, 201: CustomerDetailSerializer},
        idempotent=True,
    )
    def post(self, request: Request) -> Response:
        """Answers 201 with a new customer, or 200 with the one who already has the phone."""
        data = CustomerCreateSerializer.parse(request.data)
        staff = authorize_outlet(request, data["outlet_id"])
        data.setdefault("customer_id", uuid4())

        def write() -> WriteOutcome:
            customer, is_new = register_customer(staff=staff, **data)
            status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
            return WriteOutcome(customer.id, status_code)

        outcome = apply_once(request, write)
        return _build_customer_response(outcome.record_id, outcome.status_code)


class CustomerDetailView(APIView):
    @describe_operation("getCustomer", responses={200: CustomerDetailSerializer})
    def get(self, request: Request, customer_id: UUID) -> Response:
        return _build_customer_response(customer_id)

    @describe_operation(
        "updateCustomer",
        request=CustomerUpdateSerializer,
        responses={200: CustomerDetailSerializer},
        idempotent=True,
    )
    def patch(self, request: Request, customer_id: UUID) -> Response:
        # Not `partial=True`, which would also make the birthday's day and month optional.
        data = CustomerUpdateSerializer.parse(request.data)
        if "phone" in data:
            require_admin(request)

        def write() -> WriteOutcome:
            update_customer(customer_id=customer_id, **data)
            return WriteOutcome(customer_id, status.HTTP_200_OK)

        apply_once(request, write)
        return _build_customer_response(customer_id)

    @describe_operation("deleteCustomer", responses={204: None}, idempotent=True)
    def delete(self, request: Request, customer_id: UUID) -> Response:
        """Removes or anonymises the customer, as their `deletionMode` says."""
        staff = require_admin(request)

        def write() -> WriteOutcome:
            delete_customer(customer_id=customer_id, staff=staff)
            return WriteOutcome(customer_id, status.HTTP_204_NO_CONTENT)

        apply_once(request, write)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _build_customer_response(customer_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    customer = get_customer_detail(customer_id)
    return Response(CustomerDetailSerializer.serialize(customer), status=status_code)
