from django.contrib import admin
from django.urls import include, path

from config.health import HealthView

urlpatterns = [
    path("", include("wordglass.accounts.urls")),
    path("", include("wordglass.billing.urls")),
    path("", include("wordglass.legal.urls")),
    path("", include("wordglass.reports.urls")),
    path("", include("wordglass.scenes.urls")),
    path("", include("wordglass.tutor.urls")),
    path("", include("wordglass.words.urls")),
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
