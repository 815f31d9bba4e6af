import json
import uuid
from datetime import timedelta
from unittest import mock

import pytest
import redis.exceptions
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from channels.layers import InMemoryChannelLayer
from rest_framework_simplejwt.tokens import AccessToken

from wordglass.events import consumers
from wordglass.events.publisher import PartialTextPublisher

# Channels closes old database connections before it handles each message.
pytestmark = pytest.mark.django_db

ACCOUNT_ID = uuid.UUID(int=1)
OTHER_ACCOUNT_ID = uuid.UUID(int=2)
REQUEST_ID = uuid.UUID(int=3)
CLOSE_MESSAGE = {"type": "websocket.close", "code": 4401}
RECEIVE_TIMEOUT_SECONDS = 10


def build_token_message(lifetime=timedelta(minutes=15)):
    token = AccessToken()
    token["sub"] = str(ACCOUNT_ID)
    token.set_exp(lifetime=lifetime)
    return json.dumps({"accessToken": str(token)})


async def open_socket(first_message=None):
    socket = ApplicationCommunicator(consumers.EventConsumer.as_asgi(), {"type": "websocket"})
    await socket.send_input({"type": "websocket.connect"})
    await receive_message(socket)
    if first_message is not None:
        await socket.send_input({"type": "websocket.receive", "text": first_message})
    return socket


async def receive_message(socket):
    message = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
    return json.loads(message["text"]) if "text" in message else message


@async_to_sync
async def receive_first_reply(first_message):
    return await receive_message(await open_socket(first_message))


def test_valid_token_is_acknowledged():
    assert receive_first_reply(build_token_message()) == {"type": "ready"}


@pytest.mark.parametrize("text", ["", "not json", "[]", '{"accessToken": "forged"}'])
def test_invalid_first_message_closes_the_socket(text):
    assert receive_first_reply(text) == CLOSE_MESSAGE


def test_expired_token_closes_the_socket():
    assert receive_first_reply(build_token_message(timedelta(seconds=-1))) == CLOSE_MESSAGE


def test_socket_without_a_token_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_first_reply(None) == CLOSE_MESSAGE


def test_redis_error_tells_the_client_to_try_again():
    error = redis.exceptions.ConnectionError

    with mock.patch.object(InMemoryChannelLayer, "group_add", side_effect=error):
        assert receive_first_reply(build_token_message())["code"] == 1013


def test_socket_receives_only_the_events_of_its_account():
    async def receive_first_event():
        socket = await open_socket(build_token_message())
        await receive_message(socket)
        PartialTextPublisher(account_id=OTHER_ACCOUNT_ID, request_id=REQUEST_ID).publish("other")
        PartialTextPublisher(account_id=ACCOUNT_ID, request_id=REQUEST_ID).publish("own")
        return await receive_message(socket)

    assert async_to_sync(receive_first_event)() == {
        "type": "completion.partial",
        "requestId": str(REQUEST_ID),
        "text": "own",
    }
