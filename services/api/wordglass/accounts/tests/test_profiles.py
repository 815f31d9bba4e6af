from datetime import timedelta

import pytest
from django.utils import timezone

from tests.support import create_api_client, run_concurrently
from wordglass.accounts.tests.factories import AccountFactory, ProfileFactory

PROFILE_FIELDS = {
    "name": "Deniz",
    "ageBand": "child6_9",
    "readingLang": "sv",
    "explainLang": "tr",
    "level": "A1",
}


def create_profile(client, **overrides):
    return client.post("/profiles", {**PROFILE_FIELDS, **overrides})


def test_created_profile_is_listed(api_client):
    created_profile = create_profile(api_client).json()

    assert created_profile.items() >= {**PROFILE_FIELDS, "isReadOnly": False}.items()
    assert api_client.get("/profiles").json() == [created_profile]


def test_list_omits_other_accounts(api_client, other_profile):
    assert api_client.get("/profiles").json() == []


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Şölen 🦊", "Şölen 🦊"),
        ("👩‍👧", "👩‍👧"),
        ("  Anna \n Lena ", "Anna Lena"),
        ("e\u0301" * 30, "é" * 30),
    ],
)
def test_name_keeps_accents_and_emoji(api_client, name, expected_name):
    assert create_profile(api_client, name=name).json()["name"] == expected_name


@pytest.mark.parametrize("name", ["", "   ", "\u200b", "a" * 31])
def test_invalid_name_gets_a_message_with_the_rule(api_client, name):
    assert create_profile(api_client, name=name).json()["fields"] == {
        "name": ["The name must have 1 to 30 characters and not be blank."]
    }


@pytest.mark.parametrize("field_name", ["ageBand", "readingLang", "explainLang", "level"])
def test_invalid_choice_names_its_field(api_client, field_name):
    response = create_profile(api_client, **{field_name: "xx"})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_free_account_cannot_add_a_second_profile(api_client, profile):
    response = create_profile(api_client)

    assert (response.status_code, response.json()["code"]) == (403, "profile_limit_reached")


@pytest.mark.django_db(transaction=True)
def test_ten_concurrent_creations_on_pro_leave_five_profiles():
    account = AccountFactory(is_pro=True)

    responses = run_concurrently(lambda: create_profile(create_api_client(account)), 10)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [403] * 5
    assert account.profiles.count() == 5


def test_update_changes_only_the_sent_fields(api_client, profile):
    api_client.patch(f"/profiles/{profile.id}", {"level": "C1"})

    profile.refresh_from_db()
    assert (profile.level, profile.name) == ("C1", "Maya")


def test_deleted_profile_answers_410_to_its_own_account(api_client, profile):
    api_client.delete(f"/profiles/{profile.id}")

    assert api_client.patch(f"/profiles/{profile.id}", {}).json()["code"] == "profile_deleted"


def test_deleted_profile_answers_404_to_another_account(api_client, other_client, profile):
    api_client.delete(f"/profiles/{profile.id}")

    assert other_client.patch(f"/profiles/{profile.id}", {}).status_code == 404


class TestAfterDowngrade:
    @pytest.fixture
    def account(self, db):
        return AccountFactory(is_pro=True, plan_expires_at=timezone.now() - timedelta(seconds=1))

    @pytest.fixture
    def newer_profile(self, profile):
        return ProfileFactory(account=profile.account)

    def test_only_the_oldest_profile_is_writable(self, api_client, newer_profile):
        profiles = api_client.get("/profiles").json()

        assert [profile["isReadOnly"] for profile in profiles] == [False, True]

    def test_read_only_profile_cannot_be_changed(self, api_client, newer_profile):
        response = api_client.patch(f"/profiles/{newer_profile.id}", {"level": "C1"})

        assert (response.status_code, response.json()["code"]) == (403, "profile_read_only")

    def test_read_only_profile_can_be_deleted(self, api_client, newer_profile):
        assert api_client.delete(f"/profiles/{newer_profile.id}").status_code == 204

    def test_deleting_the_oldest_makes_the_next_writable(self, api_client, profile, newer_profile):
        api_client.delete(f"/profiles/{profile.id}")

        assert api_client.get("/profiles").json()[0]["isReadOnly"] is False
