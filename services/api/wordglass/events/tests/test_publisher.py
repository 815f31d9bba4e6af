import asyncio
import uuid
from unittest import mock

import pytest
import redis.exceptions
from channels.layers import InMemoryChannelLayer

from wordglass.events.publisher import PartialTextPublisher, running_tasks


@pytest.fixture
def group_send():
    with mock.patch.object(InMemoryChannelLayer, "group_send") as group_send:
        yield group_send


def publish_texts(*texts):
    """Publish `texts` in consecutive iterations of the event loop, well within one interval."""

    async def publish():
        publisher = PartialTextPublisher(account_id=uuid.uuid4(), request_id=uuid.uuid4())
        for text in texts:
            publisher.publish(text)
            await asyncio.sleep(0)
        await asyncio.gather(*running_tasks)

    asyncio.run(publish())


def list_sent_texts(group_send):
    return [call.args[1]["text"] for call in group_send.call_args_list]


def test_burst_sends_its_first_and_last_text(group_send):
    publish_texts("A", "A s", "A small", "A small house")

    assert list_sent_texts(group_send) == ["A", "A small house"]


def test_unchanged_text_is_not_sent_again(group_send):
    publish_texts("", "A", "A")

    assert list_sent_texts(group_send) == ["A"]


def test_empty_text_clears_the_sent_text(group_send):
    publish_texts("A", "")

    assert list_sent_texts(group_send) == ["A", ""]


def test_publishing_continues_after_a_redis_error(group_send):
    group_send.side_effect = [redis.exceptions.ConnectionError, None]

    publish_texts("A", "A house")

    assert list_sent_texts(group_send) == ["A", "A house"]
