from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.forms import model_to_dict

from wordglass.accounts.models import Profile
from wordglass.accounts.services import get_profile, lock_account
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.reports.models import Report, ReportContentType
from wordglass.tutor.models import Message
from wordglass.words.services.explanations import evict_explanation
from wordglass.words.services.images import get_image, read_image_content


def create_report(*, profile: Profile, fields: Mapping[str, Any]) -> Report:
    """Store a report from the validated `fields`. A read-only profile may report too."""
    report = Report(
        profile=profile,
        content_type=fields["content_type"],
        reason=fields["reason"],
        comment=fields["comment"],
    )
    match report.content_type:
        case ReportContentType.EXPLANATION:
            entry = report.content = fields["entry"]
            evict_explanation(
                term=entry["term"], lang=entry["lang"], explain_lang=entry["explain_lang"]
            )
        case ReportContentType.IMAGE:
            image = get_image(account=profile.account, image_id=fields["image_id"])
            # The copy must be deleted with the profile that the image belongs to.
            if image.profile_id != profile.id:
                raise ApiError(ErrorCode.NOT_FOUND, f"Image {image.id} was not found.")
            report.content = model_to_dict(image, fields=["term", "lang", "explanation"])
            report.image_jpeg = read_image_content(account=profile.account, image_id=image.id)
        case ReportContentType.TUTOR_MESSAGE:
            message = get_message(profile=profile, message_id=fields["message_id"])
            report.content = model_to_dict(message, fields=["text", "translation", "hint", "score"])

    with transaction.atomic():
        # Under the lock, the profile cannot be deleted between this check and the insert.
        get_profile(account=lock_account(account_id=profile.account_id), profile_id=profile.id)
        report.save()
    return report


def get_message(*, profile: Profile, message_id: UUID) -> Message:
    message = Message.objects.filter(id=message_id, conversation__scene__profile=profile).first()
    if message is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Message {message_id} does not exist.")
    return message
