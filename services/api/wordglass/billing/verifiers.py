from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the original transaction, which stays the same across renewals.
    transaction_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    """The interface of the class that the PURCHASE_VERIFIER setting names."""

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        """Return the store's record of `purchase_token`, or None if the store rejects it."""


def load_purchase_verifier() -> PurchaseVerifier | None:
    if not settings.PURCHASE_VERIFIER:
        return None
    verifier: PurchaseVerifier = import_string(settings.PURCHASE_VERIFIER)()
    return verifier
