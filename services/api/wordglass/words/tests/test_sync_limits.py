import unicodedata
from uuid import uuid4

import pytest

from wordglass.words.models import SavedWord
from wordglass.words.tests.factories import build_change, build_synced_word, build_tombstone


@pytest.mark.parametrize(
    ("word", "expected_code"),
    [
        (build_synced_word(explanation="ü" * 4096), "word_too_large"),
        (build_synced_word(term=""), "invalid_word"),
        (build_synced_word(reviewState="mastered"), "invalid_word"),
        (build_synced_word(nextReviewAt="tomorrow"), "invalid_word"),
        (build_synced_word(nextReviewAt="0001-01-01T00:00:00+14:00"), "invalid_word"),
        (build_synced_word(sceneBox={"x": 2, "y": 0, "w": 1, "h": 1}), "invalid_word"),
        (build_synced_word(sceneBox={"x": "NaN", "y": 0, "w": 1, "h": 1}), "invalid_word"),
        ({}, "invalid_word"),
        ("Fenster", "invalid_word"),
    ],
)
def test_rejected_change_does_not_block_its_batch(sync, word, expected_code):
    bad_change, good_change = {"id": str(uuid4()), "word": word}, build_change()

    body = sync(bad_change, good_change).json()

    assert body["rejected"] == [{"id": bad_change["id"], "code": expected_code}]
    assert body["changes"] == [good_change]


def test_rejected_change_keeps_the_stored_word(sync):
    change = build_change()
    sync(change)

    assert sync(build_change(change["id"], term="")).json()["changes"] == [change]


@pytest.mark.parametrize(
    ("sent_context", "expected_context"),
    [
        ('a\t"b"\n<b>c</b> l’été 🪟', 'a\t"b"\n<b>c</b> l’été 🪟'),
        (unicodedata.normalize("NFD", "été"), "été"),
        ("Fen\x00ster \ud83e", "Fenster"),
    ],
    ids=["markup and emoji", "decomposed accents", "NUL and half an emoji"],
)
def test_word_is_stored_whatever_its_text_holds(sync, sent_context, expected_context):
    body = sync(build_change(context=sent_context)).json()

    assert body["changes"][0]["word"]["context"] == expected_context


def test_batch_over_200_changes_is_refused_whole(sync):
    response = sync(*(build_change() for _ in range(201)))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["changes"])
    assert not SavedWord.objects.exists()


def test_change_without_a_word_key_is_not_a_deletion(sync):
    change = build_change()
    sync(change)

    assert sync({"id": change["id"]}).status_code == 400
    assert sync().json()["changes"] == [change]


class TestFullProfile:
    @pytest.fixture
    def stored_id(self, sync, monkeypatch):
        monkeypatch.setattr("wordglass.words.services.sync.MAX_WORD_COUNT", 2)
        changes = [build_change(), build_change()]
        sync(*changes)
        return changes[0]["id"]

    def test_new_word_is_rejected(self, sync, stored_id):
        change = build_change()

        rejected = sync(change).json()["rejected"]

        assert rejected == [{"id": change["id"], "code": "word_limit_reached"}]

    def test_stored_word_can_change(self, sync, stored_id):
        assert sync(build_change(stored_id, reviewState="known")).json()["rejected"] == []

    def test_deletion_makes_room_for_one_word(self, sync, stored_id):
        sync(build_tombstone(stored_id))

        assert len(sync(build_change(), build_change()).json()["rejected"]) == 1
