import re
from datetime import timedelta

from django.apps import apps
from django.core.exceptions import ImproperlyConfigured
from django.utils import timezone

from wordglass.billing.verifiers import VerifiedPurchase

TOKEN_PATTERN = re.compile(r"fake-purchase:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakePurchaseVerifier:
    """Accepts `fake-purchase:<uuid>`, the token of the app's fake store."""

    def __init__(self) -> None:
        if not apps.is_installed("dev"):
            raise ImproperlyConfigured("FakePurchaseVerifier requires the dev settings.")

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        if not TOKEN_PATTERN.fullmatch(purchase_token):
            return None
        return VerifiedPurchase(
            transaction_id=purchase_token, expires_at=timezone.now() + SUBSCRIPTION_PERIOD
        )
