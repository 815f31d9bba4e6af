from datetime import timedelta

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from wordglass.accounts.models import Account, AuthorizationCode, Plan

UNVERIFIED_ACCOUNT_LIFETIME = timedelta(days=1)


@shared_task
def purge_sign_in_data() -> None:
    """Delete expired codes and tokens, and accounts whose emailed code was never entered."""
    now = timezone.now()
    AuthorizationCode.objects.filter(expires_at__lte=now).delete()
    call_command("flushexpiredtokens")
    Account.objects.filter(
        last_login=None,
        created_at__lte=now - UNVERIFIED_ACCOUNT_LIFETIME,
        # Staff can create an account, or grant it Pro, before its first sign-in.
        is_staff=False,
        plan=Plan.FREE,
    ).delete()
