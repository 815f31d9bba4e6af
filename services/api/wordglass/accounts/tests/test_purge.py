from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from wordglass.accounts.models import Account, AuthorizationCode
from wordglass.accounts.tasks import purge_sign_in_data
from wordglass.accounts.tests.factories import AccountFactory
from wordglass.accounts.tests.sign_in import request_code, sign_in, start_authorization
from wordglass.accounts.tokens import create_session_tokens

pytestmark = pytest.mark.django_db


@pytest.fixture
def purge_after(time_machine):
    def purge(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        purge_sign_in_data()

    return purge


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_unverified_account_is_kept_for_a_day(client, purge_after, hours, expected_count):
    request_code(client)

    purge_after(hours=hours)

    assert Account.objects.count() == expected_count


def test_account_that_signed_in_is_kept(client, purge_after):
    sign_in(client)

    purge_after(days=400)

    assert Account.objects.count() == 1


@pytest.mark.parametrize("fields", [{"is_staff": True}, {"is_pro": True}])
def test_account_that_staff_set_up_is_kept(purge_after, fields):
    AccountFactory(last_login=None, **fields)

    purge_after(days=2)

    assert Account.objects.count() == 1


def test_unused_authorization_code_is_purged(client, purge_after):
    start_authorization(client)
    sign_in(client)

    purge_after(minutes=2)

    assert not AuthorizationCode.objects.exists()


def test_expired_refresh_token_is_purged(account, purge_after):
    create_session_tokens(account=account)

    purge_after(days=181)

    assert not OutstandingToken.objects.exists()
