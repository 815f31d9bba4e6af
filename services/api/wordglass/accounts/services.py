"""Accounts and their profiles."""

from collections.abc import Mapping
from uuid import UUID

from django.db import transaction

from wordglass.accounts.models import Account, DeletedProfile, Profile
from wordglass.common.errors import ApiError, ErrorCode


def lock_account(*, account_id: UUID) -> Account:
    """Lock the account's row until the transaction ends, and return its current state.

    Profile creation, metering and deletion all take this lock first. A single lock order prevents
    deadlocks, and no row can be added to an account while it is being deleted.
    """
    account = Account.objects.select_for_update(no_key=True).filter(pk=account_id).first()
    if account is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, f"Account {account_id} was deleted.")
    return account


def update_account(*, account: Account, changes: Mapping[str, object]) -> Account:
    with transaction.atomic():
        account = lock_account(account_id=account.id)
        for name, value in changes.items():
            setattr(account, name, value)
        account.save(update_fields=list(changes))
    return account


def delete_account(*, account: Account) -> None:
    with transaction.atomic():
        account = lock_account(account_id=account.id)
        # Blocks a concurrent word sync from adding rows after the cascade has collected them.
        list(account.profiles.select_for_update())
        account.delete()


def require_ai_consent(*, account: Account) -> None:
    if not account.has_ai_consent:
        raise ApiError(ErrorCode.CONSENT_REQUIRED)


def get_profile(*, account: Account, profile_id: UUID) -> Profile:
    """Return the account's profile. Only its own account learns that a profile was deleted."""
    profile = account.profiles.filter(pk=profile_id).first()
    if profile is not None:
        return profile
    if account.deleted_profiles.filter(pk=profile_id).exists():
        raise ApiError(ErrorCode.PROFILE_DELETED)
    raise ApiError(ErrorCode.NOT_FOUND, f"Profile {profile_id} does not exist.")


def require_writable_profile(*, profile: Profile) -> None:
    if profile.is_read_only:
        raise ApiError(ErrorCode.PROFILE_READ_ONLY)


def require_adult_profile(*, profile: Profile) -> None:
    if not profile.is_adult:
        raise ApiError(ErrorCode.ADULT_ONLY)


def create_profile(*, account: Account, fields: Mapping[str, object]) -> Profile:
    with transaction.atomic():
        # Without the lock, concurrent requests would each count the same number of profiles.
        account = lock_account(account_id=account.id)
        if account.profiles.count() >= account.profile_limit:
            raise ApiError(ErrorCode.PROFILE_LIMIT_REACHED)
        return account.profiles.create(**fields)


def update_profile(*, account: Account, profile_id: UUID, changes: Mapping[str, object]) -> Profile:
    with transaction.atomic():
        profile = get_profile(account=lock_account(account_id=account.id), profile_id=profile_id)
        require_writable_profile(profile=profile)
        for name, value in changes.items():
            setattr(profile, name, value)
        profile.save(update_fields=list(changes))
    return profile


def delete_profile(*, account: Account, profile_id: UUID) -> None:
    with transaction.atomic():
        profile = get_profile(account=lock_account(account_id=account.id), profile_id=profile_id)
        DeletedProfile.objects.create(id=profile.id, account=account)
        # Blocks a concurrent word sync from adding rows after the cascade has collected them.
        account.profiles.select_for_update().get(pk=profile.id).delete()
