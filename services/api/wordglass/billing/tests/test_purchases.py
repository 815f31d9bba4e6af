from datetime import UTC, datetime
from unittest import mock

import pytest

from dev.billing import FakePurchaseVerifier
from tests.support import create_api_client, run_concurrently
from wordglass.accounts.models import Account
from wordglass.accounts.tests.factories import AccountFactory
from wordglass.billing.checks import check_purchase_verifier
from wordglass.billing.verifiers import VerifiedPurchase

PURCHASE_TOKEN = "fake-purchase:3f2b8c1e-9a4d-4c6b-8e2f-1a7d5c9b0e34"


def submit_purchase(client, purchase_token=PURCHASE_TOKEN):
    return client.post("/purchases", {"purchaseToken": purchase_token})


def mock_store_expiry(year):
    purchase = VerifiedPurchase("transaction", expires_at=datetime(year, 1, 1, tzinfo=UTC))
    return mock.patch.object(FakePurchaseVerifier, "verify_purchase", return_value=purchase)


def test_verified_purchase_grants_pro_until_it_expires(api_client):
    with mock_store_expiry(2100):
        account = submit_purchase(api_client).json()

    assert (account["plan"], account["planExpiresAt"]) == ("pro", "2100-01-01T00:00:00Z")


def test_renewal_extends_pro(api_client):
    with mock_store_expiry(2100):
        submit_purchase(api_client)

    with mock_store_expiry(2101):
        assert submit_purchase(api_client).json()["planExpiresAt"] == "2101-01-01T00:00:00Z"


def test_purchase_does_not_shorten_a_grant_by_staff(db):
    client = create_api_client(AccountFactory(is_pro=True, plan_expires_at=None))

    assert submit_purchase(client).json()["planExpiresAt"] is None


def test_forged_token_changes_nothing(api_client):
    response = submit_purchase(api_client, "forged")

    assert (response.status_code, response.json()["code"]) == (422, "purchase_invalid")
    assert api_client.get("/account").json()["plan"] == "free"


def test_expired_purchase_is_refused(api_client):
    with mock_store_expiry(2020):
        assert submit_purchase(api_client).json()["code"] == "purchase_invalid"


def test_token_of_another_account_changes_nothing(api_client, other_client):
    submit_purchase(other_client)

    assert submit_purchase(api_client).json()["code"] == "purchase_invalid"
    assert api_client.get("/account").json()["plan"] == "free"


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_of_one_token_upgrade_one_account():
    clients = [create_api_client(account) for account in AccountFactory.create_batch(4)]

    status_codes = run_concurrently(lambda: submit_purchase(clients.pop()).status_code, 4)

    assert sorted(status_codes) == [200, 422, 422, 422]
    assert Account.objects.filter(plan="pro").count() == 1


def test_purchases_are_unavailable_without_a_verifier(api_client, settings):
    settings.PURCHASE_VERIFIER = ""

    response = submit_purchase(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "purchases_unavailable")


def test_system_check_reports_a_verifier_that_does_not_exist(settings):
    settings.PURCHASE_VERIFIER = "wordglass.billing.MissingVerifier"

    assert [error.id for error in check_purchase_verifier()] == ["billing.E001"]
