from typing import TypedDict

from wordglass.vocabulary.text import find_fragment


class Example(TypedDict):
    text: str
    word_form: str | None
    translation: str | None


class WordEntry(TypedDict):
    term: str
    lemma: str
    lang: str
    explain_lang: str
    article: str | None
    gender: str | None
    part_of_speech: str
    ipa: str | None
    explanation: str
    translation: str | None
    examples: list[Example]
    context_translation: str | None
    corrected_term: str | None


def build_example(*, text: str, word_form: str | None, translation: str | None) -> Example:
    """Return an example whose `word_form` is None unless it occurs in `text`."""
    return {
        "text": text,
        "word_form": find_fragment(text=text, fragment=word_form or "", is_whole_word=True),
        "translation": translation,
    }
