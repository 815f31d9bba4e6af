import pytest

from wordglass.ai.checks import check_ai_settings


def test_valid_settings_pass():
    assert check_ai_settings() == []


@pytest.mark.parametrize(
    ("name", "value", "expected_id"),
    [
        ("AI_PROVIDER_NAME", "", "ai.E001"),
        ("AI_BASE_URL", "example.com/v1", "ai.E002"),
        ("AI_BOX_UNIT", "percent", "ai.E003"),
        ("AI_EXTRA_BODY", [], "ai.E004"),
        ("AI_EXTRA_BODY", {"stream": False}, "ai.E004"),
    ],
)
def test_invalid_setting_is_reported(settings, name, value, expected_id):
    setattr(settings, name, value)

    assert [error.id for error in check_ai_settings()] == [expected_id]
