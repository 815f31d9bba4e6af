"""Metered requests: each AI call reserves one unit of quota, then is charged or refunded."""

import json
from collections.abc import Callable, Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from wordglass.accounts.models import Account, Profile
from wordglass.accounts.services import (
    get_profile,
    lock_account,
    require_adult_profile,
    require_ai_consent,
    require_writable_profile,
)
from wordglass.common.database import release_database_connection
from wordglass.common.errors import ApiError, ErrorCode, ReusedRequestIdError
from wordglass.usage import quotas
from wordglass.usage.models import MeteredRequest, Quota

ValueT = TypeVar("ValueT")
Result = dict[str, Any]

REQUEST_TIMEOUT = timedelta(seconds=60)
IMAGE_REQUEST_TIMEOUT = timedelta(minutes=10)
RESULT_LIFETIME = timedelta(hours=1)
ADULT_QUOTAS = {Quota.SCENES, Quota.TURNS}


def execute_metered_request(
    *,
    profile: Profile,
    request_id: UUID,
    quota: Quota,
    parameters: Mapping[str, object],
    generate: Callable[[], ValueT],
    store: Callable[[ValueT], Result],
) -> Result:
    """Charge one unit of `quota` for `store(generate())`, or nothing if either raises.

    A repeat of a completed `request_id` returns the stored result and is free.
    """
    metered_request = reserve_metered_request(
        profile=profile, request_id=request_id, quota=quota, parameters=parameters
    )
    if metered_request.result is not None:
        return dict(metered_request.result)
    return finish_metered_request(metered_request=metered_request, generate=generate, store=store)


@transaction.atomic
def reserve_metered_request(
    *, profile: Profile, request_id: UUID, quota: Quota, parameters: Mapping[str, object]
) -> MeteredRequest:
    """Return a new pending request that holds quota, or the completed one of `request_id`."""
    account = lock_account(account_id=profile.account_id)
    # Read again under the lock: the profile may have been deleted since the caller loaded it.
    profile = get_profile(account=account, profile_id=profile.id)
    require_writable_profile(profile=profile)
    if quota in ADULT_QUOTAS:
        require_adult_profile(profile=profile)
    require_ai_consent(account=account)
    refund_expired_requests(account=account)

    parameters_hash = hash_parameters([profile.id, quota, parameters])
    previous_request = account.metered_requests.filter(request_id=request_id).first()
    if previous_request is None:
        timeout = IMAGE_REQUEST_TIMEOUT if quota == Quota.IMAGES else REQUEST_TIMEOUT
        return account.metered_requests.create(
            profile=profile,
            counter=quotas.reserve_quota(account=account, quota=quota),
            request_id=request_id,
            quota=quota,
            parameters_hash=parameters_hash,
            expires_at=timezone.now() + timeout,
        )
    if previous_request.parameters_hash != parameters_hash:
        raise ReusedRequestIdError
    if not previous_request.is_completed:
        raise ApiError(ErrorCode.REQUEST_IN_PROGRESS)
    return previous_request


def find_pending_request(*, account_id: UUID, request_id: UUID) -> MeteredRequest | None:
    """Return the pending request, unless it has expired and so may no longer be charged."""
    return MeteredRequest.objects.filter(
        account_id=account_id,
        request_id=request_id,
        result__isnull=True,
        expires_at__gt=timezone.now(),
    ).first()


def finish_metered_request(
    *,
    metered_request: MeteredRequest,
    generate: Callable[[], ValueT],
    store: Callable[[ValueT], Result],
) -> Result:
    """Run `generate` without a database connection, then `store` in the charging transaction."""
    release_database_connection()
    try:
        value = generate()
        with transaction.atomic():
            pending_request = lock_pending_request(metered_request)
            result = store(value)
            pending_request.result = result
            pending_request.expires_at = timezone.now() + RESULT_LIFETIME
            pending_request.save(update_fields=["result", "expires_at"])
    except Exception as error:
        is_refusal = (
            isinstance(error, ApiError) and error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY
        )
        refund_metered_request(metered_request=metered_request, is_refusal=is_refusal)
        raise
    return result


def lock_pending_request(metered_request: MeteredRequest) -> MeteredRequest:
    # The lock prevents a request from being both refunded as expired and stored.
    account = lock_account(account_id=metered_request.account_id)
    pending_request = account.metered_requests.filter(
        pk=metered_request.pk, result__isnull=True, expires_at__gt=timezone.now()
    ).first()
    if pending_request is None:
        # Raises the more specific error if the request was deleted with its profile.
        get_profile(account=account, profile_id=metered_request.profile_id)
        raise ApiError(ErrorCode.PROVIDER_TIMEOUT, "The request expired and was refunded.")
    return pending_request


@transaction.atomic
def refund_metered_request(*, metered_request: MeteredRequest, is_refusal: bool = False) -> None:
    """Delete a pending request and refund the day that it was reserved on, at most once."""
    account = lock_account(account_id=metered_request.account_id)
    pending_requests = account.metered_requests.filter(pk=metered_request.pk, result__isnull=True)
    row_count, _ = pending_requests.delete()
    if row_count:
        quotas.refund_quota(
            counter_id=metered_request.counter_id,
            quota=metered_request.quota,
            is_refusal=is_refusal,
        )


def refund_expired_requests(*, account: Account) -> None:
    """Refund the requests that a killed process left pending."""
    for metered_request in account.metered_requests.filter(
        result__isnull=True, expires_at__lte=timezone.now()
    ):
        refund_metered_request(metered_request=metered_request)


def hash_parameters(parameters: object) -> str:
    # Keyed, because a plain hash of a single word can be reversed with a dictionary.
    serialized = json.dumps(parameters, sort_keys=True, default=str)
    return salted_hmac(__name__, serialized, algorithm="sha256").hexdigest()
