import pytest

from wordglass.words.tests.factories import WordImageFactory


@pytest.mark.parametrize("path", ["/account", "/profiles", "/images/{}/content", "/account/delete"])
def test_response_forbids_caching(api_client, profile, path):
    image = WordImageFactory(profile=profile)

    response = api_client.get(path.format(image.id))

    assert "no-store" in response.get("Cache-Control", "")


def test_static_file_allows_caching(client):
    response = client.get("/static/common/pages.css")

    assert response.status_code == 200
    assert "no-store" not in response["Cache-Control"]
