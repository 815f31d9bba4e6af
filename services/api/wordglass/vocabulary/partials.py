from typing import Any
from uuid import UUID

from wordglass.ai.completions import PartialReplyHandler
from wordglass.events.publisher import PartialTextPublisher


def create_partial_reply_handler(
    *, account_id: UUID, request_id: UUID, field_name: str
) -> PartialReplyHandler:
    """Return a handler that publishes a streaming reply's `field_name` to the account's sockets."""
    publisher = PartialTextPublisher(account_id=account_id, request_id=request_id)

    def publish_field(partial_reply: dict[str, Any]) -> None:
        # The partial reply is unvalidated, and its keys can arrive in any order.
        text = partial_reply.get(field_name)
        is_publishable = partial_reply.get("is_age_appropriate") is True
        publisher.publish(text if is_publishable and isinstance(text, str) else "")

    return publish_field
