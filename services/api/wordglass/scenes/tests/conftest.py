from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from wordglass.scenes.tests.factories import build_analyse_reply, build_photo


@pytest.fixture
def analyse(api_client, profile, ai_provider):
    """Upload a photo as `profile`. The provider finds one cup unless a test enqueues a reply."""
    ai_provider.default_reply = build_analyse_reply()

    def post_photo(photo=None, **overrides):
        fields = {
            "requestId": uuid4(),
            "profileId": profile.id,
            "lang": "de",
            "photo": SimpleUploadedFile("photo.jpg", build_photo() if photo is None else photo),
        }
        return api_client.post("/scenes/analyse", fields | overrides, format="multipart")

    return post_photo
