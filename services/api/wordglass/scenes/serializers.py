from typing import Any

from drf_spectacular.utils import extend_schema_field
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


# Serializing stored JSON again, field by field, would take most of the scene list's time.
@extend_schema_field(BoxSerializer)
class StoredBoxField(serializers.JSONField):
    pass


@extend_schema_field(WordEntrySerializer)
class StoredEntryField(serializers.JSONField):
    pass


class SceneObjectSerializer(serializers.Serializer[SceneObject]):
    id = serializers.UUIDField()
    label = serializers.CharField(  # type: ignore[assignment]  # The name shadows Field.label.
        help_text="The word with its article."
    )
    term = serializers.CharField()
    box = StoredBoxField()
    entry = StoredEntryField()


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
