from django.urls import path

from transfers import views

urlpatterns = [
    path("transfers", views.TransferListView.as_view()),
    path("transfers/<uuid:transfer_id>", views.TransferDetailView.as_view()),
    path("transfers/<uuid:transfer_id>/receive", views.TransferReceiveView.as_view()),
    path("transfers/<uuid:transfer_id>/cancel", views.TransferCancelView.as_view()),
]
