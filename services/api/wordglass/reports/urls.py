from django.urls import path

from wordglass.reports.views import ReportView

urlpatterns = [path("reports", ReportView.as_view())]
