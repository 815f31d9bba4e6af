import http.client
import json
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from websockets.exceptions import ConnectionClosedError

from tests.integration.client import (
    AppClient,
    create_access_token,
    get_status_and_code,
    receive_event,
)
from tests.mock_provider import MockResponse, build_content_events
from tests.waiting import wait_until
from wordglass.accounts.tests.factories import ProfileFactory

IDLE_SECONDS = 61
SHORT_TOKEN_LIFETIME = timedelta(seconds=6)


@pytest.fixture(scope="module", autouse=True)
def idle_connection(shared_deployment):
    """Opened before this module's first test, so that the other tests fill its idle minute."""
    shared_deployment.start()
    client = AppClient(shared_deployment.server_ports[1], ProfileFactory())
    with client, client.open_socket() as socket:
        yield client, socket, time.monotonic()


def test_text_reaches_a_socket_on_another_process_before_the_response(second_app, start_lookup):
    with second_app.open_socket() as socket:
        lookup = start_lookup()

        event = receive_event(socket)

    assert event["requestId"] == lookup.body["requestId"]
    assert lookup.finish().json()["explanation"].startswith(event["text"])


def test_socket_never_receives_the_events_of_another_account(app, other_app):
    own_lookup = app.build_lookup()
    with app.open_socket() as socket, other_app.open_socket() as other_socket:
        other_app.look_up()
        receive_event(other_socket)

        app.look_up(own_lookup)

        assert receive_event(socket)["requestId"] == own_lookup["requestId"]


def test_stalled_provider_gives_504_and_is_free(app, start_lookup):
    response = start_lookup().response.result()

    assert get_status_and_code(response) == (504, "provider_timeout")
    assert app.get_usage() == 0


def test_dropped_stream_is_retried_and_charged_once(app, working_provider):
    working_provider.enqueue(MockResponse(build_content_events('{"is_word'), is_dropped=True))

    assert app.look_up().status_code == 200
    assert app.get_usage() == 1


def test_failure_clears_the_provisional_text(app, working_provider):
    content = '{"is_age_appropriate": true, "is_word": true, "explanation": "An'
    events = build_content_events(content)
    with app.open_socket() as socket:
        resume_event = working_provider.enqueue_paused(MockResponse(events), len(events))
        working_provider.enqueue_error(503)
        with ThreadPoolExecutor(1) as executor:
            executor.submit(app.look_up)
            first_text = receive_event(socket)["text"]
            resume_event.set()

            assert (first_text, receive_event(socket)["text"]) == ("An", "")


def test_lookup_is_stored_when_the_phone_disconnects(app, working_provider, pause_explanation):
    body, resume_event = app.build_lookup(), pause_explanation()
    connection = http.client.HTTPConnection("127.0.0.1", app.base_url.port)
    headers = {**app.headers, "Content-Type": "application/json"}
    connection.request("POST", "/explain", json.dumps(body), headers)
    wait_until(lambda: working_provider.requests, "the provider request")

    connection.close()
    assert get_status_and_code(app.look_up(body)) == (409, "request_in_progress")
    resume_event.set()

    wait_until(lambda: app.look_up(body).status_code == 200, "the stored result")
    assert (app.get_usage(), len(working_provider.requests)) == (1, 1)


def test_lookup_finishes_when_its_socket_drops(app, start_lookup):
    with app.open_socket() as socket:
        lookup = start_lookup()

        socket.close_socket()

    assert lookup.finish().status_code == 200


def test_lookup_finishes_when_its_token_expires(app, account, start_lookup):
    app.set_access_token(create_access_token(account, SHORT_TOKEN_LIFETIME))
    lookup = start_lookup()

    wait_until(lambda: app.get("/account").status_code == 401, "the token's expiry")

    assert lookup.finish().status_code == 200


def test_socket_closes_when_its_token_expires(app, account):
    app.set_access_token(create_access_token(account, SHORT_TOKEN_LIFETIME))

    with app.open_socket() as socket, pytest.raises(ConnectionClosedError, match="4401"):
        receive_event(socket)


def test_socket_receives_events_after_an_idle_minute(idle_connection):
    client, socket, start_time = idle_connection
    wait_until(lambda: time.monotonic() - start_time > IDLE_SECONDS, "the idle period")

    client.look_up()

    assert receive_event(socket)["type"] == "completion.partial"
