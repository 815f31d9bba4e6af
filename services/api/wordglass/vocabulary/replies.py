"""Field types that the provider's reply models share.

Bounds are validators and not schema keywords, because providers differ in the keywords they accept.
"""

from typing import Annotated

from pydantic import AfterValidator, BaseModel

from wordglass.vocabulary.text import normalize_text

MAX_REPLY_TEXT_LENGTH = 1000
# Leaves room for the context and review state, so that every entry can be saved and synced.
MAX_ENTRY_BYTE_COUNT = 5000


def clean_reply_text(text: str) -> str:
    if len(text) > MAX_REPLY_TEXT_LENGTH:
        raise ValueError(f"text has {len(text)} characters; the limit is {MAX_REPLY_TEXT_LENGTH}")
    return normalize_text(text)


def clean_optional_reply_text(text: str | None) -> str | None:
    return clean_reply_text(text or "") or None


def validate_entry_size(entry: BaseModel) -> None:
    byte_count = len(entry.model_dump_json().encode())
    if byte_count > MAX_ENTRY_BYTE_COUNT:
        raise ValueError(f"entry has {byte_count} bytes; the limit is {MAX_ENTRY_BYTE_COUNT}")


ReplyText = Annotated[str, AfterValidator(clean_reply_text)]
OptionalReplyText = Annotated[str | None, AfterValidator(clean_optional_reply_text)]


class TutorMessageReply(BaseModel):
    text: ReplyText
    translation: OptionalReplyText
    hint: OptionalReplyText
