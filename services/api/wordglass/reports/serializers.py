from typing import Any

from rest_framework import serializers

from wordglass.reports.models import MAX_COMMENT_LENGTH, Report, ReportContentType, ReportReason
from wordglass.vocabulary.fields import UserTextField
from wordglass.vocabulary.serializers import WordEntrySerializer
from wordglass.words.serializers import MAX_WORD_BYTE_COUNT, count_json_bytes

CONTENT_FIELD_NAMES = {
    ReportContentType.EXPLANATION: "entry",
    ReportContentType.IMAGE: "image_id",
    ReportContentType.TUTOR_MESSAGE: "message_id",
}


class ReportSerializer(serializers.Serializer[Report]):
    id = serializers.UUIDField(read_only=True)
    profile_id = serializers.UUIDField()
    content_type = serializers.ChoiceField(ReportContentType.choices)
    reason = serializers.ChoiceField(ReportReason.choices)
    comment = UserTextField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")
    entry = WordEntrySerializer(write_only=True, required=False, help_text="For an explanation.")
    image_id = serializers.UUIDField(write_only=True, required=False, help_text="For an image.")
    message_id = serializers.UUIDField(
        write_only=True, required=False, help_text="For a tutor message."
    )

    def validate_entry(self, value: dict[str, Any]) -> dict[str, Any]:
        if count_json_bytes(value) > MAX_WORD_BYTE_COUNT:
            raise serializers.ValidationError(f"The entry exceeds {MAX_WORD_BYTE_COUNT} bytes.")
        return value

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field_name = CONTENT_FIELD_NAMES[attrs["content_type"]]
        if field_name not in attrs:
            message = f"This field is required when contentType is '{attrs['content_type']}'."
            raise serializers.ValidationError({field_name: message})
        return attrs
