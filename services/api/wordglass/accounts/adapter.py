from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from django.utils.translation import gettext_lazy as _

from wordglass.common.database import release_database_connection


class AccountAdapter(DefaultAccountAdapter):
    error_messages = {
        **DefaultAccountAdapter.error_messages,
        "incorrect_code": _("That code isn’t right. Check it and try again."),
        "too_many_login_attempts": _("Too many codes requested. Wait a minute, then try again."),
    }

    def add_message(self, *args: Any, **kwargs: Any) -> None:
        """Discard allauth's flash messages, which repeat what each page already says."""

    def send_mail(self, *args: Any, **kwargs: Any) -> None:
        release_database_connection()
        super().send_mail(*args, **kwargs)
