from celery import shared_task
from django.utils import timezone

from wordglass.usage.models import MeteredRequest
from wordglass.usage.services.metering import refund_metered_request


@shared_task
def purge_metered_requests() -> None:
    """Delete the stored results that have expired, and refund expired pending requests."""
    expired_requests = MeteredRequest.objects.filter(expires_at__lte=timezone.now())
    expired_requests.filter(result__isnull=False).delete()
    for metered_request in expired_requests.filter(result__isnull=True):
        refund_metered_request(metered_request=metered_request)
