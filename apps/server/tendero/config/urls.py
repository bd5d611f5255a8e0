from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

from tendero.core.health import HealthView

urlpatterns = [
    path("", include("tendero.orders.urls")),
    path("", include("tendero.catalog.urls")),
    path("", include("tendero.customers.urls")),
    path("", include("tendero.promotions.urls")),
    path("", include("tendero.reports.urls")),
    path("", include("tendero.spreadsheets.urls")),
    path("", include("tendero.accounts.urls")),
    path("", include("tendero.realtime.urls")),
    path("storefront/", include("tendero.storefront.urls")),
    path("health", HealthView.as_view()),
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
]

handler400 = "tendero.core.error_responses.handle_bad_request"
handler404 = "tendero.core.error_responses.handle_not_found"
handler500 = "tendero.core.error_responses.handle_server_error"
