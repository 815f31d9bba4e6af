"""The steps that a browser takes on the hosted sign-in pages."""

import re
from urllib.parse import parse_qs, urlsplit

from django.core import mail

# The example pair from appendix B of RFC 7636.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
REDIRECT_URI = "wordglass://auth"


def build_authorization_query(**overrides):
    return {
        "redirect_uri": REDIRECT_URI,
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
        "state": "app-state",
        **overrides,
    }


def start_authorization(client, **overrides):
    return client.get("/auth/authorize", build_authorization_query(**overrides), follow=True)


def request_code(client, email="maya@example.com"):
    return client.post("/auth/sign-in", {"email": email}, follow=True)


def find_code(text):
    return re.search(r"[A-Z]{4}-[A-Z]{4}", text)[0]


def read_emailed_code():
    return find_code(mail.outbox[-1].body)


def submit_code(client, code):
    """Return the first response that is a page or a redirect to the app."""
    response = client.post("/auth/code", {"code": code})
    while response.status_code == 302 and response.url.startswith("/"):
        response = client.get(response.url)
    return response


def sign_in(client, email="maya@example.com"):
    request_code(client, email)
    return submit_code(client, read_emailed_code())


def parse_redirect_query(response):
    return {name: values[0] for name, values in parse_qs(urlsplit(response.url).query).items()}
