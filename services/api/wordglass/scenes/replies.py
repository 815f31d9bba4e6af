"""Input and reply of the `analyse_scene` provider task."""

from typing import Self, TypedDict

from pydantic import BaseModel, FiniteFloat, field_validator, model_validator

from wordglass.vocabulary.grammar import Gender
from wordglass.vocabulary.replies import (
    OptionalReplyText,
    ReplyText,
    TutorMessageReply,
    validate_entry_size,
)

MAX_OBJECT_EXAMPLE_COUNT = 2


class AnalyseInput(TypedDict):
    lang: str
    explain_lang: str
    level: str
    image_width: int
    image_height: int
    # The coordinates of the photo's right and bottom edges in the configured box unit.
    box_max_x: int
    box_max_y: int


class CornersReply(BaseModel):
    left: FiniteFloat
    top: FiniteFloat
    right: FiniteFloat
    bottom: FiniteFloat


class ObjectExampleReply(BaseModel):
    text: ReplyText
    word_form: OptionalReplyText


class ObjectReply(BaseModel):
    term: ReplyText
    article: OptionalReplyText
    gender: Gender | None
    box: CornersReply
    explanation: ReplyText
    translation: OptionalReplyText
    examples: list[ObjectExampleReply]

    @field_validator("examples")
    @classmethod
    def limit_examples(cls, examples: list[ObjectExampleReply]) -> list[ObjectExampleReply]:
        return [example for example in examples if example.text][:MAX_OBJECT_EXAMPLE_COUNT]

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        validate_entry_size(self)
        return self


class AnalyseReply(BaseModel):
    is_age_appropriate: bool
    title: ReplyText
    objects: list[ObjectReply]
    opening: TutorMessageReply

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if self.is_age_appropriate and self.objects and not (self.title and self.opening.text):
            raise ValueError("title and opening.text must not be blank")
        return self
