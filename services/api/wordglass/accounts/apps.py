from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "wordglass.accounts"

    def ready(self) -> None:
        from wordglass.accounts import signals  # noqa: F401 (the import connects the receivers)
