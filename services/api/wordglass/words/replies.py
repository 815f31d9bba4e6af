"""Inputs and replies of the `explain_word` and `suggest_words` provider tasks."""

from typing import Self, TypedDict

from pydantic import BaseModel, field_validator, model_validator

from wordglass.vocabulary.grammar import Gender, PartOfSpeech
from wordglass.vocabulary.replies import OptionalReplyText, ReplyText, validate_entry_size

MIN_EXAMPLE_COUNT = 2
MAX_EXAMPLE_COUNT = 3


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

    @field_validator("examples")
    @classmethod
    def limit_examples(cls, examples: list[ExampleReply]) -> list[ExampleReply]:
        return [example for example in examples if example.text][:MAX_EXAMPLE_COUNT]

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if not (self.is_age_appropriate and self.is_word):
            return self
        if not (self.explanation and self.lemma):
            raise ValueError("explanation and lemma must not be blank")
        if len(self.examples) < MIN_EXAMPLE_COUNT:
            raise ValueError(f"examples must have at least {MIN_EXAMPLE_COUNT} items")
        validate_entry_size(self)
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
