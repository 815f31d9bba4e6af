"""Reads one streamed chat completion."""

import json
from collections.abc import Callable

import openai
import pydantic

from wordglass.common.errors import ApiError, ErrorCode

# Several times the longest valid reply; stops a model that repeats itself without end.
MAX_CONTENT_LENGTH = 50_000


class MalformedReplyError(Exception):
    """A reply that a second attempt may correct. The message never quotes the reply."""


class Delta(pydantic.BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(pydantic.BaseModel):
    delta: Delta | None = None
    finish_reason: str | None = None

    @property
    def is_refusal(self) -> bool:
        is_filtered = (self.finish_reason or "").startswith("content_filter")
        return is_filtered or bool(self.delta and self.delta.refusal)


class Chunk(pydantic.BaseModel):
    choices: list[Choice] | None = None


async def read_content(
    stream: openai.AsyncStream[object], on_content: Callable[[str], None]
) -> str:
    """Return the content of `stream`, and pass it to `on_content` each time that it grows."""
    content = ""
    finish_reason = None
    chunk_count = 0
    try:
        async for event in stream:
            chunk_count += 1
            for choice in Chunk.model_validate(event).choices or []:
                if choice.is_refusal:
                    raise ApiError(ErrorCode.CONTENT_REFUSED)
                finish_reason = choice.finish_reason or finish_reason
                if choice.delta and choice.delta.content:
                    content += choice.delta.content
                    on_content(content)
            if len(content) > MAX_CONTENT_LENGTH:
                raise MalformedReplyError(f"content exceeds {MAX_CONTENT_LENGTH} characters")
    except (json.JSONDecodeError, UnicodeDecodeError, pydantic.ValidationError):
        raise MalformedReplyError("malformed stream event") from None
    except openai.APIConnectionError:
        if chunk_count == 0:
            raise
        raise MalformedReplyError("connection dropped mid-stream") from None

    # A truncated stream, or an HTML body with status 200, shows only as a missing finish reason.
    if finish_reason in (None, "length"):
        raise MalformedReplyError(f"finish_reason is {finish_reason}")
    return content
