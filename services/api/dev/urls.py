from django.conf import settings
from django.urls import path

from config import urls
from dev.views import DevAccountView, DevSessionView

urlpatterns = list(urls.urlpatterns)
if settings.TEST_LOGINS:
    urlpatterns += [
        path("dev/sessions", DevSessionView.as_view()),
        path("dev/account", DevAccountView.as_view()),
    ]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
