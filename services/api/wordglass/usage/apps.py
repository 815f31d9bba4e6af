from django.apps import AppConfig


class UsageConfig(AppConfig):
    name = "wordglass.usage"

    def ready(self) -> None:
        from wordglass.usage import signals  # noqa: F401 (the import connects the receivers)
