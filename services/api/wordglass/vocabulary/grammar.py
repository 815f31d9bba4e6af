from django.db import models


class PartOfSpeech(models.TextChoices):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    DETERMINER = "determiner"
    NUMERAL = "numeral"
    INTERJECTION = "interjection"
    PARTICLE = "particle"
    NAME = "name"
    PHRASE = "phrase"


class Gender(models.TextChoices):
    MASCULINE = "masculine"
    FEMININE = "feminine"
    NEUTER = "neuter"
    COMMON = "common"
