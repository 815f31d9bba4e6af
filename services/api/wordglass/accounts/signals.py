from typing import Any

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models.signals import pre_delete, pre_save
from django.dispatch import receiver
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from wordglass.accounts.models import Account
from wordglass.accounts.tokens import record_account_deletion


@receiver(pre_save, sender=OutstandingToken)
def omit_refresh_token(instance: OutstandingToken, **kwargs: Any) -> None:
    """simplejwt stores the token in plain text, although its blacklist reads only the `jti`."""
    instance.token = ""


@receiver(pre_delete, sender=Account)
def delete_unlinked_rows(instance: Account, **kwargs: Any) -> None:
    """Delete the account's rows that no cascade reaches."""
    OutstandingToken.objects.filter(user=instance).delete()
    LogEntry.objects.filter(object_id=str(instance.pk)).delete()


@receiver(pre_delete, sender=Account)
def schedule_deletion_record(instance: Account, **kwargs: Any) -> None:
    account_id = instance.pk
    # With `robust`, an unreachable cache does not fail a deletion that is already committed.
    transaction.on_commit(lambda: record_account_deletion(account_id=account_id), robust=True)
