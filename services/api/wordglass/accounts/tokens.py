"""Authorization codes with PKCE (RFC 7636), and the JSON web tokens that they are exchanged for."""

import base64
import contextlib
import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.core.cache import cache
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from wordglass.accounts.models import Account, AuthorizationCode
from wordglass.common.errors import ApiError, ErrorCode

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str


def create_authorization_code(*, account: Account, code_challenge: str, redirect_uri: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        code_hash=hash_code(code),
        account=account,
        code_challenge=code_challenge,
        redirect_uri=redirect_uri,
        expires_at=timezone.now() + AUTHORIZATION_CODE_LIFETIME,
    )
    return code


def exchange_authorization_code(
    *, code: str, code_verifier: str, redirect_uri: str
) -> SessionTokens:
    matching_codes = AuthorizationCode.objects.filter(
        code_hash=hash_code(code),
        code_challenge=compute_code_challenge(code_verifier),
        redirect_uri=redirect_uri,
        expires_at__gt=timezone.now(),
        account__is_active=True,
    )
    authorization_code = matching_codes.select_related("account").first()
    # Of concurrent exchanges of one code, only the one whose DELETE removes the row succeeds.
    row_count, _ = matching_codes.delete()
    if authorization_code is None or row_count == 0:
        raise ApiError(ErrorCode.INVALID_GRANT)
    return create_session_tokens(account=authorization_code.account)


def create_session_tokens(*, account: Account) -> SessionTokens:
    token = RefreshToken.for_user(account)
    return SessionTokens(access_token=str(token.access_token), refresh_token=str(token))


def refresh_session_tokens(*, refresh_token: str) -> SessionTokens:
    """Return a new access token with the same `refresh_token`, so that a retry is safe."""
    try:
        token = parse_refresh_token(refresh_token)
    except TokenError:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from None
    if not Account.objects.filter(pk=token["sub"], is_active=True).exists():
        is_deleted = cache.get(build_deletion_key(token["sub"]))
        raise ApiError(ErrorCode.ACCOUNT_DELETED if is_deleted else ErrorCode.NOT_AUTHENTICATED)
    return SessionTokens(access_token=str(token.access_token), refresh_token=refresh_token)


def record_account_deletion(*, account_id: UUID) -> None:
    """Make the account's refresh tokens answer `account_deleted`, on which the app erases its data.

    A missing row is no such proof: the database may have been restored or misconfigured.
    """
    timeout = RefreshToken.lifetime.total_seconds()
    cache.set(build_deletion_key(str(account_id)), True, timeout=timeout)


def build_deletion_key(account_id: str) -> str:
    return f"deleted-account:{hash_code(account_id)}"


def revoke_refresh_token(*, refresh_token: str) -> None:
    # An invalid, expired or already revoked token is unusable, which is the requested state.
    with contextlib.suppress(TokenError):
        token = parse_refresh_token(refresh_token)
        if Account.objects.filter(pk=token["sub"]).exists():
            token.blacklist()


def parse_refresh_token(encoded_token: str) -> RefreshToken:
    return RefreshToken(encoded_token)  # type: ignore[arg-type]  # simplejwt misdeclares it as Token


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).rstrip(b"=").decode()
