"""The provider calls of this app."""

from pathlib import Path

from wordglass.ai.completions import PartialReplyHandler, request_completion
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.tutor.replies import OpeningInput, OpeningReply, TurnInput, TurnReply
from wordglass.vocabulary.instructions import TUTOR_MESSAGE_PROMPT_PATH, read_instructions

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
OPENING_INSTRUCTIONS = read_instructions(
    PROMPT_DIRECTORY / "open_conversation.md", TUTOR_MESSAGE_PROMPT_PATH
)
TURN_INSTRUCTIONS = read_instructions(PROMPT_DIRECTORY / "tutor_turn.md", TUTOR_MESSAGE_PROMPT_PATH)


def request_opening(
    *, payload: OpeningInput, on_partial: PartialReplyHandler | None = None
) -> OpeningReply:
    reply = request_completion(
        task_name="open_conversation",
        instructions=OPENING_INSTRUCTIONS,
        payload=payload,
        reply_model=OpeningReply,
        on_partial=on_partial,
    )
    if not reply.is_age_appropriate:
        raise ApiError(ErrorCode.CONTENT_REFUSED, "The provider declined to open a conversation.")
    return reply


def request_turn(*, payload: TurnInput, on_partial: PartialReplyHandler | None = None) -> TurnReply:
    reply = request_completion(
        task_name="tutor_turn",
        instructions=TURN_INSTRUCTIONS,
        payload=payload,
        reply_model=TurnReply,
        on_partial=on_partial,
    )
    if not reply.is_age_appropriate:
        raise ApiError(ErrorCode.CONTENT_REFUSED, "The provider declined to answer text.")
    return reply
