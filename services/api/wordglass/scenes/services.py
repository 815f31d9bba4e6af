from typing import IO, Any, Protocol
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from wordglass.accounts.models import Account, Profile
from wordglass.accounts.services import require_adult_profile, require_writable_profile
from wordglass.common.errors import ApiError, ErrorCode, ReusedRequestIdError
from wordglass.scenes.analysis import Analysis, analyse_photo
from wordglass.scenes.models import Scene, SceneObject
from wordglass.scenes.photos import InvalidPhotoError, prepare_photo
from wordglass.usage.models import Quota
from wordglass.usage.services.metering import execute_metered_request
from wordglass.vocabulary.replies import TutorMessageReply


class ConversationStarter(Protocol):
    """The tutor app is a higher layer, so the view hands in its service."""

    def __call__(self, *, scene: Scene, opening: TutorMessageReply) -> object: ...


def analyse_scene(
    *,
    profile: Profile,
    request_id: UUID,
    lang: str,
    photo: IO[bytes],
    start_conversation: ConversationStarter,
) -> Scene:
    """Create the scene `request_id` from `photo`, with its objects and first conversation."""
    require_adult_profile(profile=profile)
    # The scene outlives its MeteredRequest, so a late repeat is recognised here.
    if Scene.objects.filter(id=request_id).exists():
        scene = get_scene(account=profile.account, scene_id=request_id)
        if (scene.profile_id, scene.lang) != (profile.id, lang):
            raise ReusedRequestIdError
        return scene
    try:
        prepared_photo = prepare_photo(photo)
    except InvalidPhotoError as error:
        raise ValidationError({"photo": [str(error)]}) from error

    def store_analysis(analysis: Analysis) -> dict[str, Any]:
        scene = Scene.objects.create(
            id=request_id, profile=profile, title=analysis.title, lang=lang
        )
        for scene_object in analysis.scene_objects:
            scene_object.scene = scene
        SceneObject.objects.bulk_create(analysis.scene_objects)
        start_conversation(scene=scene, opening=analysis.opening)
        return {}

    execute_metered_request(
        profile=profile,
        request_id=request_id,
        quota=Quota.SCENES,
        parameters={"lang": lang},
        generate=lambda: analyse_photo(
            photo=prepared_photo, lang=lang, explain_lang=profile.explain_lang, level=profile.level
        ),
        store=store_analysis,
    )
    return get_scene(account=profile.account, scene_id=request_id)


def list_scenes(*, profile: Profile) -> QuerySet[Scene]:
    require_adult_profile(profile=profile)
    return profile.scenes.order_by("-updated_at").prefetch_related("scene_objects", "conversations")


def get_scene(*, account: Account, scene_id: UUID) -> Scene:
    scenes = Scene.objects.filter(profile__account=account).select_related("profile__account")
    scene = scenes.filter(id=scene_id).first()
    if scene is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Scene {scene_id} was not found.")
    require_adult_profile(profile=scene.profile)
    return scene


def lock_scene(*, scene_id: UUID) -> None:
    """Serialise the changes to a scene, its objects and its conversations, and its deletion."""
    if not Scene.objects.select_for_update().filter(id=scene_id).exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"Scene {scene_id} was deleted.")


@transaction.atomic
def update_scene(
    *, scene: Scene, title: str | None = None, removed_object_ids: list[UUID] | None = None
) -> Scene:
    require_writable_profile(profile=scene.profile)
    lock_scene(scene_id=scene.id)
    scene.refresh_from_db()
    if title is not None:
        scene.title = title
    scene.scene_objects.filter(id__in=removed_object_ids or []).delete()
    scene.save(update_fields=["title", "updated_at"])
    return scene


@transaction.atomic
def delete_scene(*, scene: Scene) -> None:
    require_writable_profile(profile=scene.profile)
    lock_scene(scene_id=scene.id)
    scene.delete()
