import pytest
from django.core.cache import cache
from django.test import Client
from django.utils import translation
from rest_framework.test import APIClient

from tests.mock_provider import MockProvider
from tests.scenario import REPLIES_BY_TASK
from tests.support import create_api_client
from wordglass.accounts.tests.factories import AccountFactory, ProfileFactory


@pytest.fixture(scope="session")
def mock_provider():
    provider = MockProvider()
    yield provider
    provider.stop()


@pytest.fixture(autouse=True)
def ai_provider(mock_provider, settings):
    """Used by every test, so that none can reach a real provider."""
    settings.AI_BASE_URL = settings.AI_IMAGE_BASE_URL = mock_provider.base_url
    yield mock_provider
    mock_provider.reset()


@pytest.fixture
def working_provider(ai_provider):
    """The provider with a valid default reply for every task."""
    ai_provider.default_replies_by_task = REPLIES_BY_TASK
    ai_provider.has_default_image = True
    return ai_provider


@pytest.fixture(autouse=True)
def isolated_storage(settings, tmp_path):
    settings.DEV_STATE_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()
    # A request leaves its language active in the test thread.
    translation.deactivate()


@pytest.fixture
def account(db):
    return AccountFactory()


@pytest.fixture
def profile(account):
    return ProfileFactory(account=account)


@pytest.fixture
def api_client(account):
    return create_api_client(account)


@pytest.fixture
def other_profile(db):
    return ProfileFactory()


@pytest.fixture
def other_client(other_profile):
    return create_api_client(other_profile.account)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def staff_client(db):
    client = Client()
    client.force_login(AccountFactory(is_staff=True, is_superuser=True))
    return client
