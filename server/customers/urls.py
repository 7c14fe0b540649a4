from django.urls import path

from customers.views import customers, lists, points, visits

urlpatterns = [
    path("customers", customers.CustomerRegistrationView.as_view()),
    path("customers/search", lists.CustomerSearchView.as_view()),
    path("customers/directory", lists.CustomerDirectoryView.as_view()),
    path("customers/<uuid:customer_id>", customers.CustomerDetailView.as_view()),
    path("customers/<uuid:customer_id>/visits", visits.CustomerVisitListView.as_view()),
    path("customers/<uuid:customer_id>/points", points.PointsEntryListView.as_view()),
    path("visits", visits.DayVisitListView.as_view()),
    path("visits/<uuid:visit_id>/void", visits.VisitVoidView.as_view()),
    path("points-entries/<uuid:entry_id>/reversal", points.PointsEntryReversalView.as_view()),
    path("birthdays", lists.BirthdayListView.as_view()),
]
