from django.db import transaction
from django.utils import timezone

from wordglass.accounts.models import Account, Plan
from wordglass.accounts.services import lock_account
from wordglass.billing.models import Purchase
from wordglass.billing.verifiers import load_purchase_verifier
from wordglass.common.database import release_database_connection
from wordglass.common.errors import ApiError, ErrorCode


def apply_purchase(*, account: Account, purchase_token: str) -> Account:
    """Grant Pro until the verified purchase expires. Submitting it again restores or renews."""
    verifier = load_purchase_verifier()
    if verifier is None:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE)
    release_database_connection()
    verified_purchase = verifier.verify_purchase(purchase_token)
    if verified_purchase is None or verified_purchase.expires_at <= timezone.now():
        raise ApiError(ErrorCode.PURCHASE_INVALID)

    with transaction.atomic():
        account = lock_account(account_id=account.id)
        purchase, _ = Purchase.objects.update_or_create(
            transaction_id=verified_purchase.transaction_id,
            defaults={"expires_at": verified_purchase.expires_at},
            create_defaults={"account": account, "expires_at": verified_purchase.expires_at},
        )
        if purchase.account_id != account.id:
            raise ApiError(ErrorCode.PURCHASE_INVALID)

        has_longer_grant = account.plan == Plan.PRO and (
            account.plan_expires_at is None or account.plan_expires_at > purchase.expires_at
        )
        if not has_longer_grant:
            account.plan = Plan.PRO
            account.plan_expires_at = purchase.expires_at
            account.save(update_fields=["plan", "plan_expires_at"])
    return account
