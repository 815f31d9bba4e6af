import uuid

from django.db import models

from wordglass.scenes.models import ConversationStatus, Scene, SceneObject


class Conversation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    scene = models.ForeignKey(Scene, on_delete=models.CASCADE, related_name="conversations")
    status = models.CharField(
        max_length=10, choices=ConversationStatus.choices, default=ConversationStatus.ACTIVE
    )
    turn_count = models.PositiveIntegerField(default=0, help_text="The number of user messages.")
    used_objects = models.ManyToManyField(SceneObject, related_name="+", blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-created_at"]
        constraints = [
            models.UniqueConstraint(
                fields=["scene"],
                condition=models.Q(status=ConversationStatus.ACTIVE),
                name="one_active_conversation_per_scene",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def last_message_index(self) -> int:
        return 2 * self.turn_count

    @property
    def used_object_ids(self) -> list[uuid.UUID]:
        return list(self.used_objects.values_list("id", flat=True))


class MessageRole(models.TextChoices):
    TUTOR = "tutor"
    USER = "user"


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    index = models.PositiveIntegerField(help_text="The opening message has index 0.")
    role = models.CharField(max_length=5, choices=MessageRole.choices)
    text = models.TextField()
    translation = models.TextField(null=True)  # noqa: DJ001 - the API returns null for none
    hint = models.TextField(null=True)  # noqa: DJ001 - the API returns null for none
    score = models.JSONField(null=True, help_text="A Score, on user messages.")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["conversation", "index"], name="unique_message_index"),
            models.CheckConstraint(
                condition=models.Q(role=MessageRole.USER, score__isnull=False)
                | models.Q(role=MessageRole.TUTOR, score__isnull=True),
                name="only_user_messages_have_score",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
