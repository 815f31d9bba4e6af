"""Asks the provider what a photo shows, and turns its reply into scene objects."""

from dataclasses import dataclass
from pathlib import Path

from django.conf import settings

from wordglass.ai.completions import request_completion
from wordglass.common.errors import ApiError, ErrorCode
from wordglass.scenes.models import MAX_TITLE_LENGTH, SceneObject
from wordglass.scenes.photos import Photo
from wordglass.scenes.replies import AnalyseInput, AnalyseReply, CornersReply, ObjectReply
from wordglass.vocabulary.entries import WordEntry, build_example
from wordglass.vocabulary.grammar import PartOfSpeech
from wordglass.vocabulary.instructions import TUTOR_MESSAGE_PROMPT_PATH, read_instructions
from wordglass.vocabulary.replies import TutorMessageReply
from wordglass.vocabulary.text import is_valid_term

MAX_OBJECT_COUNT = 8
BOX_DECIMAL_COUNT = 4
INSTRUCTIONS = read_instructions(
    Path(__file__).parent / "prompts" / "analyse_scene.md", TUTOR_MESSAGE_PROMPT_PATH
)


@dataclass(frozen=True)
class Analysis:
    title: str
    scene_objects: list[SceneObject]
    opening: TutorMessageReply


def analyse_photo(*, photo: Photo, lang: str, explain_lang: str, level: str) -> Analysis:
    """Return the analysis of `photo`. Its objects are unsaved and belong to no scene yet."""
    is_in_pixels = settings.AI_BOX_UNIT == "pixels"
    payload: AnalyseInput = {
        "lang": lang,
        "explain_lang": explain_lang,
        "level": level,
        "image_width": photo.width,
        "image_height": photo.height,
        "box_max_x": photo.width if is_in_pixels else 1000,
        "box_max_y": photo.height if is_in_pixels else 1000,
    }
    reply = request_completion(
        task_name="analyse_scene",
        instructions=INSTRUCTIONS,
        payload=payload,
        reply_model=AnalyseReply,
        jpeg=photo.jpeg,
    )
    if not reply.is_age_appropriate:
        raise ApiError(ErrorCode.CONTENT_REFUSED, "The provider declined to analyse photo.")
    scene_objects = build_scene_objects(payload=payload, replies=reply.objects)
    if not scene_objects:
        raise ApiError(ErrorCode.NO_OBJECTS_FOUND, "photo shows no object that can be named.")
    return Analysis(reply.title[:MAX_TITLE_LENGTH], scene_objects, reply.opening)


def build_scene_objects(*, payload: AnalyseInput, replies: list[ObjectReply]) -> list[SceneObject]:
    objects_by_key: dict[str, SceneObject] = {}
    for reply in replies:
        key = reply.term.lower()
        box = convert_corners(reply.box, max_x=payload["box_max_x"], max_y=payload["box_max_y"])
        is_usable = is_valid_term(reply.term) and reply.explanation and box["w"] and box["h"]
        if is_usable and key not in objects_by_key:
            objects_by_key[key] = SceneObject(
                index=len(objects_by_key),
                label=build_label(article=reply.article, term=reply.term),
                term=reply.term,
                box=box,
                entry=build_entry(payload=payload, reply=reply),
            )
    return list(objects_by_key.values())[:MAX_OBJECT_COUNT]


def convert_corners(corners: CornersReply, *, max_x: int, max_y: int) -> dict[str, float]:
    """Return a Box in fractions of the photo, from corners that may be swapped or outside it."""
    left, right = sorted(scale_coordinate(x, max_x) for x in (corners.left, corners.right))
    top, bottom = sorted(scale_coordinate(y, max_y) for y in (corners.top, corners.bottom))
    return {
        "x": left,
        "y": top,
        "w": round(right - left, BOX_DECIMAL_COUNT),
        "h": round(bottom - top, BOX_DECIMAL_COUNT),
    }


def scale_coordinate(value: float, maximum: int) -> float:
    return round(min(max(value / maximum, 0.0), 1.0), BOX_DECIMAL_COUNT)


def build_label(*, article: str | None, term: str) -> str:
    if article is None:
        return term
    is_elided = article.endswith(("’", "'"))
    return f"{article}{term}" if is_elided else f"{article} {term}"


def build_entry(*, payload: AnalyseInput, reply: ObjectReply) -> WordEntry:
    return {
        "term": reply.term,
        "lemma": reply.term,
        "lang": payload["lang"],
        "explain_lang": payload["explain_lang"],
        "article": reply.article,
        "gender": reply.gender,
        "part_of_speech": PartOfSpeech.NOUN,
        "ipa": None,
        "explanation": reply.explanation,
        "translation": reply.translation if payload["lang"] != payload["explain_lang"] else None,
        "examples": [
            build_example(text=example.text, word_form=example.word_form, translation=None)
            for example in reply.examples
        ],
        "context_translation": None,
        "corrected_term": None,
    }
