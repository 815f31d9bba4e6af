from django.apps import AppConfig
from django.core import checks

from wordglass.ai.checks import check_ai_settings


class AiConfig(AppConfig):
    name = "wordglass.ai"

    def ready(self) -> None:
        checks.register(check_ai_settings)
