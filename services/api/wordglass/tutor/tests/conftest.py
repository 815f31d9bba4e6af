from uuid import uuid4

import pytest

from wordglass.scenes.tests.factories import SceneFactory, SceneObjectFactory
from wordglass.tutor.tests.factories import ConversationFactory, build_turn_reply
from wordglass.vocabulary.tests.support import post_escaped_json


@pytest.fixture
def scene(profile):
    scene = SceneFactory(profile=profile)
    SceneObjectFactory(scene=scene, term="Tasse")
    SceneObjectFactory(scene=scene, term="Löffel")
    return scene


@pytest.fixture
def conversation(scene):
    return ConversationFactory(scene=scene)


@pytest.fixture
def send(api_client, conversation, ai_provider):
    """Send a reply. The provider answers with a plain turn unless a test enqueues another."""
    ai_provider.default_reply = build_turn_reply()

    def post_message(text="Ich möchte ein Tasse Tee.", *, request_id=None, to=conversation):
        body = {"requestId": str(request_id or uuid4()), "text": text}
        return post_escaped_json(api_client, f"/conversations/{to.id}/messages", body)

    return post_message


@pytest.fixture
def get_conversation(api_client, conversation):
    return lambda: api_client.get(f"/conversations/{conversation.id}").json()
