from django.db import models


class Language(models.TextChoices):
    ENGLISH = "en"
    TURKISH = "tr"
    SWEDISH = "sv"
    GERMAN = "de"
    FRENCH = "fr"
    SPANISH = "es"


class AgeBand(models.TextChoices):
    """Declared from youngest to oldest."""

    CHILD_6_9 = "child6_9", "Child, 6 to 9"
    CHILD_10_13 = "child10_13", "Child, 10 to 13"
    TEEN_14_17 = "teen14_17", "Teen, 14 to 17"
    ADULT = "adult"


class Level(models.TextChoices):
    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"
    C1 = "C1"
    C2 = "C2"
