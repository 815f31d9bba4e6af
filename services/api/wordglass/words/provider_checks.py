from wordglass.ai.images import generate_image
from wordglass.words.completions import (
    build_image_prompt,
    request_explanation,
    request_suggestions,
)

PROVIDER_CHECKS = {
    "explain_word": lambda: request_explanation(
        payload={
            "term": "macht",
            "context": "Sie macht das Fenster zu.",
            "lang": "de",
            "explain_lang": "en",
            "level": "A2",
            "age_band": "adult",
        }
    ),
    "suggest_words": lambda: request_suggestions(
        payload={
            "text": "The keeper climbed the narrow staircase at dusk and polished the lantern.",
            "lang": "en",
            "explain_lang": "es",
            "level": "B1",
            "age_band": "adult",
        }
    ),
    "word_image": lambda: generate_image(
        prompt=build_image_prompt(
            term="fyr",
            lang="sv",
            explanation="A tower with a bright light that guides ships.",
            is_child_safe=True,
        )
    ),
}
