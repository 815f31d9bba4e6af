import unicodedata

import pytest

from wordglass.vocabulary.tests.support import get_payload, get_usage, update_profile
from wordglass.words.tests.factories import build_metered_request


@pytest.fixture
def suggest(api_client, profile, ai_provider):
    def post_text(text, *, provider_terms=()):
        suggestions = [{"term": term, "gloss": "a gloss"} for term in provider_terms]
        ai_provider.enqueue_reply({"suggestions": suggestions})
        return api_client.post("/suggest", build_metered_request(profile, text=text))

    return post_text


def list_terms(response):
    return [suggestion["term"] for suggestion in response.json()["suggestions"]]


def test_returns_suggestions_for_one_unit_of_quota(suggest, api_client):
    response = suggest("Der Leuchtturm blinkt.", provider_terms=["Leuchtturm"])

    assert response.json() == {"suggestions": [{"term": "Leuchtturm", "gloss": "a gloss"}]}
    assert get_usage(api_client, "suggestions") == 1


def test_provider_receives_the_profiles_age_band_and_level(suggest, profile, ai_provider):
    update_profile(profile, age_band="child10_13", level="A2")

    suggest("Der Leuchtturm blinkt.")

    assert get_payload(ai_provider.requests[0]) == {
        "text": "Der Leuchtturm blinkt.",
        "lang": "de",
        "explain_lang": "en",
        "level": "A2",
        "age_band": "child10_13",
    }


@pytest.mark.parametrize(
    ("text", "provider_terms", "expected_terms"),
    [
        ("Der Leuchtturm blinkt.", ["Turm", "Hafen", "blinkt"], ["blinkt"]),
        ("Der Leuchtturm blinkt.", ["leuchtturm", "Leuchtturm"], ["Leuchtturm"]),
        ("Suppe 12", ["12", "Suppe"], ["Suppe"]),
        ("Aujourd’hui, l’étagère.", ["aujourd'hui", "étagère"], ["Aujourd’hui", "étagère"]),
        (unicodedata.normalize("NFD", "Une écluse."), ["écluse"], ["écluse"]),
    ],
    ids=["absent", "duplicate", "no letter", "apostrophes", "decomposed accents"],
)
def test_keeps_only_words_of_the_text(suggest, text, provider_terms, expected_terms):
    assert list_terms(suggest(text, provider_terms=provider_terms)) == expected_terms


def test_extra_suggestions_are_cut(suggest):
    terms = [f"Wort{letter}" for letter in "abcdefghijkl"]

    assert list_terms(suggest(" ".join(terms), provider_terms=terms)) == terms[:10]


def test_empty_result_is_free(suggest, api_client):
    response = suggest("12,50 €")

    assert (response.status_code, response.json()) == (200, {"suggestions": []})
    assert get_usage(api_client, "suggestions") == 0


def test_provider_failure_is_not_reported_as_an_empty_result(suggest, ai_provider):
    ai_provider.enqueue_error(500)

    assert suggest("Der Leuchtturm blinkt.").status_code == 503


@pytest.mark.parametrize("text", ["", " \n", "a" * 8001], ids=["empty", "blank", "too long"])
def test_invalid_text_is_named(suggest, text):
    assert list(suggest(text).json()["fields"]) == ["text"]


def test_another_accounts_profile_is_not_found(other_client, profile):
    response = other_client.post("/suggest", build_metered_request(profile, text="Der Hafen."))

    assert response.status_code == 404
