from django.apps import AppConfig
from django.core import checks

from wordglass.billing.checks import check_purchase_verifier


class BillingConfig(AppConfig):
    name = "wordglass.billing"

    def ready(self) -> None:
        checks.register(check_purchase_verifier)
