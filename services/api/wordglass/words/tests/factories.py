from uuid import uuid4

import factory

from wordglass.accounts.tests.factories import ProfileFactory
from wordglass.words.models import WordImage


class WordImageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WordImage

    id = factory.LazyFunction(uuid4)
    profile = factory.SubFactory(ProfileFactory)
    term = "Schloss"
    lang = "de"
    explanation = "A large, grand building where a king or queen lives."
    status = "ready"
    file = factory.django.FileField(filename="image.jpg", data=b"jpeg bytes")


def build_metered_request(profile, **fields):
    return {"requestId": str(uuid4()), "profileId": str(profile.id), "lang": "de", **fields}


def build_explain_request(profile, **overrides):
    fields = {"term": "Fenster", "level": "B1", "ageBand": "adult", **overrides}
    return build_metered_request(profile, **fields)


def build_example_reply(**overrides):
    return {
        "text": "Das Fenster ist offen.",
        "word_form": "Fenster",
        "translation": "The window is open.",
        **overrides,
    }


def build_explain_reply(**overrides):
    return {
        "is_age_appropriate": True,
        "is_word": True,
        "explanation": "An opening in a wall that lets light in.",
        "corrected_term": None,
        "lemma": "Fenster",
        "part_of_speech": "noun",
        "article": "das",
        "gender": "neuter",
        "ipa": "ˈfɛnstɐ",
        "translation": "window",
        "context_translation": "She closes the window.",
        "examples": [build_example_reply(), build_example_reply()],
        **overrides,
    }


def build_synced_word(**overrides):
    return {
        "term": "Fenster",
        "lemma": "Fenster",
        "lang": "de",
        "explainLang": "en",
        "article": "das",
        "gender": "neuter",
        "partOfSpeech": "noun",
        "ipa": None,
        "explanation": "An opening in a wall that lets light in.",
        "translation": "window",
        "examples": [
            {"text": "Das Fenster ist offen.", "wordForm": "Fenster", "translation": None}
        ],
        "contextTranslation": None,
        "correctedTerm": None,
        "context": "Sie macht das Fenster zu.",
        "sourceType": "scan",
        "sceneId": None,
        "sceneBox": None,
        "imageId": None,
        "reviewState": "new",
        "nextReviewAt": "2026-03-01T09:30:00Z",
        "createdAt": "2026-03-01T09:30:00Z",
        **overrides,
    }


def build_change(word_id=None, **word_overrides):
    return {"id": word_id or str(uuid4()), "word": build_synced_word(**word_overrides)}


def build_tombstone(word_id):
    return {"id": word_id, "word": None}
