from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from wordglass.words.models import WordImage
from wordglass.words.tasks import purge_unreferenced_images
from wordglass.words.tests.factories import WordImageFactory, build_change, build_tombstone

# Files are deleted when the transaction commits.
pytestmark = pytest.mark.django_db(transaction=True)


def test_deleting_a_word_deletes_its_image(sync, profile):
    image = WordImageFactory(profile=profile)
    change = build_change(imageId=str(image.id))
    sync(change)

    sync(build_tombstone(change["id"]))

    assert not WordImage.objects.exists()
    assert not default_storage.exists(image.file.name)


def test_deleting_a_word_keeps_another_accounts_image(sync, other_profile):
    image = WordImageFactory(profile=other_profile)
    change = build_change(imageId=str(image.id))
    sync(change)

    sync(build_tombstone(change["id"]))

    assert default_storage.exists(image.file.name)


@pytest.mark.parametrize("path", ["/profiles/{}", "/account"])
def test_deleting_the_owner_deletes_the_file(api_client, profile, path):
    image = WordImageFactory(profile=profile)

    api_client.delete(path.format(profile.id))

    assert not default_storage.exists(image.file.name)


@pytest.mark.parametrize(
    ("age_in_days", "is_referenced", "is_kept"),
    [(31, False, False), (31, True, True), (29, False, True)],
)
def test_purge_deletes_only_old_unreferenced_images(
    sync, profile, age_in_days, is_referenced, is_kept
):
    requested_at = timezone.now() - timedelta(days=age_in_days)
    image = WordImageFactory(profile=profile, requested_at=requested_at)
    sync(build_change(imageId=str(image.id) if is_referenced else None))

    purge_unreferenced_images()

    assert default_storage.exists(image.file.name) == is_kept
