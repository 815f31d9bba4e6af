from unittest import mock

import pytest
import redis.exceptions
from django.core.cache.backends.locmem import LocMemCache

from config.errors import group_messages
from wordglass.common.errors import STATUS_CODES, ErrorCode


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def fail_cache_reads(error):
    return mock.patch.object(LocMemCache, "get", side_effect=error)


def test_every_error_code_has_a_status():
    assert set(STATUS_CODES) == set(ErrorCode)


def test_missing_token_gets_401(anonymous_client):
    assert get_status_and_code(anonymous_client.get("/account")) == (401, "not_authenticated")


def test_unknown_path_gets_a_json_error(client):
    assert get_status_and_code(client.get("/unknown")) == (404, "not_found")


def test_browser_gets_an_error_page(client):
    response = client.get("/unknown", headers={"Accept": "text/html,*/*;q=0.8"})

    assert "<h1>Page not found</h1>" in response.text


def test_unsupported_method_gets_a_json_error(api_client):
    assert get_status_and_code(api_client.put("/account")) == (405, "invalid_input")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[]", b"null", b"[" * 100_000],
    ids=["truncated", "not UTF-8", "array", "null", "deeply nested"],
)
def test_body_that_is_not_a_json_object_gets_400(api_client, body):
    response = api_client.post("/profiles", body, content_type="application/json")

    assert get_status_and_code(response) == (400, "invalid_input")


def test_charset_that_is_not_a_text_encoding_gets_400(api_client):
    response = api_client.generic("POST", "/profiles", b"{}", "application/json; charset=hex")

    assert get_status_and_code(response) == (400, "invalid_input")


def test_nested_messages_are_grouped_by_top_level_field():
    detail = {"changes": [{}, {"id": ["Invalid."]}]}

    assert group_messages(detail) == {"changes": ["id: Invalid."]}


def test_unexpected_exception_gets_500_without_its_message(anonymous_client):
    anonymous_client.raise_request_exception = False

    with fail_cache_reads(RuntimeError("internal")):
        response = anonymous_client.get("/health")

    assert get_status_and_code(response) == (500, "server_error")
    assert "internal" not in response.text


def test_health_reports_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_cache(anonymous_client):
    with fail_cache_reads(redis.exceptions.ConnectionError):
        response = anonymous_client.get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")
