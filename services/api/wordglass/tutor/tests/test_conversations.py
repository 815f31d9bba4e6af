from uuid import uuid4

import pytest

from wordglass.tutor.tests.factories import ConversationFactory, build_opening_reply
from wordglass.vocabulary.tests.support import count_queries, get_payload, get_usage, update_profile


@pytest.fixture
def open_conversation(api_client, scene, ai_provider):
    def post_conversation(request_id=None):
        ai_provider.enqueue_reply(build_opening_reply(text="Wir ziehen um. Was packst du ein?"))
        body = {"requestId": request_id or uuid4()}
        return api_client.post(f"/scenes/{scene.id}/conversations", body)

    return post_conversation


def test_new_conversation_opens_with_a_task_for_one_turn(open_conversation, api_client):
    response = open_conversation()

    [message] = response.json()["messages"]
    assert (response.status_code, message["text"]) == (201, "Wir ziehen um. Was packst du ein?")
    assert get_usage(api_client, "turns") == 1


def test_new_conversation_closes_the_last_one(open_conversation, api_client, scene, conversation):
    new_id = open_conversation().json()["id"]

    summaries = api_client.get(f"/scenes/{scene.id}").json()["conversations"]

    assert [(summary["id"], summary["status"]) for summary in summaries] == [
        (new_id, "active"),
        (str(conversation.id), "closed"),
    ]


def test_provider_is_told_the_earlier_situations(open_conversation, conversation, ai_provider):
    open_conversation()

    assert get_payload(ai_provider.requests[0])["previous_openings"] == ["Nachricht 000"]


def test_failed_opening_keeps_the_last_conversation_active(
    open_conversation, ai_provider, get_conversation
):
    ai_provider.enqueue_error(500)

    assert open_conversation().status_code == 503
    assert get_conversation()["status"] == "active"


def test_repeat_opens_one_conversation(open_conversation, api_client):
    request_id = uuid4()

    assert open_conversation(request_id).json() == open_conversation(request_id).json()
    assert get_usage(api_client, "turns") == 1


def test_equal_languages_give_no_translation(open_conversation, profile):
    update_profile(profile, explain_lang="de")

    assert open_conversation().json()["messages"][0]["translation"] is None


def test_closed_conversation_stays_readable(open_conversation, get_conversation):
    open_conversation()

    assert get_conversation()["messages"][0]["text"] == "Nachricht 000"


def test_closed_conversation_takes_no_reply(open_conversation, send):
    open_conversation()

    assert send().json()["code"] == "conversation_closed"


@pytest.mark.parametrize("turn_count", [0, 250])
def test_opening_a_conversation_takes_four_queries(api_client, scene, turn_count):
    conversation = ConversationFactory(scene=scene, turn_count=turn_count)

    assert count_queries(lambda: api_client.get(f"/conversations/{conversation.id}")) == 4


def test_another_accounts_conversation_is_not_found(other_client, conversation):
    assert other_client.get(f"/conversations/{conversation.id}").status_code == 404


def test_another_accounts_scene_is_not_found(other_client, scene):
    response = other_client.post(f"/scenes/{scene.id}/conversations", {"requestId": uuid4()})

    assert response.status_code == 404


def test_another_accounts_conversation_id_is_not_found(open_conversation):
    assert open_conversation(ConversationFactory().id).status_code == 404
