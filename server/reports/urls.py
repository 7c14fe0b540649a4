from django.urls import path

from reports import views

urlpatterns = [
    path("activity", views.ActivityView.as_view()),
    path("reports", views.ReportView.as_view()),
    path("reports/insights", views.ReportInsightsView.as_view()),
]
