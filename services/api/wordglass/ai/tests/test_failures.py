"""Each way that a provider fails, as the app sees it through POST /explain."""

import io
import json

import pytest
from django.core.management import CommandError, call_command

from tests.mock_provider import (
    MockResponse,
    build_content_events,
    build_error_response,
    build_event,
    build_json_response,
    build_reply_response,
    build_text_response,
)
from tests.support import find_free_port
from wordglass.words.tests.factories import build_explain_reply, build_explain_request

REPLY_TEXT = json.dumps(build_explain_reply())
FIRST_EVENTS = build_content_events(REPLY_TEXT)[:3]

MALFORMED_RESPONSES = {
    "invalid JSON": build_text_response("Sure! Here is the word."),
    "schema mismatch": build_reply_response({"explanation": "A window."}),
    "empty content": build_text_response(""),
    "NUL character": build_reply_response(build_explain_reply(lemma="Fen\0ster")),
    "finish reason length": build_text_response(REPLY_TEXT, finish_reason="length"),
    "no finish reason": MockResponse(build_content_events(REPLY_TEXT)),
    "dropped mid-stream": MockResponse(FIRST_EVENTS, is_dropped=True),
    "malformed event": MockResponse([*FIRST_EVENTS, "data: {not json\n\n"]),
    "event of another shape": MockResponse(['data: {"choices": 1}\n\n']),
    "endless content": MockResponse([build_event({"content": " " * 60_000})]),
    "HTML with status 200": MockResponse(["<html>Gateway</html>"], content_type="text/html"),
    "error with status 200": build_error_response(200),
}
REFUSAL_RESPONSES = {
    "refusal": MockResponse([build_event({"refusal": "No."}), build_event({}, "stop")]),
    "content filter": build_text_response(REPLY_TEXT, finish_reason="content_filter"),
    "filter without a delta": MockResponse([build_event(None, "content_filter: PROHIBITED")]),
}
UNAVAILABLE_RESPONSES = {
    "429": build_error_response(429),
    "500": build_error_response(500),
    "503": build_error_response(503),
    "dropped before the first chunk": MockResponse([], is_dropped=True),
    "error event": MockResponse([*FIRST_EVENTS, 'data: {"error": {"message": "Busy"}}\n\n']),
}
REJECTION_RESPONSES = {
    "400 with an array": build_json_response([{"error": {"code": 400}}], 400),
    "400 with an object as its code": build_json_response({"error": {"code": {"id": 1}}}, 400),
    "401": build_error_response(401, "invalid_api_key"),
    "403": build_error_response(403),
    "404 with plain text": MockResponse(["Not found"], 404, "text/plain"),
}


@pytest.fixture
def look_up(api_client, profile):
    """Return the status, the error code and the number of lookups charged."""

    def send_request():
        response = api_client.post("/explain", build_explain_request(profile))
        lookup_count = api_client.get("/account").json()["usage"]["lookups"]
        return response.status_code, response.json().get("code"), lookup_count

    return send_request


@pytest.mark.parametrize("case", MALFORMED_RESPONSES)
def test_malformed_reply_is_retried_and_charged_once(working_provider, look_up, case):
    working_provider.enqueue(MALFORMED_RESPONSES[case])

    assert look_up() == (200, None, 1)
    assert len(working_provider.requests) == 2


@pytest.mark.parametrize("case", MALFORMED_RESPONSES)
def test_second_malformed_reply_gives_502(working_provider, look_up, case):
    working_provider.enqueue(MALFORMED_RESPONSES[case], MALFORMED_RESPONSES[case])

    assert look_up() == (502, "provider_error", 0)


@pytest.mark.parametrize("case", REFUSAL_RESPONSES)
def test_refusal_gives_422_without_a_retry(working_provider, look_up, case):
    working_provider.enqueue(REFUSAL_RESPONSES[case])

    assert look_up() == (422, "content_refused", 0)


@pytest.mark.parametrize("case", UNAVAILABLE_RESPONSES)
def test_unavailable_provider_gives_503_without_a_retry(working_provider, look_up, case):
    working_provider.enqueue(UNAVAILABLE_RESPONSES[case])

    assert look_up() == (503, "service_unavailable", 0)


def test_refused_connection_gives_503(settings, look_up):
    settings.AI_BASE_URL = f"http://127.0.0.1:{find_free_port()}/v1"

    assert look_up() == (503, "service_unavailable", 0)


@pytest.mark.parametrize("pause_index", [0, 3])
def test_stalled_stream_gives_504(working_provider, settings, look_up, pause_index):
    settings.AI_COMPLETION_TIMEOUT_SECONDS = 0.3
    working_provider.enqueue_paused(build_text_response(REPLY_TEXT), pause_index)

    assert look_up() == (504, "provider_timeout", 0)


@pytest.mark.parametrize("case", REJECTION_RESPONSES)
def test_other_4xx_gives_502_and_logs_a_configuration_error(
    working_provider, look_up, caplog, case
):
    working_provider.enqueue(REJECTION_RESPONSES[case])

    assert look_up() == (502, "provider_error", 0)
    assert "configuration error" in caplog.text


def test_provider_check_reports_every_task(working_provider):
    output = io.StringIO()

    call_command("check_ai_provider", stdout=output)

    results = {line.split()[0]: line.split()[-1] for line in output.getvalue().splitlines()}
    assert results == dict.fromkeys([*working_provider.default_replies_by_task, "word_image"], "ok")


def test_provider_check_names_the_failed_task(working_provider):
    working_provider.has_default_image = False

    with pytest.raises(CommandError, match=r"Failed tasks: word_image\."):
        call_command("check_ai_provider", stdout=io.StringIO())
