from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from wordglass.accounts.models import Profile
from wordglass.usage.models import MeteredRequest
from wordglass.usage.services.metering import refund_metered_request


@receiver(pre_delete, sender=Profile)
def refund_pending_requests(instance: Profile, **kwargs: Any) -> None:
    """The cascade would delete the profile's pending requests and leave their quota reserved."""
    for metered_request in MeteredRequest.objects.filter(profile=instance, result__isnull=True):
        refund_metered_request(metered_request=metered_request)
