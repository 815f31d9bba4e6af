from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from wordglass.accounts.models import Account
from wordglass.accounts.services import require_adult_profile
from wordglass.common.errors import ApiError, ErrorCode, ReusedRequestIdError
from wordglass.scenes.models import ConversationStatus, Scene
from wordglass.scenes.services import lock_scene
from wordglass.tutor.completions import request_opening, request_turn
from wordglass.tutor.models import Conversation, Message, MessageRole
from wordglass.tutor.payloads import build_opening_payload, build_turn_payload
from wordglass.tutor.replies import OpeningReply, TurnReply
from wordglass.tutor.scoring import build_score
from wordglass.usage.models import Quota
from wordglass.usage.services.metering import execute_metered_request
from wordglass.vocabulary.partials import create_partial_reply_handler
from wordglass.vocabulary.replies import TutorMessageReply


@dataclass(frozen=True)
class TutorTurn:
    user_message: Message
    tutor_message: Message
    conversation: Conversation


def get_conversation(*, account: Account, conversation_id: UUID) -> Conversation:
    conversation = (
        Conversation.objects.filter(id=conversation_id, scene__profile__account=account)
        .select_related("scene__profile__account")
        .first()
    )
    if conversation is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Conversation {conversation_id} was not found.")
    require_adult_profile(profile=conversation.scene.profile)
    return conversation


def start_conversation(
    *, scene: Scene, opening: TutorMessageReply, conversation_id: UUID | None = None
) -> Conversation:
    """Store a conversation with `opening` as its first message, and close the scene's last one."""
    scene.conversations.update(status=ConversationStatus.CLOSED)
    conversation = scene.conversations.create(id=conversation_id or uuid4())
    append_tutor_message(conversation=conversation, message=opening)
    return conversation


def create_conversation(*, scene: Scene, request_id: UUID) -> Conversation:
    """Open the conversation `request_id` about `scene`, for one turn of the account's quota."""

    def store_opening(reply: OpeningReply) -> dict[str, Any]:
        lock_scene(scene_id=scene.id)
        start_conversation(scene=scene, opening=reply.message, conversation_id=request_id)
        return {}

    # The conversation outlives its MeteredRequest, so a late repeat is recognised here.
    if not Conversation.objects.filter(id=request_id).exists():
        payload = build_opening_payload(scene=scene)
        on_partial = create_partial_reply_handler(
            account_id=scene.profile.account_id, request_id=request_id, field_name="text"
        )
        execute_metered_request(
            profile=scene.profile,
            request_id=request_id,
            quota=Quota.TURNS,
            parameters={"scene_id": str(scene.id)},
            generate=lambda: request_opening(payload=payload, on_partial=on_partial),
            store=store_opening,
        )
    conversation = get_conversation(account=scene.profile.account, conversation_id=request_id)
    if conversation.scene_id != scene.id:
        raise ReusedRequestIdError
    return conversation


def send_message(*, conversation: Conversation, request_id: UUID, text: str) -> TutorTurn:
    """Store `text` as the user message `request_id`, with its score and the tutor's answer."""
    profile = conversation.scene.profile
    # The message outlives its MeteredRequest, so a late repeat is recognised here.
    if not Message.objects.filter(id=request_id).exists():
        require_active_conversation(conversation=conversation)
        payload = build_turn_payload(conversation=conversation, text=text)
        on_partial = create_partial_reply_handler(
            account_id=profile.account_id, request_id=request_id, field_name="text"
        )
        execute_metered_request(
            profile=profile,
            request_id=request_id,
            quota=Quota.TURNS,
            parameters={"conversation_id": str(conversation.id), "text": text},
            generate=lambda: request_turn(payload=payload, on_partial=on_partial),
            store=lambda reply: store_turn(
                conversation=conversation, message_id=request_id, text=text, reply=reply
            ),
        )
    turn = get_turn(conversation=conversation, message_id=request_id)
    if turn.user_message.text != text:
        raise ReusedRequestIdError
    return turn


def require_active_conversation(*, conversation: Conversation) -> None:
    if conversation.status != ConversationStatus.ACTIVE:
        raise ApiError(ErrorCode.CONVERSATION_CLOSED, f"Conversation {conversation.id} is closed.")


def store_turn(
    *, conversation: Conversation, message_id: UUID, text: str, reply: TurnReply
) -> dict[str, Any]:
    answered_turn_count = conversation.turn_count
    # The lock keeps two replies that answer the same tutor message from both being stored.
    lock_scene(scene_id=conversation.scene_id)
    conversation.refresh_from_db(fields=["status", "turn_count"])
    require_active_conversation(conversation=conversation)
    if conversation.turn_count != answered_turn_count:
        raise ApiError(
            ErrorCode.CONVERSATION_CHANGED,
            f"turnCount changed from {answered_turn_count} to {conversation.turn_count}.",
        )

    conversation.messages.create(
        id=message_id,
        index=conversation.last_message_index + 1,
        role=MessageRole.USER,
        text=text,
        score=build_score(reply=reply.score, user_text=text),
    )
    conversation.turn_count += 1
    conversation.save(update_fields=["turn_count"])
    append_tutor_message(conversation=conversation, message=reply.message)

    used_terms = {term.lower() for term in reply.used_terms}
    scene_objects = conversation.scene.scene_objects.all()
    conversation.used_objects.add(
        *(scene_object for scene_object in scene_objects if scene_object.term.lower() in used_terms)
    )
    return {}


def append_tutor_message(*, conversation: Conversation, message: TutorMessageReply) -> None:
    scene = conversation.scene
    conversation.messages.create(
        index=conversation.last_message_index,
        role=MessageRole.TUTOR,
        text=message.text,
        translation=message.translation if scene.lang != scene.profile.explain_lang else None,
        hint=message.hint,
    )
    scene.last_message_text = message.text
    scene.save(update_fields=["last_message_text", "updated_at"])


def get_turn(*, conversation: Conversation, message_id: UUID) -> TutorTurn:
    user_message = conversation.messages.filter(id=message_id, role=MessageRole.USER).first()
    if user_message is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Message {message_id} was not found.")
    tutor_message = conversation.messages.get(index=user_message.index + 1)
    # A repeat can find a turn that was stored after `conversation` was read.
    conversation.refresh_from_db(fields=["turn_count"])
    return TutorTurn(user_message, tutor_message, conversation)
