"""Inputs and replies of the `explain_word` and `suggest_words` provider tasks."""

from typing import Self, TypedDict

from pydantic import BaseModel, model_validator

from wordglass.vocabulary.grammar import Gender, PartOfSpeech
from wordglass.vocabulary.replies import OptionalReplyText, ReplyText

MIN_EXAMPLE_COUNT = 2


class ExplainInput(TypedDict):
    term: str
    context: str | None
    lang: str
    explain_lang: str
    level: str
    age_band: str


class ExampleReply(BaseModel):
    text: ReplyText
    word_form: OptionalReplyText
    translation: OptionalReplyText


class ExplainReply(BaseModel):
    # Keys are generated in this order, so the explanation streams right after its two flags.
    is_age_appropriate: bool
    is_word: bool
    explanation: ReplyText
    corrected_term: OptionalReplyText
    lemma: ReplyText
    part_of_speech: PartOfSpeech
    article: OptionalReplyText
    gender: Gender | None
    ipa: OptionalReplyText
    translation: OptionalReplyText
    context_translation: OptionalReplyText
    examples: list[ExampleReply]

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if not (self.is_age_appropriate and self.is_word):
            return self
        if not (self.explanation and self.lemma):
            raise ValueError("explanation and lemma must not be blank")
        if sum(bool(example.text) for example in self.examples) < MIN_EXAMPLE_COUNT:
            raise ValueError(f"examples must have at least {MIN_EXAMPLE_COUNT} items")
        return self


class SuggestInput(TypedDict):
    text: str
    lang: str
    explain_lang: str
    level: str
    age_band: str


class SuggestionReply(BaseModel):
    term: ReplyText
    gloss: ReplyText


class SuggestReply(BaseModel):
    suggestions: list[SuggestionReply]
