from wordglass.tutor.completions import request_opening, request_turn

PROVIDER_CHECKS = {
    "open_conversation": lambda: request_opening(
        payload={
            "lang": "de",
            "explain_lang": "en",
            "level": "A2",
            "scene_title": "Im Café",
            "scene_terms": ["Tasse", "Löffel"],
            "previous_openings": [],
        }
    ),
    "tutor_turn": lambda: request_turn(
        payload={
            "lang": "de",
            "explain_lang": "en",
            "level": "A2",
            "scene_title": "Im Café",
            "scene_terms": ["Tasse", "Löffel"],
            "unused_terms": ["Tasse", "Löffel"],
            "history": [{"role": "tutor", "text": "Guten Tag! Was möchten Sie trinken?"}],
            "reply": "Ich möchte ein Tasse Kaffee.",
        }
    ),
}
