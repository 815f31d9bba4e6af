import uuid
from typing import ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from wordglass.common.choices import AgeBand, Language, Level


class Plan(models.TextChoices):
    FREE = "free"
    PRO = "pro"


PROFILE_LIMITS = {Plan.FREE: 1, Plan.PRO: 5}
MAX_PROFILE_NAME_LENGTH = 30


class AccountManager(BaseUserManager["Account"]):
    def get_or_create_by_email(self, email: str) -> "Account":
        account, _ = self.get_or_create(email=email.lower())
        return account

    def create_superuser(self, email: str, password: str | None = None) -> "Account":
        """Called by `createsuperuser`. `password` is ignored: staff sign in with a code."""
        return self.create(email=email.lower(), is_staff=True, is_superuser=True)


class Account(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    # "!" is Django's marker of an unusable password.
    password = models.CharField(max_length=128, default="!", editable=False)
    plan = models.CharField(max_length=8, choices=Plan, default=Plan.FREE)
    plan_expires_at = models.DateTimeField(
        null=True, blank=True, help_text="Pro lapses at this time. Empty means no expiry."
    )
    time_zone = models.CharField(max_length=64, default="UTC")
    ai_consent_provider = models.CharField("AI consent provider", max_length=200, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[AccountManager] = AccountManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="account_email_is_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]

    @property
    def effective_plan(self) -> Plan:
        has_expired = self.plan_expires_at is not None and self.plan_expires_at <= timezone.now()
        return Plan.FREE if has_expired else Plan(self.plan)

    @property
    def profile_limit(self) -> int:
        return PROFILE_LIMITS[self.effective_plan]

    @property
    def has_ai_consent(self) -> bool:
        """Consent is given to one provider, and ends when AI_PROVIDER_NAME changes."""
        return self.ai_consent_provider == settings.AI_PROVIDER_NAME


class Profile(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="profiles")
    name = models.CharField(max_length=MAX_PROFILE_NAME_LENGTH)
    age_band = models.CharField(max_length=16, choices=AgeBand)
    reading_lang = models.CharField(max_length=2, choices=Language)
    explain_lang = models.CharField(max_length=2, choices=Language)
    level = models.CharField(max_length=2, choices=Level)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at", "id"]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_adult(self) -> bool:
        return self.age_band == AgeBand.ADULT

    @property
    def is_read_only(self) -> bool:
        """After a downgrade, only the oldest profiles within the plan's limit stay writable."""
        profile_ids = self.account.profiles.values_list("id", flat=True)
        return self.id not in profile_ids[: self.account.profile_limit]


class DeletedProfile(models.Model):
    """The id of a deleted profile. It lets the account's other phones erase their copies."""

    id = models.UUIDField(primary_key=True)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="deleted_profiles")

    def __str__(self) -> str:
        return str(self.id)


class AuthorizationCode(models.Model):
    """A single-use code that the app exchanges for tokens. Only its SHA-256 hash is stored."""

    code_hash = models.CharField(primary_key=True, max_length=64)
    account = models.ForeignKey(Account, on_delete=models.CASCADE)
    code_challenge = models.CharField(max_length=43)
    redirect_uri = models.TextField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Authorization code of account {self.account_id}"
