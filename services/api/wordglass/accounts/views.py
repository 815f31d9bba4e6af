from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wordglass.accounts import services, tokens
from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.serializers import (
    AccountSerializer,
    AccountUpdateSerializer,
    CodeExchangeSerializer,
    ProfileSerializer,
    RefreshTokenSerializer,
    SessionTokensSerializer,
)
from wordglass.common.serializers import validate_input
from wordglass.common.views import PublicApiView
from wordglass.usage.services.summary import get_account_summary


class SessionView(PublicApiView):
    @extend_schema(
        operation_id="createSession",
        request=CodeExchangeSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange the code from the hosted sign-in page for tokens."""
        fields = validate_input(CodeExchangeSerializer, request.data)
        return Response(SessionTokensSerializer(tokens.exchange_authorization_code(**fields)).data)


class RefreshView(PublicApiView):
    @extend_schema(
        operation_id="refreshSession",
        request=RefreshTokenSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Issue a new access token."""
        fields = validate_input(RefreshTokenSerializer, request.data)
        return Response(SessionTokensSerializer(tokens.refresh_session_tokens(**fields)).data)


class RevokeView(PublicApiView):
    @extend_schema(
        operation_id="revokeSession", request=RefreshTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revoke a refresh token."""
        tokens.revoke_refresh_token(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        """Return the account with its plan, limits and today's usage."""
        summary = get_account_summary(account=get_request_account(request))
        return Response(AccountSerializer(summary).data)

    @extend_schema(
        operation_id="updateAccount", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        """Set the time zone, or give or withdraw AI consent."""
        account = services.update_account(
            account=get_request_account(request),
            changes=validate_input(AccountUpdateSerializer, request.data),
        )
        return Response(AccountSerializer(get_account_summary(account=account)).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account with all of its rows and files."""
        services.delete_account(account=get_request_account(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileListView(APIView):
    @extend_schema(operation_id="listProfiles", responses=ProfileSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the account's profiles, oldest first."""
        profiles = get_request_account(request).profiles.all()
        return Response(ProfileSerializer(profiles, many=True).data)

    @extend_schema(
        operation_id="createProfile", request=ProfileSerializer, responses={201: ProfileSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a profile within the plan's limit."""
        profile = services.create_profile(
            account=get_request_account(request),
            fields=validate_input(ProfileSerializer, request.data),
        )
        return Response(ProfileSerializer(profile).data, status=status.HTTP_201_CREATED)


class ProfileView(APIView):
    @extend_schema(
        operation_id="updateProfile", request=ProfileSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request, profile_id: UUID) -> Response:
        """Change a writable profile."""
        profile = services.update_profile(
            account=get_request_account(request),
            profile_id=profile_id,
            changes=validate_input(ProfileSerializer, request.data, is_partial=True),
        )
        return Response(ProfileSerializer(profile).data)

    @extend_schema(operation_id="deleteProfile", responses={204: None})
    def delete(self, request: Request, profile_id: UUID) -> Response:
        """Delete a profile with its words, images, scenes and conversations."""
        services.delete_profile(account=get_request_account(request), profile_id=profile_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
