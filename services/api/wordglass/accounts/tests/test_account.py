from datetime import timedelta

import pytest
from django.utils import timezone

from tests.support import create_api_client
from wordglass.accounts.tests.factories import AccountFactory


def test_free_account_reports_its_limits(api_client):
    account = api_client.get("/account").json()

    assert (account["plan"], account["profileLimit"]) == ("free", 1)
    assert account["limits"] == {
        "lookups": 20,
        "scenes": 3,
        "turns": 40,
        "suggestions": 10,
        "images": 2,
    }


def test_pro_account_reports_its_limits(db):
    account = create_api_client(AccountFactory(is_pro=True)).get("/account").json()

    assert (account["plan"], account["profileLimit"]) == ("pro", 5)
    assert account["limits"] == {
        "lookups": 300,
        "scenes": 30,
        "turns": 500,
        "suggestions": 150,
        "images": 30,
    }


def test_pro_lapses_at_its_expiry_without_a_job(db, time_machine):
    account = AccountFactory(is_pro=True, plan_expires_at=timezone.now() + timedelta(days=30))

    time_machine.move_to(account.plan_expires_at)

    assert create_api_client(account).get("/account").json()["plan"] == "free"


def test_client_cannot_set_the_plan(api_client):
    assert api_client.patch("/account", {"plan": "pro"}).json()["plan"] == "free"


@pytest.mark.parametrize("time_zone", ["Europe/Istanbul", "Asia/Calcutta", "UTC"])
def test_time_zone_is_stored(api_client, time_zone):
    api_client.patch("/account", {"timeZone": time_zone})

    assert api_client.get("/account").json()["timeZone"] == time_zone


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "../UTC", ""])
def test_unknown_time_zone_is_refused(api_client, time_zone):
    response = api_client.patch("/account", {"timeZone": time_zone})

    assert list(response.json()["fields"]) == ["timeZone"]


def test_consent_can_be_given(db):
    client = create_api_client(AccountFactory(ai_consent_provider=""))

    assert client.patch("/account", {"aiConsentProvider": "Test AI"}).json()["hasAiConsent"] is True


def test_consent_can_be_withdrawn(api_client):
    assert api_client.patch("/account", {"aiConsentProvider": None}).json()["hasAiConsent"] is False


def test_consent_ends_when_the_provider_changes(api_client, settings):
    settings.AI_PROVIDER_NAME = "Other AI"

    assert api_client.get("/account").json()["hasAiConsent"] is False


def test_consent_to_a_previous_provider_is_refused(api_client):
    response = api_client.patch("/account", {"aiConsentProvider": "Previous AI"})

    assert list(response.json()["fields"]) == ["aiConsentProvider"]
