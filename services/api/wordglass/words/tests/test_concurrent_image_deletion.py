from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection, transaction

from tests.waiting import wait_until
from wordglass.words.services.image_jobs import store_image_file
from wordglass.words.tests.factories import WordImageFactory, build_change, build_tombstone

pytestmark = pytest.mark.django_db(transaction=True)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def test_word_deleted_while_its_image_is_stored_leaves_no_file(sync, profile, settings):
    image = WordImageFactory(profile=profile, status="pending", file="")
    word_id = str(uuid4())
    sync(build_change(word_id, imageId=str(image.id)))

    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            store_image_file(image_id=image.id, jpeg=b"jpeg bytes")
            executor.submit(sync, build_tombstone(word_id))
            wait_until(is_blocking_another_connection, "the deletion to wait for the row lock")
        executor.submit(lambda: connection.close())

    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []
