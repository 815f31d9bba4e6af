import functools
import unicodedata
import zoneinfo
from typing import Any

from django.conf import settings
from rest_framework import serializers

from wordglass.accounts.models import MAX_PROFILE_NAME_LENGTH, Plan, Profile

NAME_RULE = f"The name must have 1 to {MAX_PROFILE_NAME_LENGTH} characters and not be blank."

get_time_zone_names = functools.cache(zoneinfo.available_timezones)


class CodeExchangeSerializer(serializers.Serializer[None]):
    code = serializers.CharField()
    code_verifier = serializers.CharField(min_length=43, max_length=128)
    redirect_uri = serializers.CharField()


class RefreshTokenSerializer(serializers.Serializer[None]):
    refresh_token = serializers.CharField()


class SessionTokensSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class QuotaCountsSerializer(serializers.Serializer[Any]):
    lookups = serializers.IntegerField(min_value=0)
    scenes = serializers.IntegerField(min_value=0)
    turns = serializers.IntegerField(min_value=0)
    suggestions = serializers.IntegerField(min_value=0)
    images = serializers.IntegerField(min_value=0)


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="account.id")
    email = serializers.CharField(source="account.email")
    plan = serializers.ChoiceField(Plan.choices, source="account.effective_plan")
    plan_expires_at = serializers.DateTimeField(source="account.plan_expires_at", allow_null=True)
    time_zone = serializers.CharField(source="account.time_zone")
    limits = QuotaCountsSerializer()
    usage = QuotaCountsSerializer()
    resets_at = serializers.DateTimeField()
    profile_limit = serializers.IntegerField(source="account.profile_limit")
    pro_limits = QuotaCountsSerializer()
    pro_profile_limit = serializers.IntegerField()
    ai_provider_name = serializers.CharField()
    has_ai_consent = serializers.BooleanField(source="account.has_ai_consent")


class AccountUpdateSerializer(serializers.Serializer[None]):
    time_zone = serializers.CharField(required=False, help_text="An IANA time zone name.")
    ai_consent_provider = serializers.CharField(
        required=False,
        allow_null=True,
        help_text="The provider name that the reader consented to; null withdraws consent.",
    )

    def validate_time_zone(self, value: str) -> str:
        if value not in get_time_zone_names():
            raise serializers.ValidationError("The value is not an IANA time zone name.")
        return value

    def validate_ai_consent_provider(self, value: str | None) -> str:
        if value not in (None, settings.AI_PROVIDER_NAME):
            raise serializers.ValidationError("The value differs from the current aiProviderName.")
        return value or ""


class ProfileNameField(serializers.CharField):
    default_error_messages = {"blank": NAME_RULE, "max_length": NAME_RULE}

    def to_internal_value(self, data: str) -> str:
        name = " ".join(unicodedata.normalize("NFC", super().to_internal_value(data)).split())
        # Control, format and space characters are invisible.
        if all(unicodedata.category(character) in ("Cc", "Cf", "Zs") for character in name):
            self.fail("blank")
        return name


class ProfileSerializer(serializers.ModelSerializer[Profile]):
    name = ProfileNameField(max_length=MAX_PROFILE_NAME_LENGTH)
    is_read_only = serializers.BooleanField(read_only=True)

    class Meta:
        model = Profile
        fields = [
            "id",
            "name",
            "age_band",
            "reading_lang",
            "explain_lang",
            "level",
            "created_at",
            "is_read_only",
        ]
