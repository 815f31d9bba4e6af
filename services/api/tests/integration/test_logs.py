from uuid import uuid4

import pytest

from tests.integration.client import CONTEXT
from tests.mock_provider import build_json_response
from tests.scenario import create_resources
from tests.waiting import wait_until
from wordglass.words.tests.factories import build_change

# The first characters of every JSON web token, and of every JPEG in base64.
TOKEN_PREFIX = "eyJ"
JPEG_PREFIX = "/9j/"


@pytest.fixture
def read_logs(deployment, app):
    def read_flushed_logs():
        marker = f"/{uuid4()}"
        app.get(marker)
        wait_until(lambda: marker in deployment.read_logs(), "the access log")
        return deployment.read_logs()

    return read_flushed_logs


def test_logs_hold_no_text_photo_or_token(app, profile, working_provider, read_logs):
    conversation_id = create_resources(profile).conversation
    with app.open_socket():
        app.look_up()
    app.analyse_photo()
    app.post(
        f"/conversations/{conversation_id}/messages",
        json={"requestId": str(uuid4()), "text": CONTEXT},
    )
    app.post(f"/profiles/{profile.id}/words/sync", json={"cursor": 0, "changes": [build_change()]})
    app.wait_for_image(app.request_image().json()["id"])

    logs = read_logs()

    secrets = ["Fenster", JPEG_PREFIX, TOKEN_PREFIX, "provider-secret"]
    assert [secret for secret in secrets if secret in logs] == []


@pytest.mark.parametrize("status", [200, 400, 500])
def test_logs_omit_text_that_a_failing_provider_quotes(app, working_provider, read_logs, status):
    working_provider.enqueue(build_json_response({"error": {"message": CONTEXT}}, status))
    working_provider.enqueue_reply({"explanation": CONTEXT})

    assert app.look_up().is_server_error
    assert "Fenster" not in read_logs()


def test_access_log_omits_the_login_hint(app, read_logs):
    app.get("/auth/authorize", params={"login_hint": "private-name@example.com"})

    assert "private-name" not in read_logs()
