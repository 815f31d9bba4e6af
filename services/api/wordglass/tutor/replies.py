"""Inputs and replies of the `open_conversation` and `tutor_turn` provider tasks."""

from typing import Annotated, Self, TypedDict

from pydantic import AfterValidator, BaseModel, model_validator

from wordglass.vocabulary.replies import OptionalReplyText, ReplyText, TutorMessageReply

MAX_SUB_SCORE = 10


class OpeningInput(TypedDict):
    lang: str
    explain_lang: str
    level: str
    scene_title: str
    scene_terms: list[str]
    previous_openings: list[str]


class HistoryMessage(TypedDict):
    role: str
    text: str


class TurnInput(TypedDict):
    lang: str
    explain_lang: str
    level: str
    scene_title: str
    scene_terms: list[str]
    unused_terms: list[str]
    history: list[HistoryMessage]
    reply: str


class OpeningReply(BaseModel):
    # Keys are generated in this order, so the tutor's text streams right after the flag.
    is_age_appropriate: bool
    text: ReplyText
    translation: OptionalReplyText
    hint: OptionalReplyText

    @property
    def message(self) -> TutorMessageReply:
        return TutorMessageReply(text=self.text, translation=self.translation, hint=self.hint)

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if self.is_age_appropriate and not self.text:
            raise ValueError("text must not be blank")
        return self


def validate_sub_score(value: int) -> int:
    if not 0 <= value <= MAX_SUB_SCORE:
        raise ValueError(f"sub-score {value} is outside 0-{MAX_SUB_SCORE}")
    return value


SubScore = Annotated[int, AfterValidator(validate_sub_score)]


class CorrectionReply(BaseModel):
    original: ReplyText
    suggested: ReplyText
    note: ReplyText


class ScoreReply(BaseModel):
    grammar: SubScore
    vocabulary: SubScore
    naturalness: SubScore
    task: SubScore
    corrections: list[CorrectionReply]


class TurnReply(OpeningReply):
    used_terms: list[ReplyText]
    score: ScoreReply
