import pytest

from tests.integration.client import get_status_and_code
from tests.mock_provider import build_image_response
from tests.waiting import wait_until


@pytest.fixture
def interrupted_lookup(deployment, start_lookup):
    lookup = start_lookup()
    deployment.servers[0].kill()
    return lookup


@pytest.fixture
def interrupted_image_id(deployment, app, working_provider):
    working_provider.enqueue_paused(build_image_response())
    image_id = app.request_image().json()["id"]
    wait_until(lambda: working_provider.requests, "the image job")
    deployment.worker.kill()
    return image_id


def test_lookup_of_a_killed_server_is_refunded(
    interrupted_lookup, second_app, expire_pending_requests
):
    expire_pending_requests()

    assert second_app.get_usage() == 0


def test_retry_on_the_surviving_server_is_charged_once(
    interrupted_lookup, second_app, expire_pending_requests
):
    early_response = second_app.look_up(interrupted_lookup.body)
    expire_pending_requests()
    late_response = second_app.look_up(interrupted_lookup.body)

    assert get_status_and_code(early_response) == (409, "request_in_progress")
    assert late_response.status_code == 200
    assert second_app.get_usage() == 1


def test_job_of_a_killed_worker_is_redelivered_and_charged_once(
    deployment, app, interrupted_image_id
):
    # Stands in for the visibility timeout: the broker scores each delivery with its time.
    with deployment.connect_redis() as broker:
        broker.zadd("unacked_index", dict.fromkeys(broker.zrange("unacked_index", 0, -1), 1))

    deployment.worker.restart()

    assert app.wait_for_image(interrupted_image_id) == "ready"
    assert app.get_usage("images") == 1


def test_job_that_no_worker_finishes_is_refunded(
    app, interrupted_image_id, expire_pending_requests
):
    expire_pending_requests()

    assert app.get_usage("images") == 0
