from django.conf import settings
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.billing import SUBSCRIPTION_PERIOD
from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.models import Account, Plan
from wordglass.accounts.serializers import (
    AccountSerializer,
    QuotaCountsSerializer,
    SessionTokensSerializer,
)
from wordglass.accounts.services import update_account
from wordglass.accounts.tokens import create_session_tokens
from wordglass.common.serializers import validate_input
from wordglass.common.views import PublicApiView
from wordglass.usage.quotas import get_current_counter
from wordglass.usage.services.summary import get_account_summary


class DevSessionSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)
    plan = serializers.ChoiceField(Plan.choices, required=False)


class DevAccountSerializer(serializers.Serializer[None]):
    plan = serializers.ChoiceField(Plan.choices)
    usage = QuotaCountsSerializer()


@extend_schema(exclude=True)
class DevSessionView(PublicApiView):
    def post(self, request: Request) -> Response:
        """Return tokens for `email`, creating the account with AI consent if it is new."""
        fields = validate_input(DevSessionSerializer, request.data)
        account, _ = Account.objects.update_or_create(
            email=fields["email"].lower(),
            defaults={"last_login": timezone.now()},
            create_defaults={
                "last_login": timezone.now(),
                "ai_consent_provider": settings.AI_PROVIDER_NAME,
            },
        )
        if "plan" in fields:
            set_plan(account, fields["plan"])
        return Response(SessionTokensSerializer(create_session_tokens(account=account)).data)


@extend_schema(exclude=True)
class DevAccountView(APIView):
    def patch(self, request: Request) -> Response:
        """Set the plan, today's usage, or both."""
        fields = validate_input(DevAccountSerializer, request.data, is_partial=True)
        account = get_request_account(request)
        if "plan" in fields:
            account = set_plan(account, fields["plan"])
        if "usage" in fields:
            day = get_current_counter(account=account).day
            account.usage_counters.update_or_create(day=day, defaults=fields["usage"])
        return Response(AccountSerializer(get_account_summary(account=account)).data)


def set_plan(account: Account, plan: Plan) -> Account:
    expires_at = timezone.now() + SUBSCRIPTION_PERIOD if plan == Plan.PRO else None
    return update_account(account=account, changes={"plan": plan, "plan_expires_at": expires_at})
