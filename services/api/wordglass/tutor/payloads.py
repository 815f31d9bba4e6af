"""What the provider is told about a scene and its conversations."""

from django.db.models import Q

from wordglass.scenes.models import Scene
from wordglass.tutor.models import Conversation, Message
from wordglass.tutor.replies import OpeningInput, TurnInput

RECENT_MESSAGE_COUNT = 12
PREVIOUS_OPENING_COUNT = 5


def build_opening_payload(*, scene: Scene) -> OpeningInput:
    openings = Message.objects.filter(conversation__scene=scene, index=0).order_by("-created_at")
    return {
        "lang": scene.lang,
        "explain_lang": scene.profile.explain_lang,
        "level": scene.profile.level,
        "scene_title": scene.title,
        "scene_terms": list(scene.scene_objects.values_list("term", flat=True)),
        "previous_openings": list(openings.values_list("text", flat=True)[:PREVIOUS_OPENING_COUNT]),
    }


def build_turn_payload(*, conversation: Conversation, text: str) -> TurnInput:
    scene = conversation.scene
    scene_terms = list(scene.scene_objects.values_list("term", flat=True))
    used_terms = set(conversation.used_objects.values_list("term", flat=True))
    # The opening message sets the situation, so it stays when older messages are left out.
    history = conversation.messages.filter(
        Q(index=0) | Q(index__gt=conversation.last_message_index - RECENT_MESSAGE_COUNT)
    )
    return {
        "lang": scene.lang,
        "explain_lang": scene.profile.explain_lang,
        "level": scene.profile.level,
        "scene_title": scene.title,
        "scene_terms": scene_terms,
        "unused_terms": [term for term in scene_terms if term not in used_terms],
        "history": list(history.values("role", "text")),
        "reply": text,
    }
