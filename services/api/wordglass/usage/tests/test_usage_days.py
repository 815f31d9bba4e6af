from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from wordglass.accounts.services import update_account
from wordglass.accounts.tests.factories import ProfileFactory
from wordglass.usage.quotas import get_reset_time
from wordglass.usage.services.metering import refund_metered_request
from wordglass.usage.services.summary import get_account_summary
from wordglass.usage.tests.metering import execute_request, get_usage, reserve_request

pytestmark = pytest.mark.django_db


def change_time_zone(account, time_zone):
    return update_account(account=account, changes={"time_zone": time_zone})


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2030-01-10 20:59:59Z", 1), ("2030-01-10 21:00:00Z", 0)]
)
def test_usage_resets_at_local_midnight(time_machine, now, expected_count):
    time_machine.move_to("2030-01-10 12:00Z")
    profile = ProfileFactory(account__time_zone="Europe/Istanbul")
    execute_request(profile)

    time_machine.move_to(now, tick=False)

    assert get_usage(profile.account).lookups == expected_count


@pytest.mark.parametrize(
    ("time_zone", "day", "expected_time"),
    [
        pytest.param("Europe/Berlin", "2026-03-28", "2026-03-28T23:00Z", id="winter time"),
        pytest.param("Europe/Berlin", "2026-03-29", "2026-03-29T22:00Z", id="23-hour day"),
        pytest.param("Europe/Berlin", "2026-10-25", "2026-10-25T23:00Z", id="25-hour day"),
        pytest.param("America/Santiago", "2024-09-07", "2024-09-08T04:00Z", id="skipped midnight"),
        pytest.param("America/Havana", "2024-11-02", "2024-11-03T04:00Z", id="repeated midnight"),
    ],
)
def test_reset_time_follows_daylight_saving(time_zone, day, expected_time):
    reset_time = get_reset_time(day=date.fromisoformat(day), time_zone=time_zone)

    assert reset_time == datetime.fromisoformat(expected_time)


@settings(derandomize=True, deadline=None, database=None)
@given(day=st.dates(date(2025, 1, 1), date(2035, 1, 1)), time_zone=st.timezone_keys())
def test_reset_time_is_the_first_instant_of_the_next_local_day(day, time_zone):
    reset_time = get_reset_time(day=day, time_zone=time_zone)

    assert (reset_time - timedelta(seconds=1)).astimezone(ZoneInfo(time_zone)).date() == day
    assert reset_time.astimezone(ZoneInfo(time_zone)).date() == day + timedelta(days=1)


def test_refund_goes_to_the_day_of_the_reservation(profile, time_machine):
    time_machine.move_to("2030-01-10 23:59:50Z", tick=False)
    metered_request = reserve_request(profile)
    time_machine.shift(20)
    execute_request(profile)

    refund_metered_request(metered_request=metered_request)

    counters = profile.account.usage_counters.order_by("day")
    assert [counter.lookups for counter in counters] == [0, 1]


class TestAfterMovingWest:
    @pytest.fixture
    def profile(self, time_machine):
        time_machine.move_to("2030-01-10 16:00Z")  # 11 January in Tokyo, 10 January in New York
        profile = ProfileFactory(account__time_zone="Asia/Tokyo")
        execute_request(profile)
        profile.account = change_time_zone(profile.account, "America/New_York")
        return profile

    def test_usage_is_kept(self, profile):
        execute_request(profile)

        assert get_usage(profile.account).lookups == 2

    def test_reset_is_at_the_end_of_the_stored_day(self, profile):
        summary = get_account_summary(account=profile.account)

        assert summary.resets_at == datetime(2030, 1, 12, 5, tzinfo=UTC)

    def test_moving_back_east_does_not_repeat_the_reset(self, profile):
        assert get_usage(change_time_zone(profile.account, "Asia/Tokyo")).lookups == 1
