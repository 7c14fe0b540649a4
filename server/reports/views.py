from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet_query, get_staff
from core.schema import describe_operation
from reports.periods import Period, PeriodUnit, get_period
from reports.selectors.insights import get_insights
from reports.selectors.stock import get_stock_report
from reports.selectors.visits import get_activity, get_visit_report
from reports.serializers.common import (
    ActivityQuerySerializer,
    InsightsQuerySerializer,
    ReportQuerySerializer,
    ReportType,
)
from reports.serializers.insights import ReportInsightsSerializer
from reports.serializers.stock import StockReportSerializer
from reports.serializers.visits import ActivitySerializer, VisitReportSerializer

REPORT_UNION = PolymorphicProxySerializer(
    component_name="Report",
    serializers={
        ReportType.STOCK.value: StockReportSerializer,
        ReportType.VISITS.value: VisitReportSerializer,
    },
    resource_type_field_name="type",
)


class ActivityView(APIView):
    @describe_operation(
        "getActivity", parameters=[ActivityQuerySerializer], responses={200: ActivitySerializer}
    )
    def get(self, request: Request) -> Response:
        """One day's visits, registrations and points, in total and per outlet."""
        query = ActivityQuerySerializer.parse(request.query_params)
        outlet_id = authorize_outlet_query(request, query)
        activity = get_activity(outlet_id=outlet_id, day=query["date"])
        return Response(ActivitySerializer.serialize(activity))


class ReportView(APIView):
    @describe_operation(
        "getReport", parameters=[ReportQuerySerializer], responses={200: REPORT_UNION}
    )
    def get(self, request: Request) -> Response:
        """The stock movement or customer visit report of a day, month or year."""
        query = ReportQuerySerializer.parse(request.query_params)
        outlet_id = authorize_outlet_query(request, query)
        period = _get_query_period(query)
        if query["type"] == ReportType.STOCK:
            stock_report = get_stock_report(outlet_id=outlet_id, period=period)
            return Response(StockReportSerializer.serialize(stock_report))
        visit_report = get_visit_report(outlet_id=outlet_id, period=period)
        return Response(VisitReportSerializer.serialize(visit_report))


class ReportInsightsView(APIView):
    @describe_operation(
        "getReportInsights",
        parameters=[InsightsQuerySerializer],
        responses={200: ReportInsightsSerializer},
    )
    def get(self, request: Request) -> Response:
        """Customer and staff figures, served apart so that they do not delay the visit report."""
        query = InsightsQuerySerializer.parse(request.query_params)
        insights = get_insights(
            outlet_id=authorize_outlet_query(request, query),
            period=_get_query_period(query),
            is_admin=get_staff(request).is_admin,
        )
        return Response(ReportInsightsSerializer.serialize(insights))


def _get_query_period(query: dict[str, Any]) -> Period:
    return get_period(PeriodUnit(query["period"]), query["date"])
