from uuid import UUID

from django.db import transaction
from django.utils import timezone

from wordglass.accounts.models import Account, Profile
from wordglass.accounts.services import lock_account
from wordglass.common.database import release_database_connection
from wordglass.common.errors import ApiError, ErrorCode, ReusedRequestIdError
from wordglass.usage.models import Quota
from wordglass.usage.services.metering import (
    IMAGE_REQUEST_TIMEOUT,
    refund_metered_request,
    reserve_metered_request,
)
from wordglass.words.models import WordImage, WordImageStatus
from wordglass.words.tasks import generate_word_image


def request_image(
    *, profile: Profile, request_id: UUID, term: str, lang: str, explanation: str
) -> WordImage:
    """Reserve one image of the quota and queue the job. `request_id` becomes the image's id."""
    subject = {"term": term, "lang": lang, "explanation": explanation}
    with transaction.atomic():
        # The lock keeps a repeat from resetting an image whose job is storing it.
        lock_account(account_id=profile.account_id)
        image, _ = WordImage.objects.get_or_create(
            id=request_id, defaults={"profile": profile, **subject}
        )
        if image.profile_id != profile.id:
            raise ApiError(ErrorCode.NOT_FOUND, f"Image {request_id} was not found.")
        if (image.term, image.lang, image.explanation) != (term, lang, explanation):
            raise ReusedRequestIdError
        if image.status == WordImageStatus.READY:
            return image
        metered_request = reserve_metered_request(
            profile=profile, request_id=request_id, quota=Quota.IMAGES, parameters=subject
        )
        image.status = WordImageStatus.PENDING
        image.requested_at = timezone.now()
        image.save(update_fields=["status", "requested_at"])
    try:
        generate_word_image.delay(str(image.id))
    except Exception:
        refund_metered_request(metered_request=metered_request)
        image.delete()
        raise
    return image


def get_image(*, account: Account, image_id: UUID) -> WordImage:
    image = WordImage.objects.filter(id=image_id, profile__account=account).first()
    if image is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} was not found.")
    is_expired = timezone.now() - image.requested_at > IMAGE_REQUEST_TIMEOUT
    if image.status == WordImageStatus.PENDING and is_expired:
        # The job was lost, so nothing will store its status. Its quota is refunded on expiry.
        image.status = WordImageStatus.FAILED
    return image


def read_image_content(*, account: Account, image_id: UUID) -> bytes:
    image = get_image(account=account, image_id=image_id)
    if image.status != WordImageStatus.READY:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} has status {image.status}.")
    release_database_connection()
    with image.file.open("rb") as image_file:
        content: bytes = image_file.read()
    return content
