import pytest
from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Permission
from django.core.management import call_command

from tests.scenario import create_resources
from wordglass.accounts.models import Account
from wordglass.accounts.tests.factories import AccountFactory
from wordglass.accounts.tests.sign_in import sign_in
from wordglass.accounts.tokens import create_session_tokens

pytestmark = pytest.mark.django_db


def change_account(client, account, **fields):
    url = f"/admin/accounts/account/{account.id}/change/"
    return client.post(url, {"plan": "pro", "is_active": "on", **fields})


def test_admin_uses_the_emailed_sign_in(client):
    assert "Send code" in client.get("/admin/", follow=True).text


def test_created_superuser_reaches_the_admin_with_an_emailed_code(client):
    call_command("createsuperuser", email="Staff@example.com", interactive=False, verbosity=0)

    assert "Wordglass administration" in sign_in(client, "staff@example.com").text


def test_reader_cannot_open_the_admin(client, account):
    client.force_login(account)

    assert client.get("/admin/", follow=True).status_code == 403


def test_staff_can_find_an_account(staff_client, account):
    response = staff_client.get("/admin/accounts/account/", {"q": account.email})

    assert f"/{account.id}/change/" in response.text


def test_staff_have_no_page_for_revoked_tokens(staff_client):
    assert staff_client.get("/admin/token_blacklist/blacklistedtoken/").status_code == 404


def test_staff_can_grant_pro(staff_client, account, api_client):
    change_account(staff_client, account)

    assert api_client.get("/account").json()["plan"] == "pro"


def test_staff_cannot_make_themselves_superusers(client):
    staff_account = AccountFactory(is_staff=True)
    staff_account.user_permissions.add(Permission.objects.get(codename="change_account"))
    client.force_login(staff_account)

    change_account(client, staff_account, is_superuser="on")

    staff_account.refresh_from_db()
    assert (staff_account.plan, staff_account.is_superuser) == ("pro", False)


def test_account_deletion_removes_its_address_from_the_admin_log(staff_client, account, api_client):
    change_account(staff_client, account)

    api_client.delete("/account")

    assert not LogEntry.objects.exists()


def test_staff_can_delete_an_account_with_its_data(staff_client, account, profile):
    create_resources(profile)
    create_session_tokens(account=account)

    staff_client.post(f"/admin/accounts/account/{account.id}/delete/", {"post": "yes"})

    assert not Account.objects.filter(id=account.id).exists()


def test_deletion_page_shows_no_text_of_the_reader(staff_client, account, profile):
    create_resources(profile)

    page = staff_client.get(f"/admin/accounts/account/{account.id}/delete/").text

    assert [text for text in ["Maya", "Café", "Tasse", "Nachricht"] if text in page] == []
