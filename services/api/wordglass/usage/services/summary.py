"""An account's plan, limits and current usage, as the API reports them."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings

from wordglass.accounts.models import PROFILE_LIMITS, Account, Plan
from wordglass.usage import quotas
from wordglass.usage.models import UsageCounter
from wordglass.usage.services.metering import refund_expired_requests


@dataclass(frozen=True)
class AccountSummary:
    account: Account
    limits: Mapping[str, int]
    usage: UsageCounter
    resets_at: datetime
    pro_limits: Mapping[str, int]
    pro_profile_limit: int
    ai_provider_name: str


def get_account_summary(*, account: Account) -> AccountSummary:
    refund_expired_requests(account=account)
    counter = quotas.get_current_counter(account=account)
    return AccountSummary(
        account=account,
        limits=quotas.DAILY_LIMITS[account.effective_plan],
        usage=counter,
        resets_at=quotas.get_reset_time(day=counter.day, time_zone=account.time_zone),
        pro_limits=quotas.DAILY_LIMITS[Plan.PRO],
        pro_profile_limit=PROFILE_LIMITS[Plan.PRO],
        ai_provider_name=settings.AI_PROVIDER_NAME,
    )
