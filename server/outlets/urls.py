from django.urls import path

from outlets import views

urlpatterns = [
    path("outlets", views.OutletListView.as_view()),
    path("outlets/<uuid:outlet_id>", views.OutletDetailView.as_view()),
    path("settings", views.SettingsView.as_view()),
]
