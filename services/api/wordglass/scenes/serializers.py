from typing import Any

from rest_framework import serializers

from wordglass.common.choices import Language
from wordglass.scenes.analysis import MAX_OBJECT_COUNT
from wordglass.scenes.models import MAX_TITLE_LENGTH, ConversationStatus, SceneObject
from wordglass.vocabulary.fields import UserTextField
from wordglass.vocabulary.serializers import (
    BoxSerializer,
    MeteredCallSerializer,
    WordEntrySerializer,
)


class SceneAnalysisSerializer(MeteredCallSerializer):
    photo = serializers.FileField(help_text="JPEG, PNG or WebP. It is never stored.")


class SceneQuerySerializer(serializers.Serializer[Any]):
    profile_id = serializers.UUIDField()


class SceneUpdateSerializer(serializers.Serializer[Any]):
    title = UserTextField(max_length=MAX_TITLE_LENGTH, required=False)
    removed_object_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_OBJECT_COUNT, required=False
    )


class SceneObjectSerializer(serializers.Serializer[SceneObject]):
    id = serializers.UUIDField()
    label = serializers.CharField(  # type: ignore[assignment]  # The name shadows Field.label.
        help_text="The word with its article."
    )
    term = serializers.CharField()
    box = BoxSerializer()
    entry = WordEntrySerializer()


class ConversationSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ConversationStatus.choices)
    turn_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class SceneSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    profile_id = serializers.UUIDField()
    title = serializers.CharField()
    lang = serializers.ChoiceField(Language.choices)
    objects = SceneObjectSerializer(many=True, source="scene_objects")
    conversations = ConversationSummarySerializer(many=True, help_text="Newest first.")
    last_message_text = serializers.CharField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
