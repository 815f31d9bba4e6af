import pytest

from tests.support import create_api_client
from wordglass.accounts.tests.factories import ProfileFactory
from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.words.tests.factories import build_explain_request

pytestmark = pytest.mark.django_db


def look_up(profile):
    return create_api_client(profile.account).post("/explain", build_explain_request(profile))


def test_quota_refusal_names_the_quota_and_its_reset_time(time_machine):
    time_machine.move_to("2030-01-10 12:00Z")
    profile = ProfileFactory(account__time_zone="Europe/Stockholm")
    UsageCounterFactory(account=profile.account, lookups=20)

    assert look_up(profile).json() == {
        "code": "quota_exceeded",
        "detail": "The limit of 20 lookups a day is reached.",
        "quota": "lookups",
        "resetsAt": "2030-01-10T23:00:00Z",
    }


def test_profiles_share_the_quota_of_their_account(working_provider):
    profile = ProfileFactory(account__is_pro=True)
    UsageCounterFactory(account=profile.account, lookups=299)
    look_up(profile)

    assert look_up(ProfileFactory(account=profile.account)).status_code == 429


def test_sixty_first_request_in_a_minute_is_throttled(working_provider, time_machine):
    time_machine.move_to("2030-01-10 12:00Z", tick=False)
    profile = ProfileFactory(account__is_pro=True)

    error_codes = [look_up(profile).json().get("code") for _ in range(61)]

    assert error_codes == [None] * 60 + ["throttled"]
