from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from wordglass.accounts.services import delete_profile
from wordglass.accounts.tests.factories import ProfileFactory
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.usage.models import MeteredRequest, Quota
from wordglass.usage.services.metering import finish_metered_request, refund_metered_request
from wordglass.usage.tasks import purge_metered_requests
from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.usage.tests.metering import REQUEST_ID, execute_request, get_usage, reserve_request

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("quota", Quota)
def test_completed_request_charges_one_unit(profile, quota):
    execute_request(profile, quota=quota)

    assert getattr(get_usage(profile.account), quota) == 1


def test_repeat_returns_the_stored_result_for_free(profile):
    execute_request(profile, request_id=REQUEST_ID)

    result = execute_request(profile, request_id=REQUEST_ID, generate=lambda: {"text": "new"})

    assert result == {"text": "result"}
    assert get_usage(profile.account).lookups == 1


def test_repeat_of_the_last_unit_is_not_refused(profile):
    UsageCounterFactory(account=profile.account, lookups=19)
    execute_request(profile, request_id=REQUEST_ID)

    assert execute_request(profile, request_id=REQUEST_ID) == {"text": "result"}


def test_repeat_of_a_running_request_is_refused(profile):
    reserve_request(profile)

    with pytest.raises(ApiError, match="request_in_progress"):
        execute_request(profile, request_id=REQUEST_ID)


@pytest.mark.parametrize("change", [{"parameters": {"term": "Haus"}}, {"quota": Quota.TURNS}])
def test_request_id_cannot_be_reused_for_other_input(profile, change):
    execute_request(profile, request_id=REQUEST_ID)

    with pytest.raises(ValidationError):
        execute_request(profile, request_id=REQUEST_ID, **change)


def test_request_id_does_not_reveal_the_result_of_another_account(profile, other_profile):
    execute_request(other_profile, request_id=REQUEST_ID)

    result = execute_request(profile, request_id=REQUEST_ID, generate=lambda: {"text": "own"})

    assert result == {"text": "own"}


@pytest.mark.parametrize("step", ["generate", "store"])
def test_failure_is_refunded(profile, step):
    with pytest.raises(RuntimeError):
        execute_request(profile, **{step: Mock(side_effect=RuntimeError)})

    assert get_usage(profile.account).lookups == 0


def test_second_refund_changes_nothing(profile):
    UsageCounterFactory(account=profile.account, lookups=5)
    metered_request = reserve_request(profile)

    refund_metered_request(metered_request=metered_request)
    refund_metered_request(metered_request=metered_request)

    assert get_usage(profile.account).lookups == 5


@pytest.mark.parametrize(
    ("quota", "seconds", "expected_count"),
    [("lookups", 50, 1), ("lookups", 61, 0), ("images", 590, 1), ("images", 601, 0)],
)
def test_abandoned_request_is_refunded_after_its_timeout(
    profile, time_machine, quota, seconds, expected_count
):
    time_machine.move_to("2030-01-10 12:00Z")
    reserve_request(profile, Quota(quota))

    time_machine.shift(seconds)

    assert getattr(get_usage(profile.account), quota) == expected_count


def test_result_that_arrives_after_its_refund_is_not_stored(profile):
    metered_request = reserve_request(profile)
    refund_metered_request(metered_request=metered_request)
    store = Mock()

    with pytest.raises(ApiError, match="provider_timeout"):
        finish_metered_request(metered_request=metered_request, generate=dict, store=store)

    store.assert_not_called()


def test_result_that_arrives_after_the_timeout_is_not_charged(profile, time_machine):
    time_machine.move_to("2030-01-10 12:00Z")

    with pytest.raises(ApiError, match="provider_timeout"):
        execute_request(profile, generate=lambda: time_machine.shift(61), store=lambda _: {})

    assert get_usage(profile.account).lookups == 0


def test_profile_deleted_during_the_call_is_reported(profile):
    with pytest.raises(ApiError, match="profile_deleted"):
        execute_request(
            profile, generate=lambda: delete_profile(account=profile.account, profile_id=profile.id)
        )


def test_profile_deletion_refunds_only_its_pending_request(profile):
    execute_request(profile)
    reserve_request(profile)

    delete_profile(account=profile.account, profile_id=profile.id)

    assert get_usage(profile.account).lookups == 1


@pytest.mark.django_db(transaction=True)
def test_database_connection_is_released_during_the_call(profile):
    result = execute_request(profile, generate=lambda: {"connection": connection.connection})

    assert result == {"connection": None}


@pytest.mark.parametrize("age_band", ["child6_9", "child10_13", "teen14_17"])
@pytest.mark.parametrize("quota", [Quota.SCENES, Quota.TURNS])
def test_scenes_and_tutor_require_an_adult(age_band, quota):
    with pytest.raises(ApiError, match="adult_only"):
        execute_request(ProfileFactory(age_band=age_band), quota=quota)


def test_request_requires_consent():
    with pytest.raises(ApiError, match="consent_required"):
        execute_request(ProfileFactory(account__ai_consent_provider=""))


def test_request_requires_a_writable_profile(profile):
    with pytest.raises(ApiError, match="profile_read_only"):
        execute_request(ProfileFactory(account=profile.account))


def test_fiftieth_refusal_throttles_the_account(profile):
    UsageCounterFactory(account=profile.account, refusals=49)
    with pytest.raises(ApiError, match="word_not_found"):
        execute_request(profile, generate=Mock(side_effect=ApiError(ErrorCode.WORD_NOT_FOUND)))

    with pytest.raises(ApiError, match="throttled"):
        execute_request(profile)


def test_provider_failure_is_not_counted_as_a_refusal(profile):
    with pytest.raises(ApiError):
        execute_request(profile, generate=Mock(side_effect=ApiError(ErrorCode.PROVIDER_ERROR)))

    assert get_usage(profile.account).refusals == 0


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
def test_result_is_purged_after_an_hour(profile, time_machine, minutes, expected_count):
    execute_request(profile)
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    purge_metered_requests()

    assert MeteredRequest.objects.count() == expected_count


def test_purge_refunds_an_abandoned_request(profile, time_machine):
    reserve_request(profile)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    purge_metered_requests()

    assert profile.account.usage_counters.get().lookups == 0
