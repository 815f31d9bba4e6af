import json
from contextlib import contextmanager
from datetime import timedelta

import httpx2
from rest_framework_simplejwt.tokens import AccessToken
from websockets.sync.client import connect

from tests.waiting import TIMEOUT_SECONDS, wait_until
from wordglass.scenes.tests.factories import build_photo
from wordglass.words.tests.factories import build_explain_request, build_metered_request

# The header that a TLS-terminating proxy adds.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
CONTEXT = "Sie macht das Fenster zu."


def create_access_token(account, lifetime=timedelta(minutes=15)):
    token = AccessToken.for_user(account)
    token.set_exp(lifetime=lifetime)
    return str(token)


class AppClient(httpx2.Client):
    """The app's requests to one server process, for one profile."""

    def __init__(self, port, profile):
        # Connections are not reused, because the tests kill the servers.
        headers = {**PROXY_HEADERS, "Connection": "close"}
        super().__init__(
            base_url=f"http://127.0.0.1:{port}",
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=False,
        )
        self.profile = profile
        self.set_access_token(create_access_token(profile.account))

    def set_access_token(self, access_token):
        self.access_token = access_token
        self.headers["Authorization"] = f"Bearer {access_token}"

    def get_usage(self, quota="lookups"):
        return self.get("/account").json()["usage"][quota]

    def build_lookup(self, **overrides):
        # A lookup with a context bypasses the shared cache, so it always reaches the provider.
        return build_explain_request(self.profile, **{"context": CONTEXT, **overrides})

    def look_up(self, body=None):
        return self.post("/explain", json=body or self.build_lookup())

    def analyse_photo(self, photo=None):
        files = {"photo": ("photo.jpg", photo or build_photo())}
        return self.post("/scenes/analyse", data=build_metered_request(self.profile), files=files)

    def request_image(self):
        body = build_metered_request(self.profile, term="Fenster", explanation=CONTEXT)
        return self.post("/image", json=body)

    def wait_for_image(self, image_id):
        """Return the image's status once it is no longer pending."""

        def get_status():
            return self.get(f"/images/{image_id}").json()["status"]

        wait_until(lambda: get_status() != "pending", f"image {image_id}")
        return get_status()

    @contextmanager
    def open_socket(self):
        url = f"ws://127.0.0.1:{self.base_url.port}/events"
        with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, ping_interval=None) as socket:
            socket.send(json.dumps({"accessToken": self.access_token}))
            assert receive_event(socket) == {"type": "ready"}
            yield socket


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def get_status_and_code(response):
    return response.status_code, response.json().get("code")
