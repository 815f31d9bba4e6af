from uuid import uuid4

import pytest
from django.urls import reverse

from wordglass.accounts.models import Account
from wordglass.scenes.tests.factories import SceneFactory
from wordglass.tutor.tests.factories import ConversationFactory
from wordglass.words.tests.factories import WordImageFactory

PAGE_NAMES = ["words_savedword", "words_wordimage", "scenes_scene", "tutor_conversation"]


@pytest.fixture
def rows(profile):
    scene = SceneFactory(profile=profile, title="PRIVATE", last_message_text="PRIVATE")
    return {
        "words_savedword": profile.saved_words.create(
            word_id=uuid4(), revision=1, content={"term": "PRIVATE"}
        ),
        "words_wordimage": WordImageFactory(profile=profile, term="PRIVATE"),
        "scenes_scene": scene,
        "tutor_conversation": ConversationFactory(scene=scene),
    }


@pytest.mark.parametrize("page_name", PAGE_NAMES)
def test_rows_are_found_by_account_email(staff_client, account, rows, page_name):
    response = staff_client.get(reverse(f"admin:{page_name}_changelist"), {"q": account.email})

    assert str(rows[page_name]) in response.text


@pytest.mark.parametrize("page_name", PAGE_NAMES)
def test_row_is_shown_without_the_readers_text(staff_client, rows, page_name):
    response = staff_client.get(reverse(f"admin:{page_name}_change", args=[rows[page_name].pk]))

    assert response.status_code == 200
    assert "PRIVATE" not in response.text


@pytest.mark.parametrize("page_name", PAGE_NAMES)
def test_row_cannot_be_deleted_by_itself(staff_client, rows, page_name):
    url = reverse(f"admin:{page_name}_delete", args=[rows[page_name].pk])

    assert staff_client.post(url, {"post": "yes"}).status_code == 403


def test_rows_do_not_block_the_deletion_of_their_account(staff_client, account, rows):
    staff_client.post(reverse("admin:accounts_account_delete", args=[account.pk]), {"post": "yes"})

    assert not Account.objects.filter(pk=account.pk).exists()
