"""The connection to an OpenAI-compatible provider, and the mapping of its failures."""

import asyncio
import logging
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import openai

from wordglass.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Loading the CA certificates takes tens of milliseconds, so every client shares one context.
SSL_CONTEXT = ssl.create_default_context()
REFUSAL_ERROR_CODES = {"content_filter", "content_policy_violation", "moderation_blocked"}


@asynccontextmanager
async def connect_provider(
    *, base_url: str, api_key: str, timeout_seconds: float
) -> AsyncIterator[openai.AsyncOpenAI]:
    """Yield a client, cancel the block after `timeout_seconds`, and raise failures as ApiError.

    A client is bound to its event loop, and a Celery task runs a new loop, so each call has its
    own client. The SDK's timeout is off: it applies per read and would not stop a slow stream.
    """
    try:
        async with (
            asyncio.timeout(timeout_seconds),
            openai.AsyncOpenAI(
                base_url=base_url,
                api_key=api_key,
                max_retries=0,
                timeout=None,
                # aiohttp reads a stream with less CPU time than the default transport.
                http_client=openai.DefaultAioHttpClient(verify=SSL_CONTEXT),
            ) as client,
        ):
            yield client
    except TimeoutError:
        logger.warning("AI provider exceeded the timeout of %s s", timeout_seconds)
        raise ApiError(ErrorCode.PROVIDER_TIMEOUT) from None
    except openai.APIError as error:
        # The provider's message can quote the reader's text, so it is neither logged nor chained.
        raise convert_provider_error(error) from None


def convert_provider_error(error: openai.APIError) -> ApiError:
    """Map `error` to an ApiError. The app gives 401, 403 and 429 meanings of its own."""
    if error.code in REFUSAL_ERROR_CODES:
        return ApiError(ErrorCode.CONTENT_REFUSED)
    status_code = error.status_code if isinstance(error, openai.APIStatusError) else None
    if status_code is None or status_code == 429 or status_code >= 500:
        logger.warning("AI provider unavailable: %s, status %s", type(error).__name__, status_code)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The AI provider is unavailable.")
    logger.error("AI provider configuration error: status %s; check the AI_* settings", status_code)
    return ApiError(ErrorCode.PROVIDER_ERROR, "The AI provider rejected the request.")
