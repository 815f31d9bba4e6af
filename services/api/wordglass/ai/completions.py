import base64
import functools
import json
import logging
from collections.abc import Callable, Mapping
from typing import Any, TypeVar

import openai
import pydantic
import pydantic_core
from asgiref.sync import async_to_sync
from django.conf import settings

from wordglass.ai.client import connect_provider
from wordglass.ai.stream import MalformedReplyError, read_content
from wordglass.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ReplyT = TypeVar("ReplyT", bound=pydantic.BaseModel)
PartialReplyHandler = Callable[[dict[str, Any]], None]

ATTEMPT_COUNT = 2


def request_completion(
    *,
    task_name: str,
    instructions: str,
    payload: Mapping[str, object],
    reply_model: type[ReplyT],
    jpeg: bytes | None = None,
    on_partial: PartialReplyHandler | None = None,
) -> ReplyT:
    """Return the provider's validated reply, retrying a malformed one once, or raise ApiError.

    `payload` is sent as JSON in the user message, so a reader's text never becomes an
    instruction. `on_partial` receives the unvalidated reply so far, and `{}` when an attempt
    fails. It runs on the event loop and must not block.
    """
    body = {
        **settings.AI_EXTRA_BODY,
        "model": settings.AI_MODEL if jpeg is None else settings.AI_VISION_MODEL,
        "messages": [
            {"role": "system", "content": instructions},
            {"role": "user", "content": build_user_content(payload, jpeg)},
        ],
        "response_format": build_response_format(task_name, reply_model),
        "stream": True,
    }
    # Under ASGI this runs on the server's event loop, where on_partial can publish directly.
    return async_to_sync(request_with_retry)(task_name, body, reply_model, on_partial)


def build_user_content(payload: Mapping[str, object], jpeg: bytes | None) -> object:
    text = json.dumps(payload, ensure_ascii=False)
    if jpeg is None:
        return text
    url = f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
    return [{"type": "text", "text": text}, {"type": "image_url", "image_url": {"url": url}}]


@functools.cache
def build_response_format(task_name: str, reply_model: type[pydantic.BaseModel]) -> object:
    schema = openai.pydantic_function_tool(reply_model)["function"]["parameters"]
    return {
        "type": "json_schema",
        "json_schema": {"name": task_name, "strict": True, "schema": schema},
    }


async def request_with_retry(
    task_name: str,
    body: Mapping[str, object],
    reply_model: type[ReplyT],
    on_partial: PartialReplyHandler | None,
) -> ReplyT:
    async with connect_provider(
        base_url=settings.AI_BASE_URL,
        api_key=settings.AI_API_KEY,
        timeout_seconds=settings.AI_COMPLETION_TIMEOUT_SECONDS,
    ) as client:
        for attempt in range(1, ATTEMPT_COUNT + 1):
            try:
                return await request_reply(client, body, reply_model, on_partial)
            except MalformedReplyError as error:
                logger.warning("Malformed %s reply on attempt %d: %s", task_name, attempt, error)
    raise ApiError(ErrorCode.PROVIDER_ERROR)


async def request_reply(
    client: openai.AsyncOpenAI,
    body: Mapping[str, object],
    reply_model: type[ReplyT],
    on_partial: PartialReplyHandler | None,
) -> ReplyT:
    def report_content(content: str) -> None:
        if on_partial:
            on_partial(parse_partial_reply(content))

    # The SDK's typed chunks cost more CPU time than the rest of the request.
    stream = await client.post(
        "/chat/completions",
        body=body,
        cast_to=object,
        stream=True,
        stream_cls=openai.AsyncStream[object],
    )
    try:
        async with stream:
            return parse_reply(await read_content(stream, report_content), reply_model)
    except BaseException:  # Includes the cancellation that the timeout causes.
        report_content("")
        raise


def parse_reply(content: str, reply_model: type[ReplyT]) -> ReplyT:
    if "\\u0000" in content:
        raise MalformedReplyError("content has a NUL character, which PostgreSQL cannot store")
    try:
        return reply_model.model_validate_json(content)
    except pydantic.ValidationError as error:
        error_types = sorted({details["type"] for details in error.errors()})
        raise MalformedReplyError(f"validation failed with {error_types}") from None


def parse_partial_reply(content: str) -> dict[str, Any]:
    """Return the fields of the incomplete JSON object in `content`, or {} if it is not one."""
    try:
        reply = pydantic_core.from_json(content, allow_partial="trailing-strings")
    except ValueError:
        return {}
    return reply if isinstance(reply, dict) else {}
