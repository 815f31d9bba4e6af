from django.urls import path

from wordglass.legal.views import DocumentView

urlpatterns = [
    path("privacy", DocumentView.as_view(document_name="privacy"), name="privacy"),
    path("terms", DocumentView.as_view(document_name="terms"), name="terms"),
]
