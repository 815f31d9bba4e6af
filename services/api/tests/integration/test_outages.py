import pytest
from websockets.exceptions import WebSocketException

from tests.integration.client import get_status_and_code, receive_event
from tests.waiting import wait_until

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture(autouse=True)
def recovery(deployment, app, second_app):
    yield
    deployment.start()
    wait_until_healthy(app)
    wait_until_healthy(second_app)


def wait_until_healthy(client):
    wait_until(lambda: client.get("/health").status_code == 200, "a healthy server")


def can_open_socket(client):
    try:
        with client.open_socket():
            return True
    except WebSocketException:
        return False


class TestRedisOutage:
    def test_ai_requests_get_503_and_are_free(self, deployment, app):
        deployment.redis.kill()

        assert get_status_and_code(app.look_up()) == UNAVAILABLE
        assert get_status_and_code(app.request_image()) == UNAVAILABLE
        assert set(app.get("/account").json()["usage"].values()) == {0}

    def test_sign_in_page_gets_503(self, deployment, app):
        deployment.redis.kill()

        response = app.get("/account/delete", headers={"Accept": "text/html"})

        assert response.status_code == 503
        assert "Something went wrong" in response.text

    def test_word_sync_keeps_working(self, deployment, app, profile):
        deployment.redis.kill()

        response = app.post(f"/profiles/{profile.id}/words/sync", json={"cursor": 0, "changes": []})

        assert response.status_code == 200

    def test_running_lookup_finishes(self, deployment, start_lookup):
        lookup = start_lookup()

        deployment.redis.kill()

        assert lookup.finish().status_code == 200

    def test_reconnecting_socket_receives_events_again(self, deployment, app):
        deployment.redis.restart()
        wait_until(lambda: can_open_socket(app), "a socket")

        with app.open_socket() as socket:
            app.look_up()

            assert receive_event(socket)["type"] == "completion.partial"

    def test_open_socket_receives_events_again(self, deployment, app, second_app):
        wait_until(lambda: can_open_socket(second_app), "a socket")
        with second_app.open_socket() as socket:
            deployment.redis.restart()
            wait_until(lambda: deployment.has_subscriber(app.profile.account), "a resubscription")

            app.look_up()

            assert receive_event(socket)["type"] == "completion.partial"

    def test_worker_runs_jobs_again(self, deployment, app):
        deployment.redis.restart()
        wait_until_healthy(app)

        assert app.wait_for_image(app.request_image().json()["id"]) == "ready"


class TestPostgresOutage:
    def test_server_answers_503_then_recovers(self, deployment, app):
        deployment.database_proxy.disable()
        assert get_status_and_code(app.look_up()) == UNAVAILABLE

        deployment.database_proxy.enable()
        wait_until_healthy(app)
        assert app.look_up().status_code == 200

    def test_interrupted_lookup_is_refunded(
        self, deployment, second_app, start_lookup, expire_pending_requests
    ):
        lookup = start_lookup()
        deployment.database_proxy.disable()
        assert get_status_and_code(lookup.finish()) == UNAVAILABLE

        deployment.database_proxy.enable()
        wait_until_healthy(second_app)
        expire_pending_requests()
        assert second_app.get_usage() == 0

    def test_worker_replaces_its_dropped_connections(self, deployment, app):
        app.wait_for_image(app.request_image().json()["id"])

        deployment.database_proxy.disable()
        deployment.database_proxy.enable()

        wait_until_healthy(app)
        assert app.wait_for_image(app.request_image().json()["id"]) == "ready"
