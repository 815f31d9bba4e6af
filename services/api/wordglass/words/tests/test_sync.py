from uuid import uuid4

import pytest

from tests.support import create_api_client, run_concurrently
from wordglass.vocabulary.tests.support import count_queries, create_read_only_profile
from wordglass.words.tests.factories import build_change, build_tombstone


def post_sync(client, profile, *changes):
    return client.post(f"/profiles/{profile.id}/words/sync", {"cursor": 0, "changes": changes})


def test_empty_phone_restores_every_field(sync):
    change = build_change(
        reviewState="known",
        sourceType="scene",
        sceneId=str(uuid4()),
        sceneBox={"x": 0.1, "y": 0.2, "w": 0.3, "h": 0.4},
        imageId=str(uuid4()),
    )
    sync(change)

    assert sync().json() == {
        "cursor": 1,
        "hasMore": False,
        "isReset": False,
        "changes": [change],
        "rejected": [],
    }


def test_returns_only_changes_after_the_cursor(sync):
    cursor = sync(build_change()).json()["cursor"]
    later_change = build_change()
    sync(later_change)

    assert sync(cursor=cursor).json()["changes"] == [later_change]


def test_sync_with_nothing_to_do_keeps_the_cursor(sync):
    sync(build_change())

    body = sync(cursor=1).json()

    assert (body["cursor"], body["changes"], body["isReset"]) == (1, [], False)


def test_last_change_wins(sync):
    word_id = str(uuid4())
    sync(build_change(word_id, reviewState="known"))
    last_change = build_change(word_id, reviewState="learning")

    assert sync(last_change).json()["changes"] == [last_change]


def test_last_change_of_a_batch_wins(sync):
    word_id = str(uuid4())
    last_change = build_change(word_id, reviewState="learning")

    assert sync(build_change(word_id), last_change).json()["changes"] == [last_change]


def test_deletion_reaches_other_phones(sync):
    change = build_change()
    cursor = sync(change).json()["cursor"]
    sync(build_tombstone(change["id"]))

    assert sync(cursor=cursor).json()["changes"] == [build_tombstone(change["id"])]


def test_change_to_a_deleted_word_is_answered_with_its_tombstone(sync):
    change = build_change()
    cursor = sync(build_tombstone(change["id"])).json()["cursor"]

    assert sync(change, cursor=cursor).json()["changes"] == [build_tombstone(change["id"])]


def test_pages_return_each_word_once_in_order(sync):
    changes = [build_change() for _ in range(600)]
    for offset in range(0, 600, 200):
        sync(*changes[offset : offset + 200])

    first_page = sync().json()
    second_page = sync(cursor=first_page["cursor"]).json()

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["changes"] + second_page["changes"] == changes


@pytest.mark.parametrize("cursor", [2, 10**30])
def test_cursor_ahead_of_the_server_restarts_from_zero(sync, cursor):
    stored_change, new_change = build_change(), build_change()
    sync(stored_change)

    body = sync(new_change, cursor=cursor).json()

    assert (body["isReset"], body["changes"]) == (True, [stored_change, new_change])


def test_sync_with_nothing_to_do_takes_four_queries(sync):
    sync(*(build_change() for _ in range(50)))

    assert count_queries(lambda: sync(cursor=50)) == 4


def test_query_count_does_not_grow_with_the_batch(sync):
    large_batch = [build_change() for _ in range(200)]

    assert count_queries(lambda: sync(*large_batch)) == count_queries(lambda: sync(build_change()))


@pytest.mark.django_db(transaction=True)
def test_concurrent_phones_get_distinct_revisions(sync, profile):
    run_concurrently(
        lambda: post_sync(create_api_client(profile.account), profile, build_change()), 8
    )

    body = sync().json()

    assert (body["cursor"], len(body["changes"])) == (8, 8)


def test_same_word_id_in_another_account_is_a_separate_word(sync, other_client, other_profile):
    change = build_change()
    sync(change)

    post_sync(other_client, other_profile, build_tombstone(change["id"]))

    assert sync().json()["changes"] == [change]


def test_another_accounts_profile_is_not_found(other_client, profile):
    assert post_sync(other_client, profile).status_code == 404


def test_deleted_profile_is_gone(sync, api_client, profile):
    api_client.delete(f"/profiles/{profile.id}")

    assert sync().status_code == 410


def test_read_only_profile_may_pull(api_client, profile):
    assert post_sync(api_client, create_read_only_profile(profile)).status_code == 200


def test_read_only_profile_may_not_push(api_client, profile):
    response = post_sync(api_client, create_read_only_profile(profile), build_change())

    assert response.json()["code"] == "profile_read_only"
