from typing import Any

from rest_framework import serializers

from wordglass.scenes.models import ConversationStatus
from wordglass.tutor.models import Conversation, Message, MessageRole
from wordglass.tutor.replies import MAX_SUB_SCORE
from wordglass.tutor.services import TutorTurn
from wordglass.vocabulary.fields import UserTextField

MAX_MESSAGE_LENGTH = 500


class NewConversationSerializer(serializers.Serializer[Any]):
    request_id = serializers.UUIDField(help_text="Becomes the conversation's id.")


class NewMessageSerializer(serializers.Serializer[Any]):
    request_id = serializers.UUIDField(help_text="Becomes the user message's id.")
    text = UserTextField(max_length=MAX_MESSAGE_LENGTH)


class CorrectionSerializer(serializers.Serializer[Any]):
    original = serializers.CharField(help_text="A span of the message's text.")
    suggested = serializers.CharField(help_text="Empty when the span should be removed.")
    note = serializers.CharField()


class ScoreSerializer(serializers.Serializer[Any]):
    grammar = serializers.IntegerField(min_value=0, max_value=MAX_SUB_SCORE)
    vocabulary = serializers.IntegerField(min_value=0, max_value=MAX_SUB_SCORE)
    naturalness = serializers.IntegerField(min_value=0, max_value=MAX_SUB_SCORE)
    task = serializers.IntegerField(min_value=0, max_value=MAX_SUB_SCORE)
    overall = serializers.FloatField(help_text="The mean of the sub-scores, to one decimal.")
    corrections = CorrectionSerializer(many=True)


class MessageSerializer(serializers.Serializer[Message]):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(MessageRole.choices)
    text = serializers.CharField()
    translation = serializers.CharField(allow_null=True)
    hint = serializers.CharField(allow_null=True)
    score = ScoreSerializer(allow_null=True)
    created_at = serializers.DateTimeField()


class ConversationSerializer(serializers.Serializer[Conversation]):
    id = serializers.UUIDField()
    scene_id = serializers.UUIDField()
    status = serializers.ChoiceField(ConversationStatus.choices)
    turn_count = serializers.IntegerField()
    used_object_ids = serializers.ListField(child=serializers.UUIDField())
    messages = MessageSerializer(many=True)


class TutorTurnSerializer(serializers.Serializer[TutorTurn]):
    user_message = MessageSerializer()
    tutor_message = MessageSerializer()
    turn_count = serializers.IntegerField(source="conversation.turn_count")
    used_object_ids = serializers.ListField(
        child=serializers.UUIDField(),
        source="conversation.used_object_ids",
        help_text="The scene objects whose words the whole conversation has used.",
    )
