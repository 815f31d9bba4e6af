import uuid

from django.db import models

from wordglass.accounts.models import Profile
from wordglass.common.choices import Language
from wordglass.vocabulary.text import MAX_TERM_LENGTH

MAX_TITLE_LENGTH = 60


class ConversationStatus(models.TextChoices):
    ACTIVE = "active"
    CLOSED = "closed"


class Scene(models.Model):
    """What the analysis found in a photo. The photo itself stays on the phone."""

    id = models.UUIDField(primary_key=True, help_text="The requestId of the analysis.")
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="scenes")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    lang = models.CharField(max_length=2, choices=Language.choices)
    # A copy of the newest message, so that listing scenes reads no messages.
    last_message_text = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return str(self.id)


class SceneObject(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    scene = models.ForeignKey(
        Scene, on_delete=models.CASCADE, related_name="scene_objects", db_index=False
    )
    index = models.PositiveSmallIntegerField()
    label = models.TextField()
    term = models.CharField(max_length=MAX_TERM_LENGTH)
    box = models.JSONField(help_text="A Box.")
    entry = models.JSONField(help_text="A WordEntry.")

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["scene", "index"], name="unique_scene_object_index")
        ]

    def __str__(self) -> str:
        return self.label
