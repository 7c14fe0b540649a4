from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet
from core.business_time import get_local_today
from core.pagination import get_page_serializer, paginate
from core.schema import describe_operation
from customers.selectors.customers import list_birthday_customers
from customers.selectors.directory import get_directory
from customers.selectors.search import MOST_RECENTLY_ACTIVE_FIRST, search_customers
from customers.serializers.customers import (
    BirthdayPageSerializer,
    BirthdayQuerySerializer,
    CustomerSearchSerializer,
    CustomerSerializer,
)
from customers.serializers.directory import (
    CustomerDirectoryQuerySerializer,
    CustomerDirectorySerializer,
)

CustomerPageSerializer = get_page_serializer(CustomerSerializer)


class CustomerSearchView(APIView):
    @describe_operation(
        "searchCustomers", request=CustomerSearchSerializer, responses={200: CustomerPageSerializer}
    )
    def post(self, request: Request) -> Response:
        """Lists matches, most recently active first. POST keeps phone numbers out of URLs."""
        data = CustomerSearchSerializer.parse(request.data)
        customers = search_customers(data.pop("query"))
        page = paginate(customers, ordering=MOST_RECENTLY_ACTIVE_FIRST, **data)
        return Response(CustomerPageSerializer.serialize(page))


class CustomerDirectoryView(APIView):
    @describe_operation(
        "getCustomerDirectory",
        parameters=[CustomerDirectoryQuerySerializer],
        responses={200: CustomerDirectorySerializer},
    )
    def get(self, request: Request) -> Response:
        """Returns the 20,000 most recently active customers, or the changes after `since`."""
        query = CustomerDirectoryQuerySerializer.parse(request.query_params)
        return Response(
            CustomerDirectorySerializer.serialize(get_directory(since=query.get("since")))
        )


class BirthdayListView(APIView):
    @describe_operation(
        "listBirthdays",
        parameters=[BirthdayQuerySerializer],
        responses={200: BirthdayPageSerializer},
    )
    def get(self, request: Request) -> Response:
        """Lists the customers born in `month`, by day."""
        query = BirthdayQuerySerializer.parse(request.query_params)
        outlet_id = query.get("outlet_id")
        # Customers are shared, so a worker may list them all, but not by another outlet.
        if outlet_id is not None:
            authorize_outlet(request, outlet_id)

        customers = list_birthday_customers(
            month=query.get("month", get_local_today().month), first_outlet_id=outlet_id
        )
        page = paginate(
            customers.filter(birth_day__gte=query["from_day"]),
            ordering=("birth_day", "id"),
            limit=query["limit"],
            cursor=query.get("cursor"),
        )
        body = {"results": page.results, "next": page.next, "total_count": customers.count()}
        return Response(BirthdayPageSerializer.serialize(body))
