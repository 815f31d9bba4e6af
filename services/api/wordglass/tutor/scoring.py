from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from wordglass.tutor.replies import CorrectionReply, ScoreReply
from wordglass.vocabulary.text import find_fragment

MAX_CORRECTION_COUNT = 3


def build_score(*, reply: ScoreReply, user_text: str) -> dict[str, Any]:
    sub_scores = reply.model_dump(exclude={"corrections"})
    return {
        **sub_scores,
        "overall": calculate_overall_score(sub_scores.values()),
        "corrections": select_corrections(replies=reply.corrections, user_text=user_text),
    }


def calculate_overall_score(sub_scores: Collection[int]) -> float:
    """Return the mean to one decimal. Halves round up, where round() would go to the even digit."""
    mean = Decimal(sum(sub_scores)) / len(sub_scores)
    return float(mean.quantize(Decimal("0.1"), ROUND_HALF_UP))


def select_corrections(*, replies: list[CorrectionReply], user_text: str) -> list[dict[str, str]]:
    """Return the first corrections that change something which `user_text` contains."""
    corrections = []
    for reply in replies:
        original = find_fragment(text=user_text, fragment=reply.original, is_whole_word=False)
        if original and reply.suggested not in (original, reply.original):
            corrections.append({**reply.model_dump(), "original": original})
    return corrections[:MAX_CORRECTION_COUNT]
