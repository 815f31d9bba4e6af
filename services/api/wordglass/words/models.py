from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from wordglass.accounts.models import Profile
from wordglass.common.choices import Language
from wordglass.vocabulary.text import MAX_TERM_LENGTH

MAX_IMAGE_EXPLANATION_LENGTH = 1000


class SourceType(models.TextChoices):
    SCAN = "scan"
    LOOKUP = "lookup"
    SCENE = "scene"


class ReviewState(models.TextChoices):
    NEW = "new"
    LEARNING = "learning"
    KNOWN = "known"


class SavedWord(models.Model):
    """The account's copy of a word that a phone saved. The server stores it and never edits it."""

    profile = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="saved_words", db_index=False
    )
    # Phones choose this id, so it is unique only within a profile.
    word_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()
    content = models.JSONField(null=True, help_text="A SyncedWord, or null for a tombstone.")
    # Not a foreign key: a word carries the id before the image is requested.
    image_id = models.UUIDField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["profile", "word_id"], name="unique_profile_word"),
            models.UniqueConstraint(fields=["profile", "revision"], name="unique_profile_revision"),
        ]

    def __str__(self) -> str:
        return str(self.word_id)


class WordImageStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    REFUSED = "refused"
    FAILED = "failed"


class WordImage(models.Model):
    id = models.UUIDField(primary_key=True, help_text="The requestId of the request for it.")
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="word_images")
    term = models.CharField(max_length=MAX_TERM_LENGTH)
    lang = models.CharField(max_length=2, choices=Language.choices)
    explanation = models.CharField(max_length=MAX_IMAGE_EXPLANATION_LENGTH)
    status = models.CharField(
        max_length=10, choices=WordImageStatus.choices, default=WordImageStatus.PENDING
    )
    file = models.FileField(upload_to="word-images", blank=True)
    requested_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(status=WordImageStatus.READY, file=""),
                name="ready_image_has_file",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


@receiver(post_delete, sender=WordImage)
def delete_image_file(instance: WordImage, **kwargs: Any) -> None:
    storage, file_name = instance.file.storage, instance.file.name
    if file_name:
        # After the commit, so that a rollback does not leave a row without its file.
        transaction.on_commit(lambda: storage.delete(file_name), robust=True)
