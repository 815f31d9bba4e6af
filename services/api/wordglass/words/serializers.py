import json
from functools import cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wordglass.common.choices import AgeBand, Level
from wordglass.vocabulary.fields import TermField, UserTextField
from wordglass.vocabulary.serializers import (
    BoxSerializer,
    MeteredCallSerializer,
    WordEntrySerializer,
)
from wordglass.words.models import (
    MAX_IMAGE_EXPLANATION_LENGTH,
    ReviewState,
    SourceType,
    WordImage,
    WordImageStatus,
)
from wordglass.words.services.sync import RejectedChange, RejectionCode, WordChange

MAX_CONTEXT_LENGTH = 400
MAX_SUGGESTION_TEXT_LENGTH = 8000
MAX_BATCH_CHANGE_COUNT = 200
MAX_WORD_BYTE_COUNT = 8 * 1024


class ExplainSerializer(MeteredCallSerializer):
    term = TermField()
    context = UserTextField(  # type: ignore[assignment]  # The name shadows Field.context.
        max_length=MAX_CONTEXT_LENGTH, allow_blank=True, allow_null=True, default=None
    )
    level = serializers.ChoiceField(Level.choices)
    age_band = serializers.ChoiceField(
        AgeBand.choices, help_text="The younger of this and the profile's age band applies."
    )


class SuggestSerializer(MeteredCallSerializer):
    text = UserTextField(max_length=MAX_SUGGESTION_TEXT_LENGTH)


class SuggestionSerializer(serializers.Serializer[Any]):
    term = serializers.CharField(help_text="The word as it is written in the text.")
    gloss = serializers.CharField()


class SuggestionListSerializer(serializers.Serializer[Any]):
    suggestions = SuggestionSerializer(many=True)


class ImageSerializer(MeteredCallSerializer):
    term = TermField()
    explanation = UserTextField(max_length=MAX_IMAGE_EXPLANATION_LENGTH)


class WordImageSerializer(serializers.Serializer[WordImage]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(WordImageStatus.choices)


class SyncedWordSerializer(WordEntrySerializer):
    context = UserTextField(  # type: ignore[assignment]  # The name shadows Field.context.
        allow_null=True, allow_blank=True
    )
    source_type = serializers.ChoiceField(SourceType.choices)
    scene_id = serializers.UUIDField(allow_null=True)
    scene_box = BoxSerializer(allow_null=True)
    image_id = serializers.UUIDField(allow_null=True)
    review_state = serializers.ChoiceField(ReviewState.choices)
    next_review_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()


@extend_schema_field(SyncedWordSerializer)
class SyncedWordField(serializers.JSONField):
    """A word that is validated apart from its batch, and returned as it was stored."""


class WordChangeSerializer(serializers.Serializer[WordChange]):
    id = serializers.UUIDField()
    word = SyncedWordField(allow_null=True, help_text="Null deletes the word.")

    @cached_property
    def word_serializer(self) -> SyncedWordSerializer:
        # One instance serves the batch, because DRF copies every field for each new one.
        return SyncedWordSerializer()

    def validate(self, attrs: dict[str, Any]) -> WordChange | RejectedChange:
        """Return a rejection and not an error for a bad word, so that its batch goes through."""
        if attrs["word"] is None:
            return WordChange(attrs["id"], None)
        if count_json_bytes(attrs["word"]) > MAX_WORD_BYTE_COUNT:
            return RejectedChange(attrs["id"], RejectionCode.WORD_TOO_LARGE)
        try:
            word = self.word_serializer.run_validation(attrs["word"])
        except serializers.ValidationError:
            return RejectedChange(attrs["id"], RejectionCode.INVALID_WORD)
        return WordChange(attrs["id"], self.word_serializer.to_representation(word))


class WordSyncSerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, help_text="The last response's cursor, or 0.")
    changes = serializers.ListSerializer[WordChange](
        child=WordChangeSerializer(), max_length=MAX_BATCH_CHANGE_COUNT
    )


class RejectedChangeSerializer(serializers.Serializer[RejectedChange]):
    id = serializers.UUIDField()
    code = serializers.ChoiceField(RejectionCode.choices)


class WordSyncResponseSerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
    is_reset = serializers.BooleanField(
        help_text="The sent cursor was ahead of the server's, so `changes` start from 0."
    )
    changes = WordChangeSerializer(many=True)
    rejected = RejectedChangeSerializer(many=True)


def count_json_bytes(value: object) -> int:
    text = json.dumps(value, ensure_ascii=False, separators=(",", ":"))
    return len(text.encode(errors="replace"))
