import pytest

from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.vocabulary.tests.support import get_usage, update_profile
from wordglass.words.services.explanations import evict_explanation
from wordglass.words.tests.factories import build_explain_reply, build_explain_request


def test_entry_without_context_is_shared_across_accounts(
    explain, other_client, other_profile, ai_provider
):
    first_response = explain()

    second_response = other_client.post("/explain", build_explain_request(other_profile))

    assert second_response.json() == first_response.json()
    assert len(ai_provider.requests) == 1


def test_hit_counts_as_a_lookup(explain, api_client):
    explain()
    explain()

    assert get_usage(api_client, "lookups") == 2


def test_hit_is_refused_when_the_quota_is_spent(explain, account):
    UsageCounterFactory(account=account, lookups=19)
    explain()

    assert explain().status_code == 429


@pytest.mark.parametrize(
    "difference",
    [{"term": "fenster"}, {"lang": "sv"}, {"level": "C1"}, {"ageBand": "child6_9"}],
    ids=str,
)
def test_different_request_misses(explain, ai_provider, difference):
    explain()
    explain(**difference)

    assert len(ai_provider.requests) == 2


def test_different_explanation_language_misses(explain, profile, ai_provider):
    explain()
    update_profile(profile, explain_lang="tr")
    explain()

    assert len(ai_provider.requests) == 2


def test_different_model_misses(explain, settings, ai_provider):
    explain()
    settings.AI_MODEL = "newer-model"
    explain()

    assert len(ai_provider.requests) == 2


def test_child_profile_never_receives_the_adult_entry(explain, profile, ai_provider):
    explain()
    update_profile(profile, age_band="child6_9")
    ai_provider.enqueue_reply(build_explain_reply(is_age_appropriate=False))

    assert explain(ageBand="adult").json()["code"] == "word_unsuitable"


@pytest.mark.parametrize(
    ("first_context", "second_context"),
    [("Das Fenster.", "Das Fenster."), ("Das Fenster.", None), (None, "Das Fenster.")],
)
def test_request_with_context_neither_writes_nor_reads_the_cache(
    explain, ai_provider, first_context, second_context
):
    explain(context=first_context)
    explain(context=second_context)

    assert len(ai_provider.requests) == 2


def test_failure_is_not_cached(explain, ai_provider):
    ai_provider.enqueue_reply(build_explain_reply(is_word=False))
    explain()

    assert explain().status_code == 200


def test_eviction_removes_the_entry_at_any_level_and_age_band(explain, ai_provider):
    explain(level="C2", ageBand="teen14_17")

    evict_explanation(term="Fenster", lang="de", explain_lang="en")

    explain(level="C2", ageBand="teen14_17")
    assert len(ai_provider.requests) == 2


def test_eviction_keeps_other_terms(explain, ai_provider):
    explain()

    evict_explanation(term="Tür", lang="de", explain_lang="en")

    explain()
    assert len(ai_provider.requests) == 1
