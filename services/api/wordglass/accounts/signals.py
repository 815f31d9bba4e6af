from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models.signals import pre_delete, pre_save
from django.dispatch import receiver
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from wordglass.accounts.models import Account


@receiver(pre_save, sender=OutstandingToken)
def omit_refresh_token(instance: OutstandingToken, **kwargs: Any) -> None:
    """simplejwt stores the token in plain text, although its blacklist reads only the `jti`."""
    instance.token = ""


@receiver(pre_delete, sender=Account)
def delete_unlinked_rows(instance: Account, **kwargs: Any) -> None:
    """Delete the account's rows that no cascade reaches."""
    OutstandingToken.objects.filter(user=instance).delete()
    LogEntry.objects.filter(object_id=str(instance.pk)).delete()
