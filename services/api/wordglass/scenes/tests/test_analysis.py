from uuid import uuid4

import pytest

from wordglass.scenes.models import Scene
from wordglass.scenes.tests.factories import SceneFactory, build_analyse_reply, build_object_reply
from wordglass.usage.models import MeteredRequest
from wordglass.usage.tests.factories import UsageCounterFactory
from wordglass.vocabulary.tests.support import get_payload, get_usage


@pytest.fixture
def analyse_objects(analyse, ai_provider):
    def get_scene_objects(*object_replies):
        ai_provider.enqueue_reply(build_analyse_reply(objects=object_replies))
        return analyse().json()["objects"]

    return get_scene_objects


def test_scene_is_saved_under_the_request_id(analyse, api_client):
    request_id = uuid4()

    response = analyse(requestId=request_id)

    assert response.status_code == 201
    assert api_client.get(f"/scenes/{request_id}").json() == response.json()


def test_object_carries_its_word_entry(analyse):
    assert analyse().json()["objects"][0]["entry"] == {
        "term": "Tasse",
        "lemma": "Tasse",
        "lang": "de",
        "explainLang": "en",
        "article": "die",
        "gender": "feminine",
        "partOfSpeech": "noun",
        "ipa": None,
        "explanation": "A small bowl with a handle, for hot drinks.",
        "translation": "cup",
        "examples": [{"text": "Die Tasse ist leer.", "wordForm": "Tasse", "translation": None}],
        "contextTranslation": None,
        "correctedTerm": None,
    }


def test_opening_task_needs_no_further_provider_call(analyse, api_client, ai_provider):
    conversation_id = analyse().json()["conversations"][0]["id"]

    messages = api_client.get(f"/conversations/{conversation_id}").json()["messages"]

    assert [(message["role"], message["text"]) for message in messages] == [
        ("tutor", "Was möchten Sie trinken?")
    ]
    assert len(ai_provider.requests) == 1


@pytest.mark.parametrize(
    ("article", "term", "expected_label"),
    [("la", "lampe", "la lampe"), ("l’", "étagère", "l’étagère"), (None, "masa", "masa")],
)
def test_label_joins_article_and_term(analyse_objects, article, term, expected_label):
    [scene_object] = analyse_objects(build_object_reply(article=article, term=term))

    assert scene_object["label"] == expected_label


@pytest.mark.parametrize(
    ("box_unit", "corners", "expected_box"),
    [
        ("pixels", (80, 60, 400, 300), (0.1, 0.1, 0.4, 0.4)),
        ("pixels", (400, 300, 80, 60), (0.1, 0.1, 0.4, 0.4)),
        ("pixels", (-50, 300, 900, 700), (0, 0.5, 1, 0.5)),
        ("thousandths", (100, 200, 500, 1000), (0.1, 0.2, 0.4, 0.8)),
    ],
    ids=["pixels", "swapped", "outside the photo", "thousandths"],
)
def test_corners_become_fractions(analyse_objects, settings, box_unit, corners, expected_box):
    settings.AI_BOX_UNIT = box_unit
    box = dict(zip(["left", "top", "right", "bottom"], corners, strict=True))

    [scene_object] = analyse_objects(build_object_reply(box=box))

    assert tuple(scene_object["box"][key] for key in "xywh") == expected_box


def test_provider_is_told_the_photo_size_and_box_unit(analyse, ai_provider, settings):
    settings.AI_BOX_UNIT = "thousandths"

    analyse()

    assert get_payload(ai_provider.requests[0]) == {
        "lang": "de",
        "explain_lang": "en",
        "level": "B1",
        "image_width": 800,
        "image_height": 600,
        "box_max_x": 1000,
        "box_max_y": 1000,
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"term": "tasse"},
        {"term": ""},
        {"term": "a" * 41},
        {"term": "Teller", "explanation": ""},
        {"term": "Teller", "box": {"left": 900, "top": 0, "right": 950, "bottom": 50}},
    ],
    ids=["duplicate", "blank term", "long term", "no explanation", "box outside the photo"],
)
def test_unusable_object_is_left_out(analyse_objects, overrides):
    scene_objects = analyse_objects(build_object_reply(), build_object_reply(**overrides))

    assert [scene_object["term"] for scene_object in scene_objects] == ["Tasse"]


def test_extra_objects_are_cut(analyse_objects):
    scene_objects = analyse_objects(*(build_object_reply(term=term) for term in "abcdefghij"))

    assert [scene_object["term"] for scene_object in scene_objects] == list("abcdefgh")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"objects": []}, "no_objects_found"),
        ({"is_age_appropriate": False}, "content_refused"),
        ({"opening": {"text": "", "translation": None, "hint": None}}, "provider_error"),
    ],
)
def test_unsuccessful_analysis_is_free(analyse, api_client, ai_provider, overrides, expected_code):
    ai_provider.default_reply = build_analyse_reply(**overrides)

    assert analyse().json()["code"] == expected_code
    assert get_usage(api_client, "scenes") == 0
    assert not Scene.objects.exists()


def test_repeat_is_free_even_after_its_request_was_purged(analyse, api_client):
    request_id = uuid4()
    first_response = analyse(requestId=request_id)
    MeteredRequest.objects.all().delete()

    assert analyse(requestId=request_id).json() == first_response.json()
    assert get_usage(api_client, "scenes") == 1


def test_request_id_cannot_be_reused_for_another_language(analyse):
    request_id = uuid4()
    analyse(requestId=request_id)

    assert list(analyse(requestId=request_id, lang="fr").json()["fields"]) == ["requestId"]


def test_spent_quota_is_named(analyse, account):
    UsageCounterFactory(account=account, scenes=3)

    assert analyse().json()["quota"] == "scenes"


def test_another_accounts_scene_id_is_not_found(analyse, other_profile):
    assert analyse(requestId=SceneFactory(profile=other_profile).id).status_code == 404


def test_another_accounts_profile_is_not_found(analyse, other_profile):
    assert analyse(profileId=other_profile.id).status_code == 404
