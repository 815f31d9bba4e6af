import pytest

from wordglass.accounts.models import Account
from wordglass.accounts.tests.sign_in import sign_in, start_authorization


@pytest.fixture
def signed_in_browser(client, account):
    client.get("/account/delete")
    sign_in(client, account.email)
    return client


def test_page_is_readable_without_signing_in(client, db):
    assert "Hesabını sil" in client.get("/account/delete", {"lang": "tr"}).text


def test_sign_in_returns_to_the_page_despite_an_abandoned_app_sign_in(client, account):
    start_authorization(client)
    client.get("/account/delete")

    assert f"signed in as <strong>{account.email}</strong>" in sign_in(client, account.email).text


def test_confirmed_request_deletes_the_account(signed_in_browser):
    response = signed_in_browser.post("/account/delete", {"is_confirmed": "on"})

    assert "Your account has been deleted" in response.text
    assert not Account.objects.exists()


def test_unconfirmed_request_deletes_nothing(signed_in_browser):
    assert "Tick the box to confirm." in signed_in_browser.post("/account/delete").text
    assert Account.objects.exists()


def test_anonymous_request_deletes_nothing(client, account):
    client.post("/account/delete", {"is_confirmed": "on"})

    assert Account.objects.exists()
