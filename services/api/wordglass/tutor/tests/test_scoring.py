import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from wordglass.tutor.scoring import calculate_overall_score
from wordglass.tutor.tests.factories import build_correction, build_score_reply, build_turn_reply


@pytest.fixture
def get_corrections(send, ai_provider):
    def send_with_corrections(text, corrections):
        score = build_score_reply(corrections=corrections)
        ai_provider.enqueue_reply(build_turn_reply(score=score))
        return send(text).json()["userMessage"]["score"]["corrections"]

    return send_with_corrections


def test_reply_is_scored(send):
    assert send().json()["userMessage"]["score"] == {
        "grammar": 7,
        "vocabulary": 7,
        "naturalness": 7,
        "task": 8,
        "overall": 7.3,
        "corrections": [],
    }


@pytest.mark.parametrize(
    ("sub_scores", "expected"),
    [((7, 7, 7, 8), 7.3), ((7, 8, 8, 8), 7.8), ((0, 0, 0, 1), 0.3), ((10, 10, 10, 10), 10)],
)
def test_overall_rounds_half_up(sub_scores, expected):
    assert calculate_overall_score(sub_scores) == expected


@settings(derandomize=True)
@given(st.lists(st.integers(0, 10), min_size=4, max_size=4))
def test_overall_is_the_mean_and_never_rounds_down(sub_scores):
    assert round(calculate_overall_score(sub_scores) - sum(sub_scores) / 4, 2) in (0, 0.05)


@pytest.mark.parametrize("grammar", [-1, 11, 7.5])
def test_sub_score_outside_the_scale_is_malformed(send, ai_provider, grammar):
    ai_provider.default_reply = build_turn_reply(score=build_score_reply(grammar=grammar))

    assert send().status_code == 502


def test_extra_corrections_are_cut(get_corrections):
    corrections = [
        build_correction(word, word.upper()) for word in ["eins", "zwei", "drei", "vier"]
    ]

    assert get_corrections("eins zwei drei vier", corrections) == corrections[:3]


@pytest.mark.parametrize(
    "correction",
    [build_correction("ein Glas"), build_correction(""), build_correction("Tasse", "Tasse")],
    ids=["not in the reply", "no original", "no change"],
)
def test_unusable_correction_is_left_out(get_corrections, correction):
    assert get_corrections("Ich möchte ein Tasse.", [correction]) == []


def test_original_is_quoted_as_the_reader_typed_it(get_corrections):
    [correction] = get_corrections("J’ai allé.", [build_correction("j'ai allé", "je suis allé")])

    assert correction["original"] == "J’ai allé"
