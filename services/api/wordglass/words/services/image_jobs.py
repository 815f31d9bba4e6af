"""The work of this app's Celery tasks."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.db.models import Exists, OuterRef
from django.utils import timezone

from wordglass.accounts.services import require_ai_consent
from wordglass.ai.images import generate_image
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.usage.services.metering import find_pending_request, finish_metered_request
from wordglass.words.completions import build_image_prompt
from wordglass.words.models import SavedWord, WordImage, WordImageStatus

# Long enough for a phone that went offline after requesting an image to sync its word.
UNREFERENCED_IMAGE_RETENTION = timedelta(days=30)


def run_image_job(*, image_id: UUID) -> None:
    """Generate a pending image, or mark it refused or failed and refund its quota."""
    pending_images = WordImage.objects.filter(id=image_id, status=WordImageStatus.PENDING)
    image = pending_images.select_related("profile__account").first()
    if image is None:
        return
    metered_request = find_pending_request(account_id=image.profile.account_id, request_id=image.id)
    if metered_request is None:
        pending_images.update(status=WordImageStatus.FAILED)
        return
    try:
        finish_metered_request(
            metered_request=metered_request,
            generate=lambda: generate_jpeg(image=image),
            store=lambda jpeg: store_image_file(image_id=image_id, jpeg=jpeg),
        )
    except ApiError as error:
        is_refused = error.code == ErrorCode.CONTENT_REFUSED
        pending_images.update(
            status=WordImageStatus.REFUSED if is_refused else WordImageStatus.FAILED
        )
    except Exception:
        pending_images.update(status=WordImageStatus.FAILED)
        raise


def generate_jpeg(*, image: WordImage) -> bytes:
    # Consent can be withdrawn while the job waits in the queue.
    require_ai_consent(account=image.profile.account)
    prompt = build_image_prompt(
        term=image.term,
        lang=image.lang,
        explanation=image.explanation,
        is_child_safe=not image.profile.is_adult,
    )
    return generate_image(prompt=prompt)


def store_image_file(*, image_id: UUID, jpeg: bytes) -> dict[str, Any]:
    # The lock keeps a concurrent deletion of the word from leaving the file behind.
    image = WordImage.objects.select_for_update().filter(id=image_id).first()
    if image is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} was deleted during its job.")
    image.status = WordImageStatus.READY
    image.file.save(f"{image.id}.jpg", ContentFile(jpeg))
    return {}


def delete_unreferenced_images() -> None:
    """Delete the old images that no word shows: replaced, failed, or on a word never synced."""
    referring_words = SavedWord.objects.filter(profile=OuterRef("profile"), image_id=OuterRef("id"))
    WordImage.objects.filter(
        ~Exists(referring_words), requested_at__lt=timezone.now() - UNREFERENCED_IMAGE_RETENTION
    ).delete()
