from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("outlets.urls")),
    path("", include("stock.urls")),
    path("", include("transfers.urls")),
    path("", include("customers.urls")),
    path("", include("reports.urls")),
    path("", include("imports.urls")),
]

handler400 = "core.exception_handler.render_bad_request"
handler404 = "core.exception_handler.render_not_found"
handler500 = "core.exception_handler.render_server_error"
