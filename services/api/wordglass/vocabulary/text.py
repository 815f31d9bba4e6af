import re
import unicodedata

MAX_TERM_LENGTH = 40
# PostgreSQL stores neither NUL nor an unpaired surrogate, which a cut emoji leaves behind.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
APOSTROPHE_PATTERN = "['’ʼ]"


def normalize_text(text: str) -> str:
    """Return `text` trimmed, in NFC and without the characters that cannot be stored."""
    return unicodedata.normalize("NFC", UNSTORABLE_CHARACTER_PATTERN.sub("", text)).strip()


def has_visible_character(text: str) -> bool:
    return any(character.isprintable() and not character.isspace() for character in text)


def is_valid_term(text: str) -> bool:
    return len(text) <= MAX_TERM_LENGTH and any(character.isalpha() for character in text)


def find_fragment(*, text: str, fragment: str, is_whole_word: bool) -> str | None:
    """Return `fragment` as it is written in `text`, or None if it does not occur there.

    A model that copies text often changes its case or apostrophes, so both may differ.
    """
    if not fragment:
        return None
    pattern = APOSTROPHE_PATTERN.join(map(re.escape, re.split(APOSTROPHE_PATTERN, fragment)))
    if is_whole_word:
        pattern = rf"(?<!\w){pattern}(?!\w)"
    match = re.search(pattern, text) or re.search(pattern, text, re.IGNORECASE)
    return match[0] if match else None
