import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from wordglass.vocabulary.text import find_fragment, normalize_text

any_text = st.text(st.characters(exclude_categories=[]))


@settings(derandomize=True)
@given(any_text)
def test_normalized_text_is_storable(text):
    assert b"\x00" not in normalize_text(text).encode("utf-8")


@settings(derandomize=True)
@given(any_text)
def test_normalizing_twice_changes_nothing(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@pytest.mark.parametrize(
    ("text", "fragment", "expected"),
    [
        ("Sur l’étagère.", "étagère", "étagère"),
        ("Aujourd’hui il pleut.", "aujourd'hui", "Aujourd’hui"),
        ("Das Essen wollen wir essen.", "essen", "essen"),
        ("IŞIK yandı.", "ışık", "IŞIK"),
        ("Die Haustür.", "Haus", None),
        ("Han får det.", "far", None),
        ("Any text.", ".*", None),
        ("Any text.", "", None),
    ],
)
def test_finds_whole_word_as_it_is_written(text, fragment, expected):
    assert find_fragment(text=text, fragment=fragment, is_whole_word=True) == expected


@settings(derandomize=True)
@given(st.text(), st.text(min_size=1), st.text())
def test_finds_any_fragment_that_the_text_contains(prefix, fragment, suffix):
    text = prefix + fragment + suffix

    assert find_fragment(text=text, fragment=fragment, is_whole_word=False) in text
