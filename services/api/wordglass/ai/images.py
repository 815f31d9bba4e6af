import base64
import io
import logging

import pydantic
from asgiref.sync import async_to_sync
from django.conf import settings
from PIL import Image, ImageOps

from wordglass.ai.client import connect_provider
from wordglass.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# GPT image models offer no size below 1024 px.
REQUESTED_SIZE = "1024x1024"
OUTPUT_SIZE = (512, 512)


class GeneratedImage(pydantic.BaseModel):
    b64_json: str


class ImageReply(pydantic.BaseModel):
    """A reply with only a URL is invalid: the server never fetches an address from a reply."""

    data: list[GeneratedImage] = pydantic.Field(min_length=1)


def generate_image(*, prompt: str) -> bytes:
    """Return a 512 px square JPEG for `prompt`, or raise ApiError."""
    body = async_to_sync(request_image)(prompt)
    try:
        reply = ImageReply.model_validate_json(body)
        return convert_to_jpeg(base64.b64decode(reply.data[0].b64_json))
    except (ValueError, OSError, Image.DecompressionBombError) as error:
        logger.warning("Malformed image reply: %s", type(error).__name__)
        raise ApiError(ErrorCode.PROVIDER_ERROR) from None


async def request_image(prompt: str) -> bytes:
    async with connect_provider(
        base_url=settings.AI_IMAGE_BASE_URL,
        api_key=settings.AI_IMAGE_API_KEY,
        timeout_seconds=settings.AI_IMAGE_TIMEOUT_SECONDS,
    ) as client:
        response = await client.images.with_raw_response.generate(
            model=settings.AI_IMAGE_MODEL, prompt=prompt, size=REQUESTED_SIZE
        )
        return response.content


def convert_to_jpeg(content: bytes) -> bytes:
    with Image.open(io.BytesIO(content), formats=["PNG", "JPEG", "WEBP"]) as source:
        image = ImageOps.fit(source.convert("RGBA"), OUTPUT_SIZE, Image.Resampling.LANCZOS)
    # JPEG has no alpha channel; without a background, transparent pixels turn black.
    background = Image.new("RGB", OUTPUT_SIZE, "white")
    background.paste(image, mask=image)
    output = io.BytesIO()
    background.save(output, "JPEG", quality=85)
    return output.getvalue()
