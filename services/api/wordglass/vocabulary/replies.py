"""Field types that the provider's reply models share.

Bounds are validators and not schema keywords, because providers differ in the keywords they accept.
"""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel

MAX_REPLY_TEXT_LENGTH = 1000


def clean_reply_text(text: str) -> str:
    """Return `text` trimmed, in NFC and without NUL, which PostgreSQL cannot store."""
    if len(text) > MAX_REPLY_TEXT_LENGTH:
        raise ValueError(f"text has {len(text)} characters; the limit is {MAX_REPLY_TEXT_LENGTH}")
    return unicodedata.normalize("NFC", text.replace("\x00", "")).strip()


def clean_optional_reply_text(text: str | None) -> str | None:
    return clean_reply_text(text or "") or None


ReplyText = Annotated[str, AfterValidator(clean_reply_text)]
OptionalReplyText = Annotated[str | None, AfterValidator(clean_optional_reply_text)]


class TutorMessageReply(BaseModel):
    text: ReplyText
    translation: OptionalReplyText
    hint: OptionalReplyText
