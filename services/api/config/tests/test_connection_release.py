"""A request holds no pooled database connection while it waits for another service."""

import pytest
from django.core.files.storage import FileSystemStorage
from django.core.mail import EmailMessage
from django.db import connection

from dev.billing import FakePurchaseVerifier
from wordglass.accounts.tests.sign_in import request_code
from wordglass.words.tests.factories import WordImageFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def record_connections(monkeypatch):
    """Return a list that receives the open connection, or None, at each call of a method."""

    def wrap_method(owner, method_name):
        connections = []
        method = getattr(owner, method_name)

        def call_method(*args, **kwargs):
            connections.append(connection.connection)
            return method(*args, **kwargs)

        monkeypatch.setattr(owner, method_name, call_method)
        return connections

    return wrap_method


def test_sending_a_sign_in_code_holds_no_connection(client, record_connections):
    connections = record_connections(EmailMessage, "send")

    request_code(client)

    assert connections == [None]


def test_verifying_a_purchase_holds_no_connection(api_client, record_connections):
    connections = record_connections(FakePurchaseVerifier, "verify_purchase")

    api_client.post("/purchases", {"purchaseToken": "token"})

    assert connections == [None]


def test_reading_an_image_holds_no_connection(api_client, profile, record_connections):
    image = WordImageFactory(profile=profile)
    connections = record_connections(FileSystemStorage, "open")

    api_client.get(f"/images/{image.id}/content")

    assert connections == [None]
