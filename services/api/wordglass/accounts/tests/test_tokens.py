import uuid
from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken
from rest_framework_simplejwt.tokens import RefreshToken

from tests.support import run_concurrently
from wordglass.accounts.tests.sign_in import CODE_CHALLENGE, CODE_VERIFIER, REDIRECT_URI
from wordglass.accounts.tokens import create_authorization_code, create_session_tokens


@pytest.fixture
def code(account):
    return create_authorization_code(
        account=account, code_challenge=CODE_CHALLENGE, redirect_uri=REDIRECT_URI
    )


@pytest.fixture
def tokens(account):
    return create_session_tokens(account=account)


def exchange_code(code, **overrides):
    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
    return APIClient().post("/auth/session", {**body, **overrides})


def refresh_session(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def revoke_session(refresh_token):
    return APIClient().post("/auth/revoke", {"refreshToken": refresh_token})


def get_account(access_token):
    return APIClient().get("/account", headers={"Authorization": f"Bearer {access_token}"})


def test_code_works_once(code):
    assert [exchange_code(code).status_code for _ in range(2)] == [200, 400]


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_exchanges_succeeds(code):
    status_codes = run_concurrently(lambda: exchange_code(code).status_code, 4)

    assert sorted(status_codes) == [200, 400, 400, 400]


@pytest.mark.parametrize("overrides", [{"codeVerifier": "x" * 43}, {"redirectUri": "other://auth"}])
def test_code_is_bound_to_its_authorization_request(code, overrides):
    assert exchange_code(code, **overrides).json()["code"] == "invalid_grant"


def test_code_expires_after_a_minute(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert exchange_code(code).json()["code"] == "invalid_grant"


def test_access_token_expires_after_fifteen_minutes(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    response = get_account(tokens.access_token)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_refresh_gives_a_working_access_token(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=179))

    access_token = refresh_session(tokens.refresh_token).json()["accessToken"]

    assert get_account(access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(tokens):
    assert [refresh_session(tokens.refresh_token).status_code for _ in range(2)] == [200, 200]


@pytest.mark.django_db(transaction=True)
def test_parallel_refreshes_both_succeed(tokens):
    status_codes = run_concurrently(lambda: refresh_session(tokens.refresh_token).status_code, 2)

    assert status_codes == [200, 200]


def test_tokens_are_not_interchangeable(tokens):
    assert refresh_session(tokens.access_token).status_code == 401
    assert get_account(tokens.refresh_token).status_code == 401


def test_revoked_token_cannot_refresh(tokens):
    revoke_session(tokens.refresh_token)

    assert refresh_session(tokens.refresh_token).status_code == 401


def test_revocation_keeps_other_phones_signed_in(account, tokens):
    revoke_session(create_session_tokens(account=account).refresh_token)

    assert refresh_session(tokens.refresh_token).status_code == 200


def test_revocation_can_be_repeated(tokens):
    assert [revoke_session(tokens.refresh_token).status_code for _ in range(2)] == [204, 204]


def test_refresh_token_is_not_stored(tokens):
    assert OutstandingToken.objects.get().token == ""


def test_tokens_of_a_deleted_account_get_401(api_client, tokens):
    api_client.delete("/account")

    assert get_account(tokens.access_token).status_code == 401
    assert refresh_session(tokens.refresh_token).status_code == 401


def test_refresh_reports_that_the_account_was_deleted(
    api_client, tokens, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/account")

    assert refresh_session(tokens.refresh_token).json()["code"] == "account_deleted"


@pytest.mark.django_db
def test_refresh_does_not_report_an_unknown_account_as_deleted():
    token = RefreshToken()
    token["sub"] = str(uuid.uuid4())

    assert refresh_session(str(token)).json()["code"] == "not_authenticated"


def test_revocation_after_account_deletion_stores_nothing(api_client, tokens):
    api_client.delete("/account")

    assert revoke_session(tokens.refresh_token).status_code == 204
    assert not OutstandingToken.objects.exists()


def test_tokens_of_a_suspended_account_get_401(account, tokens):
    account.is_active = False
    account.save()

    assert get_account(tokens.access_token).status_code == 401
    assert refresh_session(tokens.refresh_token).status_code == 401
