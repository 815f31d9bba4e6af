import io

import pytest
from PIL import Image

from tests.mock_provider import (
    MockResponse,
    build_error_response,
    build_image_response,
    build_json_response,
)
from wordglass.ai.images import generate_image
from wordglass.common.errors import ApiError


def generate_decoded_image():
    return Image.open(io.BytesIO(generate_image(prompt="A lighthouse")))


def test_image_is_downscaled_to_a_jpeg(ai_provider):
    ai_provider.enqueue_image()

    image = generate_decoded_image()

    assert (image.format, image.size) == ("JPEG", (512, 512))


def test_transparent_pixels_become_white(ai_provider):
    ai_provider.enqueue(build_image_response(Image.new("RGBA", (64, 64))))

    assert generate_decoded_image().getpixel((0, 0)) == (255, 255, 255)


def test_request_uses_the_image_settings(ai_provider):
    ai_provider.enqueue_image()

    generate_decoded_image()

    assert ai_provider.request_headers[0]["Authorization"] == "Bearer image-key"
    assert ai_provider.requests == [
        {"model": "image-model", "prompt": "A lighthouse", "size": "1024x1024"}
    ]


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        (build_error_response(400, "moderation_blocked"), "content_refused"),
        (build_error_response(400, "content_policy_violation"), "content_refused"),
        (build_error_response(429), "service_unavailable"),
        (build_error_response(401), "provider_error"),
        (build_json_response({"data": []}), "provider_error"),
        (build_json_response({"data": [{"url": "image.png"}]}), "provider_error"),
        (build_json_response({"data": [{"b64_json": "bm90IGFuIGltYWdl"}]}), "provider_error"),
        (MockResponse(["<html></html>"], content_type="text/html"), "provider_error"),
    ],
)
def test_failure_is_mapped_to_an_error_code(ai_provider, response, expected_code):
    ai_provider.enqueue(response)

    with pytest.raises(ApiError, match=expected_code):
        generate_decoded_image()


def test_stalled_provider_times_out(ai_provider, settings):
    settings.AI_IMAGE_TIMEOUT_SECONDS = 0.2
    ai_provider.enqueue_paused(build_image_response())

    with pytest.raises(ApiError, match="provider_timeout"):
        generate_decoded_image()
