from typing import Any

from django.conf import settings
from django.core.checks import Error

REQUIRED_SETTING_NAMES = [
    "AI_PROVIDER_NAME",
    "AI_API_KEY",
    "AI_MODEL",
    "AI_VISION_MODEL",
    "AI_IMAGE_API_KEY",
    "AI_IMAGE_MODEL",
]
BOX_UNITS = ["pixels", "thousandths"]
RESERVED_BODY_KEYS = ["messages", "model", "response_format", "stream"]


def check_ai_settings(**kwargs: Any) -> list[Error]:
    errors = [
        Error(f"{name} is empty.", id="ai.E001")
        for name in REQUIRED_SETTING_NAMES
        if not getattr(settings, name)
    ]
    errors += [
        Error(f"{name} must start with https:// or http://.", id="ai.E002")
        for name in ["AI_BASE_URL", "AI_IMAGE_BASE_URL"]
        if not getattr(settings, name).startswith(("https://", "http://"))
    ]
    if settings.AI_BOX_UNIT not in BOX_UNITS:
        message = f"AI_BOX_UNIT is {settings.AI_BOX_UNIT!r}; expected one of {BOX_UNITS}."
        errors.append(Error(message, id="ai.E003"))
    extra_body = settings.AI_EXTRA_BODY
    if not isinstance(extra_body, dict) or extra_body.keys() & RESERVED_BODY_KEYS:
        message = f"AI_EXTRA_BODY must be a JSON object without the keys {RESERVED_BODY_KEYS}."
        errors.append(Error(message, id="ai.E004"))
    return errors
