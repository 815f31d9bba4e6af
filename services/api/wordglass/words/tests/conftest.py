from unittest import mock

import pytest

from wordglass.vocabulary.tests.support import post_escaped_json
from wordglass.words.tasks import generate_word_image
from wordglass.words.tests.factories import (
    build_explain_reply,
    build_explain_request,
    build_metered_request,
)
from wordglass.words.tests.images import IMAGE_ID


@pytest.fixture
def explain(api_client, profile, ai_provider):
    """Look a word up as `profile`. The provider answers with an entry unless a test enqueues."""
    ai_provider.default_reply = build_explain_reply()
    return lambda **fields: post_escaped_json(
        api_client, "/explain", build_explain_request(profile, **fields)
    )


@pytest.fixture
def sync(api_client, profile):
    return lambda *changes, cursor=0: post_escaped_json(
        api_client, f"/profiles/{profile.id}/words/sync", {"cursor": cursor, "changes": changes}
    )


@pytest.fixture
def queue_job():
    """Replaces the broker, so that a test decides when the worker runs."""
    with mock.patch.object(generate_word_image, "delay") as delay:
        yield delay


@pytest.fixture
def request_image(api_client, profile, queue_job):
    fields = {"requestId": IMAGE_ID, "term": "Schloss", "explanation": "A lock on a door."}
    return lambda **overrides: api_client.post(
        "/image", build_metered_request(profile, **fields | overrides)
    )
