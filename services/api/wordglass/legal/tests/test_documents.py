import re

import pytest

from wordglass.common.choices import Language


def list_tags(client, path, language):
    return re.findall(r"<(\w+)", client.get(path, {"lang": language}).text)


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
@pytest.mark.parametrize("language", Language.values)
def test_translation_has_the_sections_and_links_of_the_english_text(client, path, language):
    assert list_tags(client, path, language) == list_tags(client, path, "en")


@pytest.mark.parametrize("language", Language.values)
def test_privacy_page_names_each_recipient_of_data(client, language):
    page = client.get("/privacy", {"lang": language}).text

    assert f'<html lang="{language}">' in page
    assert "<strong>Test AI</strong>" in page
    assert "Kit" in page


def test_language_defaults_to_the_browsers(client):
    page = client.get("/terms", headers={"Accept-Language": "sv-SE"}).text

    assert "<h1>Användarvillkor</h1>" in page


def test_chosen_language_carries_to_the_next_page(client):
    client.get("/terms", {"lang": "de"})

    assert "<h1>Datenschutz</h1>" in client.get("/privacy").text


def test_unsupported_language_falls_back_to_english(client):
    assert "<h1>Privacy</h1>" in client.get("/privacy", {"lang": "../x"}).text
