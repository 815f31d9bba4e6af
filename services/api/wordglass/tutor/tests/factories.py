import factory

from wordglass.scenes.tests.factories import SceneFactory
from wordglass.tutor.models import Conversation, Message

SUB_SCORES = {"grammar": 7, "vocabulary": 7, "naturalness": 7, "task": 8}


class ConversationFactory(factory.django.DjangoModelFactory):
    """A conversation with its opening message and `turn_count` turns."""

    class Meta:
        model = Conversation
        skip_postgeneration_save = True

    scene = factory.SubFactory(SceneFactory)

    @factory.post_generation
    def create_messages(self, create, extracted):
        Message.objects.bulk_create(
            build_message(self, index) for index in range(self.last_message_index + 1)
        )


def build_message(conversation, index):
    is_from_user = index % 2 == 1
    return Message(
        conversation=conversation,
        index=index,
        role="user" if is_from_user else "tutor",
        text=f"Nachricht {index:03}",
        score={**SUB_SCORES, "overall": 7.3, "corrections": []} if is_from_user else None,
    )


def build_opening_reply(**overrides):
    return {
        "is_age_appropriate": True,
        "text": "Gern! Brauchen Sie einen Löffel?",
        "translation": "Of course! Do you need a spoon?",
        "hint": "Start with: Ich brauche …",
        **overrides,
    }


def build_correction(original="ein Tasse", suggested="eine Tasse"):
    return {"original": original, "suggested": suggested, "note": "Tasse is feminine."}


def build_score_reply(**overrides):
    return {**SUB_SCORES, "corrections": [], **overrides}


def build_turn_reply(**overrides):
    return {**build_opening_reply(), "used_terms": [], "score": build_score_reply(), **overrides}
