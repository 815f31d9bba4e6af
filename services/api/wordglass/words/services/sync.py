from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models, transaction

from wordglass.accounts.models import Profile
from wordglass.accounts.services import require_writable_profile
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.words.models import SavedWord

MAX_WORD_COUNT = 50_000
PAGE_SIZE = 500


class RejectionCode(models.TextChoices):
    INVALID_WORD = "invalid_word"
    WORD_TOO_LARGE = "word_too_large"
    WORD_LIMIT_REACHED = "word_limit_reached"


@dataclass(frozen=True)
class WordChange:
    id: UUID
    word: dict[str, Any] | None


@dataclass(frozen=True)
class RejectedChange:
    id: UUID
    code: RejectionCode


@dataclass(frozen=True)
class SyncResult:
    cursor: int
    has_more: bool
    is_reset: bool
    changes: list[WordChange]
    rejected: list[RejectedChange]


def sync_words(
    *, profile: Profile, cursor: int, changes: list[WordChange | RejectedChange]
) -> SyncResult:
    """Store `changes`, then return the first page of the profile's changes after `cursor`."""
    # A cursor from the future means that the database was restored from a backup.
    is_reset = cursor > get_latest_revision(profile=profile)
    if is_reset:
        cursor = 0

    rejected = [change for change in changes if isinstance(change, RejectedChange)]
    if valid_changes := [change for change in changes if isinstance(change, WordChange)]:
        require_writable_profile(profile=profile)
        rejected += store_changes(profile=profile, changes=valid_changes)

    rows = list(
        profile.saved_words.filter(revision__gt=cursor)
        .order_by("revision")
        .values_list("revision", "word_id", "content", named=True)[: PAGE_SIZE + 1]
    )
    page = rows[:PAGE_SIZE]
    return SyncResult(
        cursor=page[-1].revision if page else cursor,
        has_more=len(rows) > PAGE_SIZE,
        is_reset=is_reset,
        changes=[WordChange(id=row.word_id, word=row.content) for row in page],
        rejected=rejected,
    )


def get_latest_revision(*, profile: Profile) -> int:
    # Tombstones are kept, so this never decreases.
    revision: int | None = profile.saved_words.aggregate(latest=models.Max("revision"))["latest"]
    return revision or 0


@transaction.atomic
def store_changes(*, profile: Profile, changes: list[WordChange]) -> list[RejectedChange]:
    """Give each change the next revision, and return those that MAX_WORD_COUNT rejects."""
    # The lock makes revisions commit in order. Otherwise a phone could move its cursor past a
    # revision that another phone's transaction has yet to commit.
    if not Profile.objects.select_for_update(no_key=True).filter(id=profile.id).exists():
        raise ApiError(ErrorCode.PROFILE_DELETED, f"Profile {profile.id} was deleted.")
    revision = get_latest_revision(profile=profile)
    stored_words = profile.saved_words.filter(word_id__in=[change.id for change in changes])
    words_by_id = {word.word_id: word for word in stored_words}
    free_slot_count = count_free_slots(profile=profile, revision=revision, required=len(changes))

    rejected: list[RejectedChange] = []
    deleted_image_ids: list[UUID] = []
    for change in changes:
        stored_word = words_by_id.get(change.id)
        # A tombstone wins. It takes a new revision, so that the sender receives it again.
        content = None if stored_word and stored_word.content is None else change.word
        if stored_word is None and content is not None:
            if free_slot_count <= 0:
                rejected.append(RejectedChange(change.id, RejectionCode.WORD_LIMIT_REACHED))
                continue
            free_slot_count -= 1
        if stored_word and stored_word.content is not None and content is None:
            free_slot_count += 1
            if stored_word.image_id:
                deleted_image_ids.append(stored_word.image_id)
        revision += 1
        words_by_id[change.id] = SavedWord(
            profile=profile,
            word_id=change.id,
            revision=revision,
            content=content,
            image_id=content["image_id"] if content else None,
        )

    SavedWord.objects.bulk_create(
        words_by_id.values(),
        update_conflicts=True,
        unique_fields=["profile", "word_id"],
        update_fields=["revision", "content", "image_id"],
    )
    delete_images(profile=profile, image_ids=deleted_image_ids)
    return rejected


def delete_images(*, profile: Profile, image_ids: list[UUID]) -> None:
    images = profile.word_images.filter(id__in=image_ids)
    # The lock waits for a job that is storing a file. delete() reads its rows without one, so it
    # would see no file name and leave the file behind.
    list(images.select_for_update())
    images.delete()


def count_free_slots(*, profile: Profile, revision: int, required: int) -> int:
    """Return how many more words fit, or a lower bound of that which is at least `required`."""
    # Each word took a revision, which spares all but the largest profiles a count of their rows.
    if revision + required <= MAX_WORD_COUNT:
        return MAX_WORD_COUNT - revision
    return MAX_WORD_COUNT - profile.saved_words.filter(content__isnull=False).count()
