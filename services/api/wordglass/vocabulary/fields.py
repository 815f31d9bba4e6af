import math
from typing import Any

from rest_framework import serializers

from wordglass.vocabulary.text import (
    MAX_TERM_LENGTH,
    has_visible_character,
    is_valid_term,
    normalize_text,
)


class UserTextField(serializers.CharField):
    """Text that a reader typed or scanned. It is normalised before its length is checked."""

    def to_internal_value(self, data: Any) -> str:
        text = normalize_text(super().to_internal_value(data))
        if has_visible_character(text):
            return text
        if not self.allow_blank:
            self.fail("blank")
        return ""


class TermField(UserTextField):
    default_error_messages = {"no_letter": "This field must contain a letter."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TERM_LENGTH, **kwargs)

    def run_validators(self, value: str) -> None:
        super().run_validators(value)
        if not is_valid_term(value):
            self.fail("no_letter")


class FractionField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=1, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        # NaN passes both bounds, and JSON cannot hold it.
        if math.isnan(value):
            self.fail("invalid")
        return value
