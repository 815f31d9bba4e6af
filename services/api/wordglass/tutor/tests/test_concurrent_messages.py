import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
from django.db import connection

from tests.mock_provider import build_reply_response
from tests.support import create_api_client
from wordglass.tutor.tests.factories import build_turn_reply
from wordglass.vocabulary.tests.support import get_usage

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def send_paused(account, conversation, ai_provider, monkeypatch):
    """Send "Eins." from a second phone, and hold the provider's answer until the block ends."""
    request_received = threading.Event()
    take_response = ai_provider.take_response

    def take_response_and_notify(*args):
        response = take_response(*args)
        request_received.set()
        return response

    monkeypatch.setattr(ai_provider, "take_response", take_response_and_notify)

    def post_message(request_id):
        try:
            return create_api_client(account).post(
                f"/conversations/{conversation.id}/messages",
                {"requestId": request_id, "text": "Eins."},
            )
        finally:
            connection.close()

    @contextmanager
    def hold_message(request_id=None):
        resume_event = ai_provider.enqueue_paused(build_reply_response(build_turn_reply()))
        with ThreadPoolExecutor(1) as executor:
            future = executor.submit(post_message, request_id or uuid4())
            assert request_received.wait(timeout=30)
            try:
                yield future
            finally:
                resume_event.set()

    return hold_message


def test_slower_of_two_replies_is_refused_and_free(send_paused, send, api_client, get_conversation):
    with send_paused() as slower_reply:
        send("Zwei.")

    assert slower_reply.result().json()["code"] == "conversation_changed"
    assert [message["text"] for message in get_conversation()["messages"][1::2]] == ["Zwei."]
    assert get_usage(api_client, "turns") == 1


def test_resending_a_running_message_is_a_conflict(send_paused, send):
    request_id = uuid4()

    with send_paused(request_id) as first_reply:
        repeat = send("Eins.", request_id=request_id)

    assert repeat.json()["code"] == "request_in_progress"
    assert first_reply.result().status_code == 201


def test_reply_is_refused_if_its_conversation_closed_meanwhile(
    send_paused, api_client, scene, ai_provider
):
    with send_paused() as reply:
        ai_provider.enqueue_reply(build_turn_reply())
        api_client.post(f"/scenes/{scene.id}/conversations", {"requestId": uuid4()})

    assert reply.result().json()["code"] == "conversation_closed"


def test_reply_is_free_if_its_scene_was_deleted_meanwhile(send_paused, api_client, scene):
    with send_paused() as reply:
        api_client.delete(f"/scenes/{scene.id}")

    assert reply.result().status_code == 404
    assert get_usage(api_client, "turns") == 0
