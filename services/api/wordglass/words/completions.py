"""The provider calls of this app."""

import hashlib
import json
from pathlib import Path

from wordglass.ai.completions import PartialReplyHandler, request_completion
from wordglass.common.choices import Language
from wordglass.vocabulary.instructions import read_instructions
from wordglass.words.replies import ExplainInput, ExplainReply, SuggestInput, SuggestReply

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
AGE_BAND_PROMPT_PATH = PROMPT_DIRECTORY / "age_bands.md"
EXPLAIN_INSTRUCTIONS = read_instructions(PROMPT_DIRECTORY / "explain_word.md", AGE_BAND_PROMPT_PATH)
SUGGEST_INSTRUCTIONS = read_instructions(
    PROMPT_DIRECTORY / "suggest_words.md", AGE_BAND_PROMPT_PATH
)
IMAGE_PROMPT = (PROMPT_DIRECTORY / "word_image.md").read_text(encoding="utf-8")
CHILD_SAFE_IMAGE_PROMPT = (PROMPT_DIRECTORY / "child_safe_image.md").read_text(encoding="utf-8")

# Derived, so that editing the prompt or the reply model retires the cached explanations.
EXPLAIN_PROMPT_VERSION = hashlib.sha256(
    json.dumps([EXPLAIN_INSTRUCTIONS, ExplainReply.model_json_schema()]).encode()
).hexdigest()


def request_explanation(
    *, payload: ExplainInput, on_partial: PartialReplyHandler | None = None
) -> ExplainReply:
    return request_completion(
        task_name="explain_word",
        instructions=EXPLAIN_INSTRUCTIONS,
        payload=payload,
        reply_model=ExplainReply,
        on_partial=on_partial,
    )


def request_suggestions(*, payload: SuggestInput) -> SuggestReply:
    return request_completion(
        task_name="suggest_words",
        instructions=SUGGEST_INSTRUCTIONS,
        payload=payload,
        reply_model=SuggestReply,
    )


def build_image_prompt(*, term: str, lang: str, explanation: str, is_child_safe: bool) -> str:
    # The image protocol has no system message, so the reader's text is quoted as JSON.
    subject = {"word": term, "language": Language(lang).label, "meaning": explanation}
    sections = [IMAGE_PROMPT, CHILD_SAFE_IMAGE_PROMPT] if is_child_safe else [IMAGE_PROMPT]
    return "\n".join([*sections, json.dumps(subject, ensure_ascii=False)])
