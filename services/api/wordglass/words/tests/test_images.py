from datetime import timedelta

import kombu.exceptions
import pytest
from django.utils import timezone

from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.vocabulary.tests.support import get_usage
from wordglass.words.tests.factories import WordImageFactory
from wordglass.words.tests.images import IMAGE_ID, get_status


def test_request_queues_a_job_under_the_request_id(request_image, queue_job):
    response = request_image()

    assert (response.status_code, response.json()) == (202, {"id": IMAGE_ID, "status": "pending"})
    queue_job.assert_called_once_with(IMAGE_ID)


def test_pending_image_has_no_content(request_image, api_client):
    request_image()

    assert api_client.get(f"/images/{IMAGE_ID}/content").status_code == 404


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
