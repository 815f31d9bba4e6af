import time
import uuid
from collections.abc import Sequence

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class FileAndConsoleEmailBackend(BaseEmailBackend):
    """Prints each email's text, and writes it to a file that the browser tests can read."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        mail_directory = settings.DEV_STATE_DIRECTORY / "mail"
        mail_directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            text = f"To: {', '.join(message.to)}\nSubject: {message.subject}\n\n{message.body}\n"
            path = mail_directory / f"{time.time_ns()}-{uuid.uuid4()}.txt"
            path.write_text(text, encoding="utf-8")
            print(text, flush=True)  # noqa: T201 (the terminal is the developer's inbox)
        return len(email_messages)
