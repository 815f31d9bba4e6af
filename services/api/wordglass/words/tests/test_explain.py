from uuid import uuid4

import pytest

from tests.support import create_api_client, run_concurrently
from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.vocabulary.tests.support import get_payload, get_usage, update_profile
from wordglass.words.tests.factories import (
    build_example_reply,
    build_explain_reply,
    build_explain_request,
)


def test_returns_the_entry(explain):
    response = explain(context="Sie macht das Fenster zu.")

    example = {
        "text": "Das Fenster ist offen.",
        "wordForm": "Fenster",
        "translation": "The window is open.",
    }
    assert response.json() == {
        "term": "Fenster",
        "lemma": "Fenster",
        "lang": "de",
        "explainLang": "en",
        "article": "das",
        "gender": "neuter",
        "partOfSpeech": "noun",
        "ipa": "ˈfɛnstɐ",
        "explanation": "An opening in a wall that lets light in.",
        "translation": "window",
        "examples": [example, example],
        "contextTranslation": "She closes the window.",
        "correctedTerm": None,
    }


def test_provider_receives_the_word_and_nothing_that_identifies_the_reader(explain, ai_provider):
    explain(term="macht", context="Sie macht das Fenster zu.", level="A2")

    assert get_payload(ai_provider.requests[0]) == {
        "term": "macht",
        "context": "Sie macht das Fenster zu.",
        "lang": "de",
        "explain_lang": "en",
        "level": "A2",
        "age_band": "adult",
    }


def test_reply_schema_starts_with_the_flags_and_the_explanation(explain, ai_provider):
    explain()

    schema = ai_provider.requests[0]["response_format"]["json_schema"]["schema"]
    assert list(schema["properties"])[:3] == ["is_age_appropriate", "is_word", "explanation"]


@pytest.mark.parametrize(
    ("profile_band", "requested_band", "expected_band"),
    [("child6_9", "adult", "child6_9"), ("teen14_17", "child10_13", "child10_13")],
)
def test_younger_age_band_applies(
    explain, profile, ai_provider, profile_band, requested_band, expected_band
):
    update_profile(profile, age_band=profile_band)

    explain(ageBand=requested_band)

    assert get_payload(ai_provider.requests[0])["age_band"] == expected_band


@pytest.mark.parametrize(
    ("age_band", "has_ipa"), [("child6_9", False), ("child10_13", False), ("teen14_17", True)]
)
def test_ipa_is_left_out_under_age_14(explain, age_band, has_ipa):
    assert (explain(ageBand=age_band).json()["ipa"] is not None) == has_ipa


def test_equal_languages_give_no_translations(explain, profile):
    update_profile(profile, explain_lang="de")

    entry = explain(context="Sie macht das Fenster zu.").json()

    assert entry["translation"] is None
    assert entry["contextTranslation"] is None
    assert entry["examples"][0]["translation"] is None


def test_misspelling_carries_the_corrected_term(explain, ai_provider):
    ai_provider.enqueue_reply(build_explain_reply(corrected_term="Fenster"))

    entry = explain(term="Fesnter").json()

    assert (entry["term"], entry["correctedTerm"]) == ("Fesnter", "Fenster")


def test_extra_examples_are_cut(explain, ai_provider):
    ai_provider.enqueue_reply(build_explain_reply(examples=[build_example_reply()] * 5))

    assert len(explain().json()["examples"]) == 3


def test_word_form_that_the_example_lacks_is_dropped(explain, ai_provider):
    examples = [build_example_reply(word_form="Tür")] * 2
    ai_provider.enqueue_reply(build_explain_reply(examples=examples))

    assert explain().json()["examples"][0]["wordForm"] is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"explanation": " "},
        {"examples": [build_example_reply()]},
        {"part_of_speech": "gerund"},
        {"examples": [build_example_reply(text="ü" * 900)] * 3},
    ],
    ids=["blank explanation", "one example", "unknown part of speech", "too large to sync"],
)
def test_incomplete_reply_gives_502_and_is_free(explain, api_client, ai_provider, overrides):
    ai_provider.default_reply = build_explain_reply(**overrides)

    assert explain().status_code == 502
    assert get_usage(api_client, "lookups") == 0


@pytest.mark.parametrize(
    ("age_band", "flag", "expected_code"),
    [
        ("adult", "is_word", "word_not_found"),
        ("child6_9", "is_age_appropriate", "word_unsuitable"),
        ("adult", "is_age_appropriate", "content_refused"),
    ],
)
def test_declined_word_is_free(explain, api_client, ai_provider, age_band, flag, expected_code):
    ai_provider.enqueue_reply(build_explain_reply(**{flag: False}, explanation="", examples=[]))

    response = explain(ageBand=age_band)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert get_usage(api_client, "lookups") == 0


def test_repeat_returns_the_entry_and_is_charged_once(explain, api_client):
    request_id = str(uuid4())

    first_response = explain(requestId=request_id, context="Das Fenster.")
    second_response = explain(requestId=request_id, context="Das Fenster.")

    assert second_response.json() == first_response.json()
    assert get_usage(api_client, "lookups") == 1


def test_refused_lookup_leaves_counter_unchanged(explain, api_client, account):
    UsageCounterFactory(account=account, lookups=20)

    response = explain()

    assert (response.status_code, response.json()["quota"]) == (429, "lookups")
    assert get_usage(api_client, "lookups") == 20


@pytest.mark.django_db(transaction=True)
def test_50_concurrent_lookups_on_the_free_plan_give_20_answers(profile, ai_provider):
    ai_provider.default_reply = build_explain_reply()

    def look_up():
        body = build_explain_request(profile, context="Das Fenster.")
        return create_api_client(profile.account).post("/explain", body).status_code

    assert sorted(run_concurrently(look_up, 50)) == [200] * 20 + [429] * 30


def test_another_accounts_profile_is_not_found(other_client, profile):
    assert other_client.post("/explain", build_explain_request(profile)).status_code == 404
