"""An account's data across all apps, for tests that cover the whole API."""

from dataclasses import dataclass
from uuid import UUID

from wordglass.scenes.tests.factories import SceneObjectFactory, build_analyse_reply
from wordglass.tutor.tests.factories import (
    ConversationFactory,
    build_opening_reply,
    build_turn_reply,
)
from wordglass.words.tests.factories import WordImageFactory, build_explain_reply

REPLIES_BY_TASK = {
    "analyse_scene": build_analyse_reply(),
    "explain_word": build_explain_reply(),
    "open_conversation": build_opening_reply(),
    "suggest_words": {"suggestions": [{"term": "Fenster", "gloss": "window"}]},
    "tutor_turn": build_turn_reply(used_terms=["Tasse"]),
}


@dataclass(frozen=True)
class ResourceIds:
    profile: UUID
    scene: UUID
    conversation: UUID
    message: UUID
    image: UUID

    def to_parameters(self):
        """Return the ids by their names in the API, such as `sceneId`."""
        return {f"{name}Id": str(value) for name, value in vars(self).items()}


def create_resources(profile):
    conversation = ConversationFactory(scene__profile=profile)
    conversation.used_objects.add(SceneObjectFactory(scene=conversation.scene))
    return ResourceIds(
        profile=profile.id,
        scene=conversation.scene_id,
        conversation=conversation.id,
        message=conversation.messages.get().id,
        image=WordImageFactory(profile=profile).id,
    )
