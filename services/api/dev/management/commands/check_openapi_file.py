import io
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command


class Command(BaseCommand):
    help = "Fail if openapi.yaml differs from the document that the views generate."

    def handle(self, *args: Any, **options: Any) -> None:
        output = io.StringIO()
        call_command("spectacular", fail_on_warn=True, stdout=output)
        if output.getvalue() != (settings.BASE_DIR / "openapi.yaml").read_text(encoding="utf-8"):
            raise CommandError("openapi.yaml is stale; run `npm run api:generate`.")
