import http.client
from concurrent.futures import ThreadPoolExecutor

import pytest
from django import db

from tests.integration.client import get_status_and_code
from tests.waiting import TIMEOUT_SECONDS
from wordglass.scenes.tests.factories import build_photo
from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.words.tests.factories import build_change, build_metered_request

MAX_BODY_SIZE = 2 * 1024 * 1024


def sync_words(app, changes):
    return app.post(
        f"/profiles/{app.profile.id}/words/sync", json={"cursor": 0, "changes": changes}
    )


def get_invalid_fields(response):
    return list(response.json()["fields"])


def start_upload(app, header):
    """Send only the headers of a request without a token."""
    connection = http.client.HTTPConnection("127.0.0.1", app.base_url.port, TIMEOUT_SECONDS)
    connection.putrequest("POST", "/scenes/analyse")
    connection.putheader(*header)
    connection.endheaders()
    return connection


@pytest.mark.parametrize(
    ("field_name", "value"), [("term", "a" * 41), ("term", "123"), ("context", "a" * 401)]
)
def test_invalid_lookup_is_refused_before_the_provider(app, working_provider, field_name, value):
    response = app.look_up(app.build_lookup(**{field_name: value}))

    assert (get_invalid_fields(response), working_provider.requests) == ([field_name], [])


def test_long_suggestion_text_is_refused(app, profile):
    response = app.post("/suggest", json=build_metered_request(profile, text="a" * 8001))

    assert get_invalid_fields(response) == ["text"]


def test_large_body_is_refused_before_it_is_sent(app):
    connection = start_upload(app, ("Content-Length", str(MAX_BODY_SIZE + 1)))

    assert connection.getresponse().status == 413


def test_chunked_body_is_refused_before_it_ends(app):
    connection = start_upload(app, ("Transfer-Encoding", "chunked"))

    connection.send(b"%x\r\n%b\r\n" % (MAX_BODY_SIZE + 1, bytes(MAX_BODY_SIZE + 1)))

    assert connection.getresponse().status == 413


def test_large_photo_is_refused_from_its_header(app):
    header = build_photo(size=(4097, 8))[:700]

    assert "4096" in app.analyse_photo(header).json()["fields"]["photo"][0]


def test_large_sync_batch_is_refused(app):
    assert get_invalid_fields(sync_words(app, [build_change() for _ in range(201)])) == ["changes"]


def test_large_word_is_rejected_alone(app):
    result = sync_words(app, [build_change(explanation="a" * 8192), build_change()]).json()

    assert [change["code"] for change in result["rejected"]] == ["word_too_large"]
    assert len(result["changes"]) == 1


def test_word_beyond_the_profile_limit_is_rejected(app, profile):
    with db.connection.cursor() as cursor:
        cursor.execute(
            "INSERT INTO words_savedword (profile_id, word_id, revision, content) "
            "SELECT %s, gen_random_uuid(), revision, '{}' FROM generate_series(1, 50000) revision",
            [profile.id],
        )

    result = sync_words(app, [build_change()]).json()

    assert [change["code"] for change in result["rejected"]] == ["word_limit_reached"]


def test_rate_limit_is_shared_between_processes(app, second_app):
    # An invalid request counts toward the rate limit, and is faster than a lookup.
    for _ in range(60):
        app.post("/explain", json={})

    assert get_status_and_code(second_app.look_up()) == (429, "throttled")


def test_refusal_limit_is_enforced_before_the_provider(app, account, working_provider):
    UsageCounterFactory(account=account, refusals=50)

    assert get_status_and_code(app.look_up()) == (429, "throttled")
    assert working_provider.requests == []


def test_quota_holds_for_fifty_concurrent_lookups_across_processes(app, second_app):
    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(lambda client: client.look_up(), [app, second_app] * 25))

    assert sorted(response.status_code for response in responses) == [200] * 20 + [429] * 30
    assert app.get_usage() == 20
