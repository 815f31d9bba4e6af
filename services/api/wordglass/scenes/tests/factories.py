from io import BytesIO
from uuid import uuid4

import factory
from PIL import Image

from wordglass.accounts.tests.factories import ProfileFactory
from wordglass.scenes.models import Scene, SceneObject


class SceneFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Scene

    id = factory.LazyFunction(uuid4)
    profile = factory.SubFactory(ProfileFactory)
    title = "Im Café"
    lang = "de"


class SceneObjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SceneObject

    scene = factory.SubFactory(SceneFactory)
    index = factory.LazyAttribute(lambda self: self.scene.scene_objects.count())
    term = "Tasse"
    label = factory.LazyAttribute(lambda self: f"die {self.term}")
    box = {"x": 0.1, "y": 0.1, "w": 0.2, "h": 0.2}
    entry = factory.LazyAttribute(lambda self: build_stored_entry(self.term))


def build_stored_entry(term):
    return {
        "term": term,
        "lemma": term,
        "lang": "de",
        "explain_lang": "en",
        "article": "die",
        "gender": "feminine",
        "part_of_speech": "noun",
        "ipa": None,
        "explanation": "Something on a café table.",
        "translation": None,
        "examples": [],
        "context_translation": None,
        "corrected_term": None,
    }


def build_object_reply(**overrides):
    return {
        "term": "Tasse",
        "article": "die",
        "gender": "feminine",
        "box": {"left": 80, "top": 60, "right": 400, "bottom": 300},
        "explanation": "A small bowl with a handle, for hot drinks.",
        "translation": "cup",
        "examples": [{"text": "Die Tasse ist leer.", "word_form": "Tasse"}],
        **overrides,
    }


def build_analyse_reply(**overrides):
    return {
        "is_age_appropriate": True,
        "title": "Im Café",
        "objects": [build_object_reply()],
        "opening": {
            "text": "Was möchten Sie trinken?",
            "translation": "What would you like to drink?",
            "hint": "Start with: Ich möchte …",
        },
        **overrides,
    }


def build_photo(*, size=(800, 600), mode="RGB", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
