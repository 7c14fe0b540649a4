from django.urls import path

from imports import views

urlpatterns = [
    path("imports/items", views.ItemImportView.as_view()),
    path("imports/items/template", views.ItemTemplateView.as_view()),
    path("imports/customers", views.CustomerImportView.as_view()),
    path("imports/customers/template", views.CustomerTemplateView.as_view()),
    path("exports/items", views.ItemExportView.as_view()),
    path("exports/customers", views.CustomerExportView.as_view()),
]
