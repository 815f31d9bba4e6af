from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event

import pytest
from django.utils import timezone

from tests.integration.client import AppClient
from tests.integration.deployment import Deployment
from tests.mock_provider import build_reply_response
from tests.waiting import wait_until
from wordglass.words.models import WordImage
from wordglass.words.tests.factories import build_explain_reply

# The number of stream events after which the explanation has begun.
PAUSE_INDEX = 8


@pytest.fixture(scope="session")
def committed_database(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        yield


@pytest.fixture
def db(committed_database):
    """Replaces pytest-django's fixture: the servers see only committed rows."""


@pytest.fixture(scope="session")
def shared_deployment(committed_database, mock_provider, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    deployment = Deployment(directory=directory, provider_url=mock_provider.base_url)
    try:
        result = deployment.run_python("manage.py", "collectstatic", "--no-input")
        assert result.returncode == 0, result.stderr
        deployment.start()
        yield deployment
    finally:
        deployment.stop()


@pytest.fixture(autouse=True)
def deployment(shared_deployment, db, isolated_storage, working_provider, settings):
    """The deployment, with everything that the previous test stopped running again."""
    settings.MEDIA_ROOT = shared_deployment.media_root
    shared_deployment.start()
    yield shared_deployment
    # pytest shows this output only for a failed test.
    print(shared_deployment.read_logs(max_line_count=40))  # noqa: T201


@pytest.fixture
def app(deployment, profile):
    with AppClient(deployment.server_ports[0], profile) as client:
        yield client


@pytest.fixture
def second_app(deployment, profile):
    """The same reader as `app`, routed to the other server process."""
    with AppClient(deployment.server_ports[1], profile) as client:
        yield client


@pytest.fixture
def other_app(deployment, other_profile):
    with AppClient(deployment.server_ports[0], other_profile) as client:
        yield client


@dataclass
class PausedLookup:
    body: dict
    response: Future
    resume_event: Event

    def finish(self):
        self.resume_event.set()
        return self.response.result()


@pytest.fixture
def pause_explanation(working_provider):
    """Make the provider stop in the middle of its next explanation; set the result to resume."""
    response = build_reply_response(build_explain_reply())
    return lambda: working_provider.enqueue_paused(response, PAUSE_INDEX)


@pytest.fixture
def start_lookup(app, working_provider, pause_explanation):
    """Start a lookup, and return when the provider has paused its reply."""
    with ThreadPoolExecutor(1) as executor:

        def start():
            body, resume_event = app.build_lookup(), pause_explanation()
            response = executor.submit(app.look_up, body)
            wait_until(lambda: not working_provider.responses, "the provider request")
            return PausedLookup(body, response, resume_event)

        yield start
        working_provider.reset()


@pytest.fixture
def expire_pending_requests(account):
    """Stand in for the 60 seconds, or 10 minutes for an image, after which quota is refunded."""
    return lambda: account.metered_requests.update(expires_at=timezone.now())


@pytest.fixture
def finished_jobs(deployment):
    """Wait for the test's image jobs, which would otherwise take the next test's mock replies."""
    start_time = timezone.now()
    yield
    images = WordImage.objects.filter(status="pending", requested_at__gte=start_time)
    wait_until(lambda: not images.exists(), "the image jobs")
