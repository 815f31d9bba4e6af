from uuid import uuid4

import pytest

from wordglass.scenes.tests.factories import SceneFactory, SceneObjectFactory
from wordglass.tutor.models import Message
from wordglass.tutor.tests.factories import ConversationFactory
from wordglass.vocabulary.tests.support import (
    NON_ADULT_AGE_BANDS,
    count_queries,
    create_read_only_profile,
    update_profile,
)
from wordglass.words.tests.factories import build_change


@pytest.fixture
def scene(profile):
    return SceneFactory(profile=profile)


def list_scenes(client, profile):
    return client.get("/scenes", {"profileId": profile.id})


def test_lists_the_profiles_scenes_latest_first(api_client, profile, other_profile):
    SceneFactory(profile=profile, title="Older")
    SceneFactory(profile=profile, title="Newer")
    SceneFactory(profile=other_profile)

    scenes = list_scenes(api_client, profile).json()

    assert [scene["title"] for scene in scenes] == ["Newer", "Older"]


@pytest.mark.parametrize("scene_count", [1, 10])
def test_listing_takes_five_queries(api_client, profile, scene_count):
    for scene in SceneFactory.create_batch(scene_count, profile=profile):
        SceneObjectFactory.create_batch(3, scene=scene)
        ConversationFactory(scene=scene)

    assert count_queries(lambda: list_scenes(api_client, profile)) == 5


def test_listing_needs_a_profile_id(api_client):
    assert list(api_client.get("/scenes").json()["fields"]) == ["profileId"]


def test_renames_a_scene(api_client, scene):
    api_client.patch(f"/scenes/{scene.id}", {"title": " Omas Ku\u0308che ☕ "})

    assert api_client.get(f"/scenes/{scene.id}").json()["title"] == "Omas Küche ☕"


@pytest.mark.parametrize("title", [" ", "a" * 61, None])
def test_invalid_title_is_named(api_client, scene, title):
    response = api_client.patch(f"/scenes/{scene.id}", {"title": title})

    assert list(response.json()["fields"]) == ["title"]


def test_removes_an_object(api_client, scene):
    wrong_object = SceneObjectFactory(scene=scene, term="Vase")
    SceneObjectFactory(scene=scene, term="Tasse")

    response = api_client.patch(f"/scenes/{scene.id}", {"removedObjectIds": [wrong_object.id]})

    assert [scene_object["term"] for scene_object in response.json()["objects"]] == ["Tasse"]


def test_removal_ignores_another_scenes_object(api_client, scene):
    other_object = SceneObjectFactory()

    api_client.patch(f"/scenes/{scene.id}", {"removedObjectIds": [other_object.id, uuid4()]})

    assert other_object.scene.scene_objects.count() == 1


def test_deletion_removes_conversations(api_client, scene):
    ConversationFactory(scene=scene, turn_count=1)

    assert api_client.delete(f"/scenes/{scene.id}").status_code == 204
    assert not Message.objects.exists()


def test_deletion_keeps_saved_words(api_client, profile, scene):
    sync_path = f"/profiles/{profile.id}/words/sync"
    change = build_change(sourceType="scene", sceneId=str(scene.id))
    api_client.post(sync_path, {"cursor": 0, "changes": [change]})

    api_client.delete(f"/scenes/{scene.id}")

    assert api_client.post(sync_path, {"cursor": 0, "changes": []}).json()["changes"] == [change]


@pytest.mark.parametrize(
    ("method", "expected_status"), [("GET", 200), ("PATCH", 403), ("DELETE", 403)]
)
def test_read_only_profile_may_only_read(api_client, profile, method, expected_status):
    scene = SceneFactory(profile=create_read_only_profile(profile))

    assert api_client.generic(method, f"/scenes/{scene.id}").status_code == expected_status


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_accounts_scene_is_not_found(other_client, scene, method):
    assert other_client.generic(method, f"/scenes/{scene.id}").status_code == 404


def test_another_accounts_scene_list_is_not_found(other_client, profile):
    assert list_scenes(other_client, profile).status_code == 404


@pytest.mark.parametrize("age_band", NON_ADULT_AGE_BANDS)
def test_non_adult_may_not_analyse(analyse, profile, ai_provider, age_band):
    update_profile(profile, age_band=age_band)

    response = analyse()

    assert (response.status_code, response.json()["code"]) == (403, "adult_only")
    assert ai_provider.requests == []


@pytest.mark.parametrize("age_band", NON_ADULT_AGE_BANDS)
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/scenes?profileId={scene.profile_id}"),
        ("GET", "/scenes/{scene.id}"),
        ("PATCH", "/scenes/{scene.id}"),
        ("DELETE", "/scenes/{scene.id}"),
        ("POST", "/scenes/{scene.id}/conversations"),
        ("GET", "/conversations/{conversation.id}"),
        ("POST", "/conversations/{conversation.id}/messages"),
    ],
)
def test_non_adult_is_forbidden(api_client, profile, scene, age_band, method, path):
    conversation = ConversationFactory(scene=scene)
    update_profile(profile, age_band=age_band)

    response = api_client.generic(method, path.format(scene=scene, conversation=conversation))

    assert (response.status_code, response.json()["code"]) == (403, "adult_only")
