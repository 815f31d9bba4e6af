import asyncio
import logging
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis.exceptions import RedisError

from wordglass.events.groups import get_group_name

logger = logging.getLogger(__name__)

MIN_INTERVAL_SECONDS = 0.1

# The event loop holds only weak references to tasks, and these can outlive their request.
running_tasks: set[asyncio.Task[None]] = set()


class PartialTextPublisher:
    """Publishes the provisional text of one request, at most ten times a second."""

    def __init__(self, *, account_id: UUID, request_id: UUID) -> None:
        self.group_name = get_group_name(account_id)
        self.request_id = str(request_id)
        self.latest_text = ""
        self.sent_text = ""
        self.is_sending = False

    def publish(self, text: str) -> None:
        """Schedule `text`, the whole text so far, without blocking. Requires a running loop."""
        self.latest_text = text
        if not self.is_sending and text != self.sent_text:
            self.is_sending = True
            task = asyncio.create_task(self.send_updates())
            running_tasks.add(task)
            task.add_done_callback(running_tasks.discard)

    async def send_updates(self) -> None:
        while self.latest_text != self.sent_text:
            self.sent_text = self.latest_text
            await asyncio.gather(
                self.send_text(self.sent_text), asyncio.sleep(MIN_INTERVAL_SECONDS)
            )
        self.is_sending = False

    async def send_text(self, text: str) -> None:
        event = {"type": "completion.partial", "requestId": self.request_id, "text": text}
        try:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(self.group_name, event)
        except RedisError as error:
            # The HTTP response carries the result, so the request continues without events.
            logger.warning("Event for request %s dropped: %s", self.request_id, type(error))
