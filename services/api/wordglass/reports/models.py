import uuid

from django.db import models

from wordglass.accounts.models import Profile

MAX_COMMENT_LENGTH = 500


class ReportContentType(models.TextChoices):
    EXPLANATION = "explanation"
    IMAGE = "image"
    TUTOR_MESSAGE = "tutorMessage"


class ReportReason(models.TextChoices):
    INCORRECT = "incorrect"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    RESOLVED = "resolved"
    DISMISSED = "dismissed"


class Report(models.Model):
    """A reader's report, with a copy of the content so that deleting the original keeps it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="reports")
    content_type = models.CharField(max_length=16, choices=ReportContentType)
    reason = models.CharField(max_length=16, choices=ReportReason)
    comment = models.CharField(max_length=MAX_COMMENT_LENGTH, blank=True)
    content = models.JSONField()
    image_jpeg = models.BinaryField(default=b"")
    status = models.CharField(
        max_length=16, choices=ReportStatus, default=ReportStatus.OPEN, db_index=True
    )
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Report {self.id}"
