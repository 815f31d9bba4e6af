from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from wordglass.accounts.models import Account, Profile


class Quota(models.TextChoices):
    """Each value is also the name of a UsageCounter field."""

    LOOKUPS = "lookups"
    SCENES = "scenes"
    TURNS = "turns"
    SUGGESTIONS = "suggestions"
    IMAGES = "images"


class UsageCounter(models.Model):
    """An account's usage on one day of its time zone."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="usage_counters")
    day = models.DateField()
    lookups = models.PositiveIntegerField(default=0)
    scenes = models.PositiveIntegerField(default=0)
    turns = models.PositiveIntegerField(default=0)
    suggestions = models.PositiveIntegerField(default=0)
    images = models.PositiveIntegerField(default=0)
    refusals = models.PositiveIntegerField(
        default=0, help_text="Refused or empty results, which use no quota."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "day"], name="usage_counter_unique_day")
        ]

    def __str__(self) -> str:
        return f"Usage on {self.day}"


class MeteredRequest(models.Model):
    """One unit of quota: reserved while `result` is null, and charged once it is set."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="metered_requests")
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="+")
    counter = models.ForeignKey(UsageCounter, on_delete=models.CASCADE, related_name="+")
    request_id = models.UUIDField()
    quota = models.CharField(max_length=16, choices=Quota)
    parameters_hash = models.CharField(max_length=64)
    result = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    expires_at = models.DateTimeField(
        db_index=True, help_text="When a pending request is refunded or a completed one is purged."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "request_id"], name="metered_request_unique_request_id"
            )
        ]

    def __str__(self) -> str:
        return f"{self.quota} request {self.request_id}"

    @property
    def is_completed(self) -> bool:
        return self.result is not None
