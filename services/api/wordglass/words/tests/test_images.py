import json
from datetime import timedelta
from io import BytesIO
from unittest import mock
from uuid import uuid4

import kombu.exceptions
import pytest
from django.utils import timezone
from PIL import Image

from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.vocabulary.tests.support import NON_ADULT_AGE_BANDS, get_usage, update_profile
from wordglass.words.tasks import generate_word_image
from wordglass.words.tests.factories import WordImageFactory, build_metered_request

IMAGE_ID = str(uuid4())


@pytest.fixture(autouse=True)
def queue_job():
    """Replaces the broker, so that a test decides when the worker runs."""
    with mock.patch.object(generate_word_image, "delay") as delay:
        yield delay


@pytest.fixture
def request_image(api_client, profile):
    fields = {"requestId": IMAGE_ID, "term": "Schloss", "explanation": "A lock on a door."}
    return lambda **overrides: api_client.post(
        "/image", build_metered_request(profile, **fields | overrides)
    )


@pytest.fixture
def generate_image(request_image):
    def request_and_run_job():
        request_image()
        generate_word_image(IMAGE_ID)

    return request_and_run_job


def get_status(client):
    return client.get(f"/images/{IMAGE_ID}").json()["status"]


def test_request_queues_a_job_under_the_request_id(request_image, queue_job):
    response = request_image()

    assert (response.status_code, response.json()) == (202, {"id": IMAGE_ID, "status": "pending"})
    queue_job.assert_called_once_with(IMAGE_ID)


def test_finished_job_serves_a_jpeg(generate_image, api_client, ai_provider):
    ai_provider.enqueue_image()
    generate_image()

    response = api_client.get(f"/images/{IMAGE_ID}/content", headers={"Accept": "image/jpeg"})

    assert get_status(api_client) == "ready"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_pending_image_has_no_content(request_image, api_client):
    request_image()

    assert api_client.get(f"/images/{IMAGE_ID}/content").status_code == 404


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


def test_repeat_of_a_pending_request_is_a_conflict(request_image):
    request_image()

    assert request_image().json()["code"] == "request_in_progress"


def test_request_id_cannot_be_reused_for_another_word(request_image):
    request_image()

    assert list(request_image(term="Burg").json()["fields"]) == ["requestId"]


def test_lost_job_reads_as_failed_and_is_refunded(request_image, api_client, time_machine):
    request_image()

    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    assert get_status(api_client) == "failed"
    assert get_usage(api_client, "images") == 0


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


def test_unreachable_broker_gives_503_and_is_free(request_image, api_client, queue_job):
    queue_job.side_effect = kombu.exceptions.OperationalError

    assert request_image().status_code == 503
    assert get_usage(api_client, "images") == 0


def test_spent_quota_leaves_no_image(request_image, api_client, account):
    UsageCounterFactory(account=account, images=2)

    assert request_image().json()["quota"] == "images"
    assert api_client.get(f"/images/{IMAGE_ID}").status_code == 404


@pytest.mark.parametrize("path", ["/images/{}", "/images/{}/content"])
def test_another_accounts_image_is_not_found(api_client, other_profile, path):
    image = WordImageFactory(profile=other_profile)

    assert api_client.get(path.format(image.id)).status_code == 404


def test_another_accounts_image_id_cannot_be_taken_over(request_image, other_profile):
    WordImageFactory(id=IMAGE_ID, profile=other_profile, status="failed")

    assert request_image().status_code == 404
