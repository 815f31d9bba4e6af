from typing import Any
from uuid import UUID

from wordglass.accounts.models import Profile
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.usage.models import Quota
from wordglass.usage.services.metering import execute_metered_request
from wordglass.vocabulary.text import find_fragment, is_valid_term
from wordglass.words.completions import request_suggestions
from wordglass.words.replies import SuggestInput

MAX_SUGGESTION_COUNT = 10


def suggest_words(*, profile: Profile, request_id: UUID, text: str, lang: str) -> dict[str, Any]:
    """Return the words of `text` that are worth learning. An empty result spends no quota."""
    payload: SuggestInput = {
        "text": text,
        "lang": lang,
        "explain_lang": profile.explain_lang,
        "level": profile.level,
        "age_band": profile.age_band,
    }
    try:
        return execute_metered_request(
            profile=profile,
            request_id=request_id,
            quota=Quota.SUGGESTIONS,
            parameters=payload,
            generate=lambda: generate_suggestions(payload=payload),
            store=lambda suggestions: {"suggestions": suggestions},
        )
    except ApiError as error:
        if error.code != ErrorCode.WORD_NOT_FOUND:
            raise
        return {"suggestions": []}


def generate_suggestions(*, payload: SuggestInput) -> list[dict[str, str]]:
    suggestions_by_key: dict[str, dict[str, str]] = {}
    for suggestion in request_suggestions(payload=payload).suggestions:
        term = find_fragment(text=payload["text"], fragment=suggestion.term, is_whole_word=True)
        if term and is_valid_term(term) and suggestion.gloss:
            suggestions_by_key.setdefault(term.lower(), {"term": term, "gloss": suggestion.gloss})
    if not suggestions_by_key:
        # Raising refunds the quota and counts toward the daily limit of empty results.
        raise ApiError(ErrorCode.WORD_NOT_FOUND, "text has no word to suggest.")
    return list(suggestions_by_key.values())[:MAX_SUGGESTION_COUNT]
