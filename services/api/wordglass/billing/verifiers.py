from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the original transaction, which stays the same across renewals.
    transaction_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    """The interface of the class that the PURCHASE_VERIFIER setting names."""

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        """Return the store's record of `purchase_token`, or None if the store rejects it."""
