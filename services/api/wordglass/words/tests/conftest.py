import pytest

from wordglass.vocabulary.tests.support import post_escaped_json
from wordglass.words.tests.factories import build_explain_reply, build_explain_request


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
