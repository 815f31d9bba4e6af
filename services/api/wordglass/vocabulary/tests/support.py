"""Helpers that the tests of the words, scenes and tutor apps share."""

import json

from django.db import connection
from django.test.utils import CaptureQueriesContext

from wordglass.accounts.tests.factories import ProfileFactory

NON_ADULT_AGE_BANDS = ["child6_9", "child10_13", "teen14_17"]


def get_usage(client, quota):
    return client.get("/account").json()["usage"][quota]


def get_payload(provider_request):
    """Return the JSON object of a provider request's user message."""
    content = provider_request["messages"][1]["content"]
    return json.loads(content if isinstance(content, str) else content[0]["text"])


def get_instructions(provider_request):
    return provider_request["messages"][0]["content"]


def post_escaped_json(client, path, body):
    """Post `body` with \\u escapes, as JSON.stringify sends an unpaired surrogate."""
    return client.post(path, json.dumps(body), content_type="application/json")


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


def update_profile(profile, **fields):
    for name, value in fields.items():
        setattr(profile, name, value)
    profile.save()


def create_read_only_profile(first_profile):
    """Return a second profile of a free account, as a downgrade leaves it."""
    return ProfileFactory(account=first_profile.account)
