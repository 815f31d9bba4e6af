from typing import Any

from rest_framework import serializers

from wordglass.common.choices import Language
from wordglass.vocabulary.fields import FractionField, UserTextField
from wordglass.vocabulary.grammar import Gender, PartOfSpeech


class BoxSerializer(serializers.Serializer[Any]):
    """A rectangle in fractions of the upright photo's width and height."""

    x = FractionField()
    y = FractionField()
    w = FractionField()
    h = FractionField()


class ExampleSerializer(serializers.Serializer[Any]):
    text = UserTextField()
    word_form = UserTextField(
        allow_null=True, allow_blank=True, help_text="The word as it is written in `text`."
    )
    translation = UserTextField(allow_null=True, allow_blank=True)


class WordEntrySerializer(serializers.Serializer[Any]):
    term = UserTextField(help_text="The word as it was scanned or typed.")
    lemma = UserTextField(help_text="The dictionary form.")
    lang = serializers.ChoiceField(Language.choices)
    explain_lang = serializers.ChoiceField(Language.choices)
    article = UserTextField(allow_null=True, allow_blank=True)
    gender = serializers.ChoiceField(Gender.choices, allow_null=True)
    part_of_speech = serializers.ChoiceField(PartOfSpeech.choices)
    ipa = UserTextField(allow_null=True, allow_blank=True)
    explanation = UserTextField()
    translation = UserTextField(allow_null=True, allow_blank=True)
    examples = ExampleSerializer(many=True)
    context_translation = UserTextField(allow_null=True, allow_blank=True)
    corrected_term = UserTextField(
        allow_null=True, allow_blank=True, help_text="The intended spelling of a misspelt `term`."
    )


class MeteredCallSerializer(serializers.Serializer[Any]):
    request_id = serializers.UUIDField(help_text="Reused by a retry, and new for changed input.")
    profile_id = serializers.UUIDField()
    lang = serializers.ChoiceField(Language.choices)
