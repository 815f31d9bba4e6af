import smtplib
from datetime import timedelta
from unittest import mock

import pytest
from django.core import mail
from django.utils import timezone

from wordglass.accounts.models import Account
from wordglass.accounts.tests.factories import AccountFactory
from wordglass.accounts.tests.sign_in import (
    CODE_VERIFIER,
    REDIRECT_URI,
    parse_redirect_query,
    read_emailed_code,
    request_code,
    sign_in,
    start_authorization,
    submit_code,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def browser(client):
    start_authorization(client)
    return client


def test_sign_in_returns_to_the_app_with_its_state(browser):
    response = sign_in(browser)

    assert response.url.startswith("wordglass://auth?")
    assert parse_redirect_query(response)["state"] == "app-state"


def test_new_address_gets_tokens_for_a_new_account(browser, anonymous_client):
    code = parse_redirect_query(sign_in(browser, "new@example.com"))["code"]

    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
    tokens = anonymous_client.post("/auth/session", body).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert anonymous_client.get("/account", headers=headers).json()["email"] == "new@example.com"


def test_address_in_another_case_signs_in_to_the_same_account(browser):
    account = AccountFactory(email="maya@example.com")

    sign_in(browser, " Maya@Example.com ")

    assert account.authorizationcode_set.count() == 1


def test_code_is_accepted_in_lowercase_without_its_hyphen(browser):
    request_code(browser)

    response = submit_code(browser, read_emailed_code().lower().replace("-", " "))

    assert response.url.startswith("wordglass://auth?")


def test_wrong_code_shows_an_inline_error(browser):
    request_code(browser)

    assert "That code isn’t right." in submit_code(browser, "AAAA-AAAA").text


def test_third_wrong_code_invalidates_the_emailed_code(browser):
    request_code(browser)
    for _ in range(3):
        submit_code(browser, "AAAA-AAAA")

    assert "That code no longer works." in submit_code(browser, read_emailed_code()).text


def test_code_expires_after_ten_minutes(browser, time_machine):
    request_code(browser)
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    assert "That code no longer works." in submit_code(browser, read_emailed_code()).text


def test_reader_whose_code_expired_still_returns_to_the_app(browser, time_machine):
    request_code(browser)
    time_machine.move_to(timezone.now() + timedelta(minutes=30))
    submit_code(browser, read_emailed_code())

    assert parse_redirect_query(sign_in(browser))["state"] == "app-state"


def test_reader_who_mistyped_the_address_can_change_it(browser):
    request_code(browser, "typo@example.com")
    browser.post("/auth/sign-out", {"next": "/auth/sign-in"})

    assert parse_redirect_query(sign_in(browser))["state"] == "app-state"


def test_browser_session_ends_when_the_app_gets_its_code(browser):
    sign_in(browser)

    assert browser.get("/auth/complete").url.startswith("/auth/sign-in")


def test_signed_in_browser_must_enter_a_new_code(client, account):
    client.force_login(account)

    assert "Send code" in start_authorization(client).text


def test_sign_in_without_an_authorization_request_points_to_the_app(client):
    assert "Go back to the Wordglass app" in sign_in(client).text


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://example.com/"},
        {"redirect_uri": "wordglass://auth.example.com"},
        {"redirect_uri": "http://localhost.example.com/"},
        {"code_challenge": "short"},
        {"code_challenge_method": "plain"},
        {"state": ""},
    ],
)
def test_invalid_authorization_request_is_refused(client, overrides):
    assert start_authorization(client, **overrides).status_code == 400


def test_login_hint_fills_the_field_as_text(client):
    response = start_authorization(client, login_hint='"><b>@example.com')

    assert 'value="&quot;&gt;&lt;b&gt;@example.com"' in response.text


@pytest.mark.parametrize("email", ["", "maya", f"{'a' * 250}@example.com"])
def test_invalid_address_creates_no_account(browser, email):
    response = request_code(browser, email)

    assert "Enter an email address" in response.text
    assert not Account.objects.exists()


def test_fourth_code_in_a_minute_is_not_sent(browser):
    for _ in range(3):
        request_code(browser)
        browser.post("/auth/sign-out")

    assert "Too many codes requested." in request_code(browser).text
    assert len(mail.outbox) == 3


def test_mail_server_failure_shows_an_inline_error(browser):
    with mock.patch.object(mail.EmailMessage, "send", side_effect=smtplib.SMTPException):
        response = request_code(browser)

    assert "We couldn’t send the email." in response.text


def test_suspended_account_gets_no_authorization_code(browser):
    AccountFactory(email="maya@example.com", is_active=False)

    assert "This account is suspended" in sign_in(browser).text


@pytest.mark.parametrize(
    ("ui_locales", "expected_subject"),
    [
        ("en", "Your Wordglass sign-in code"),
        ("tr", "Wordglass giriş kodun"),
        ("sv", "Din inloggningskod till Wordglass"),
        ("de-AT en", "Dein Anmeldecode für Wordglass"),
        ("fr", "Ton code de connexion Wordglass"),
        ("es", "Tu código de acceso a Wordglass"),
        ("ja", "Your Wordglass sign-in code"),
    ],
)
def test_email_is_in_the_interface_language(client, ui_locales, expected_subject):
    start_authorization(client, ui_locales=ui_locales)

    request_code(client)

    assert mail.outbox[0].subject == expected_subject
