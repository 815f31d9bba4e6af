import hashlib
import json
from itertools import product
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.cache import cache

from wordglass.accounts.models import Profile
from wordglass.ai.completions import PartialReplyHandler
from wordglass.common.choices import AgeBand, Level
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.usage.models import Quota
from wordglass.usage.services.metering import execute_metered_request
from wordglass.vocabulary.entries import WordEntry, build_example
from wordglass.vocabulary.grammar import PartOfSpeech
from wordglass.vocabulary.partials import create_partial_reply_handler
from wordglass.words.completions import EXPLAIN_PROMPT_VERSION, request_explanation
from wordglass.words.replies import ExplainInput, ExplainReply

CACHE_TIMEOUT_SECONDS = 30 * 24 * 60 * 60
AGE_BANDS_WITHOUT_IPA = {AgeBand.CHILD_6_9, AgeBand.CHILD_10_13}


def explain_word(
    *,
    profile: Profile,
    request_id: UUID,
    term: str,
    context: str | None,
    lang: str,
    level: str,
    age_band: str,
) -> dict[str, Any]:
    """Return the WordEntry for `term` in `context`, for one lookup of the account's quota."""
    payload: ExplainInput = {
        "term": term,
        "context": context or None,
        "lang": lang,
        "explain_lang": profile.explain_lang,
        "level": level,
        # AgeBand is declared youngest first.
        "age_band": min(age_band, profile.age_band, key=AgeBand.values.index),
    }
    on_partial = create_partial_reply_handler(
        account_id=profile.account_id, request_id=request_id, field_name="explanation"
    )
    # A sentence is the reader's own text, so an entry made from one is never shared.
    get_entry = generate_entry if context else get_or_generate_shared_entry
    return execute_metered_request(
        profile=profile,
        request_id=request_id,
        quota=Quota.LOOKUPS,
        parameters=payload,
        generate=lambda: get_entry(payload=payload, on_partial=on_partial),
        store=dict,
    )


def evict_explanation(*, term: str, lang: str, explain_lang: str) -> None:
    """Remove `term` from the shared cache, at every level and age band."""
    cache.delete_many(
        [
            build_cache_key(
                {
                    "term": term,
                    "context": None,
                    "lang": lang,
                    "explain_lang": explain_lang,
                    "level": level,
                    "age_band": age_band,
                }
            )
            for level, age_band in product(Level.values, AgeBand.values)
        ]
    )


def build_cache_key(payload: ExplainInput) -> str:
    key_parts = json.dumps([payload, EXPLAIN_PROMPT_VERSION, settings.AI_MODEL], sort_keys=True)
    return f"explanation:{hashlib.sha256(key_parts.encode()).hexdigest()}"


def get_or_generate_shared_entry(
    *, payload: ExplainInput, on_partial: PartialReplyHandler
) -> WordEntry:
    cache_key = build_cache_key(payload)
    entry: WordEntry | None = cache.get(cache_key)
    if entry is None:
        entry = generate_entry(payload=payload, on_partial=on_partial)
        cache.set(cache_key, entry, CACHE_TIMEOUT_SECONDS)
    return entry


def generate_entry(*, payload: ExplainInput, on_partial: PartialReplyHandler) -> WordEntry:
    reply = request_explanation(payload=payload, on_partial=on_partial)
    if not reply.is_age_appropriate and payload["age_band"] == AgeBand.ADULT:
        raise ApiError(ErrorCode.CONTENT_REFUSED, "The provider declined to explain term.")
    if not reply.is_age_appropriate:
        raise ApiError(ErrorCode.WORD_UNSUITABLE, "term is unsuitable for the age band.")
    if not reply.is_word:
        raise ApiError(ErrorCode.WORD_NOT_FOUND, f"term is not a word in lang {payload['lang']}.")
    return build_entry(payload=payload, reply=reply)


def build_entry(*, payload: ExplainInput, reply: ExplainReply) -> WordEntry:
    is_translated = payload["lang"] != payload["explain_lang"]
    is_noun = reply.part_of_speech == PartOfSpeech.NOUN
    ipa = None if payload["age_band"] in AGE_BANDS_WITHOUT_IPA else reply.ipa
    return {
        "term": payload["term"],
        "lemma": reply.lemma,
        "lang": payload["lang"],
        "explain_lang": payload["explain_lang"],
        "article": reply.article if is_noun else None,
        "gender": reply.gender if is_noun else None,
        "part_of_speech": reply.part_of_speech,
        "ipa": ipa.strip("/[]") if ipa else None,
        "explanation": reply.explanation,
        "translation": reply.translation if is_translated else None,
        "examples": [
            build_example(
                text=example.text,
                word_form=example.word_form,
                translation=example.translation if is_translated else None,
            )
            for example in reply.examples
        ],
        "context_translation": (
            reply.context_translation if is_translated and payload["context"] else None
        ),
        "corrected_term": reply.corrected_term if reply.corrected_term != payload["term"] else None,
    }
