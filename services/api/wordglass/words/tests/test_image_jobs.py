import json
from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone
from PIL import Image

from wordglass.vocabulary.tests.support import NON_ADULT_AGE_BANDS, get_usage, update_profile
from wordglass.words.tasks import generate_word_image
from wordglass.words.tests.images import IMAGE_ID, get_status


@pytest.fixture
def generate_image(request_image):
    def request_and_run_job():
        request_image()
        generate_word_image(IMAGE_ID)

    return request_and_run_job


def test_finished_job_serves_a_jpeg(generate_image, api_client, ai_provider):
    ai_provider.enqueue_image()
    generate_image()

    response = api_client.get(f"/images/{IMAGE_ID}/content", headers={"Accept": "image/jpeg"})

    assert get_status(api_client) == "ready"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_prompt_quotes_the_sense_of_the_word(generate_image, ai_provider):
    generate_image()

    subject = json.loads(ai_provider.requests[0]["prompt"].splitlines()[-1])
    assert subject == {"word": "Schloss", "language": "German", "meaning": "A lock on a door."}


@pytest.mark.parametrize("age_band", [*NON_ADULT_AGE_BANDS, "adult"])
def test_prompt_is_child_safe_for_every_non_adult(generate_image, profile, ai_provider, age_band):
    update_profile(profile, age_band=age_band)

    generate_image()

    assert ("for a child" in ai_provider.requests[0]["prompt"]) == (age_band != "adult")


@pytest.mark.parametrize(
    ("status_code", "error_code", "expected_status"),
    [(400, "moderation_blocked", "refused"), (500, None, "failed")],
)
def test_unsuccessful_job_is_free(
    generate_image, api_client, ai_provider, status_code, error_code, expected_status
):
    ai_provider.enqueue_error(status_code, error_code)

    generate_image()

    assert get_status(api_client) == expected_status
    assert get_usage(api_client, "images") == 0


def test_storage_failure_fails_the_image_and_is_free(
    generate_image, api_client, ai_provider, settings
):
    settings.MEDIA_ROOT.write_text("a file, where the storage expects a directory")
    ai_provider.enqueue_image()

    with pytest.raises(NotADirectoryError):
        generate_image()

    assert get_status(api_client) == "failed"
    assert get_usage(api_client, "images") == 0


def test_failed_image_can_be_requested_again(generate_image, api_client, ai_provider):
    ai_provider.enqueue_error(500)
    ai_provider.enqueue_image()

    generate_image()
    generate_image()

    assert get_status(api_client) == "ready"


def test_repeated_request_and_job_generate_once(generate_image, api_client, ai_provider):
    ai_provider.enqueue_image()

    generate_image()
    generate_image()

    assert len(ai_provider.requests) == 1
    assert get_usage(api_client, "images") == 1


def test_job_that_starts_after_the_timeout_calls_no_provider(
    request_image, working_provider, time_machine
):
    request_image()
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    generate_word_image(IMAGE_ID)

    assert working_provider.requests == []


def test_queued_job_calls_no_provider_after_consent_is_withdrawn(
    request_image, api_client, working_provider
):
    request_image()
    api_client.patch("/account", {"aiConsentProvider": None})

    generate_word_image(IMAGE_ID)

    assert working_provider.requests == []
