import re

import polib
import pytest
from django.conf import settings

MESSAGE_PATTERN = re.compile(r"""(?:\b_\(|\{% translate )\s*(["'])(.+?)\1""")
PLACEHOLDER_PATTERN = re.compile(r"%\(\w+\)s|</?\w+>")


@pytest.fixture(params=["tr", "sv", "de", "fr", "es"])
def catalog_path(request):
    return settings.BASE_DIR / "locale" / request.param / "LC_MESSAGES" / "django.po"


def read_translations(entries):
    return {entry.msgid: entry.msgstr for entry in entries if entry.translated()}


def find_source_messages():
    paths = (settings.BASE_DIR / "wordglass").rglob("*")
    texts = [path.read_text("utf-8") for path in paths if path.suffix in {".html", ".py", ".txt"}]
    return {match[2] for text in texts for match in MESSAGE_PATTERN.finditer(text)}


def test_catalog_has_every_message_of_the_source(catalog_path):
    translations = read_translations(polib.pofile(catalog_path))

    assert find_source_messages() - translations.keys() == set()


def test_catalog_has_no_untranslated_entry(catalog_path):
    assert polib.pofile(catalog_path).percent_translated() == 100


def test_translations_keep_their_placeholders(catalog_path):
    for entry in polib.pofile(catalog_path):
        assert PLACEHOLDER_PATTERN.findall(entry.msgstr) == PLACEHOLDER_PATTERN.findall(entry.msgid)


def test_compiled_catalog_is_current(catalog_path):
    compiled_catalog = polib.mofile(catalog_path.with_suffix(".mo"))

    translations = {entry.msgid: entry.msgstr for entry in compiled_catalog}
    assert translations == read_translations(polib.pofile(catalog_path))
