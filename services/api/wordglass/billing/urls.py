from django.urls import path

from wordglass.billing.views import PurchaseView

urlpatterns = [path("purchases", PurchaseView.as_view())]
