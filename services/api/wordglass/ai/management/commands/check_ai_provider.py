import time
from collections.abc import Callable
from importlib import import_module
from typing import Any

from django.apps import apps
from django.core.management import BaseCommand, CommandError
from django.utils.module_loading import module_has_submodule

from wordglass.common.errors import ApiError


class Command(BaseCommand):
    help = "Send one sample request per task to the AI provider, and report result and latency."

    def handle(self, *args: Any, **options: Any) -> None:
        failed_task_names = []
        for task_name, send_request in find_provider_checks().items():
            start_time = time.perf_counter()
            try:
                send_request()
                result = "ok"
            except ApiError as error:
                result = str(error)
                failed_task_names.append(task_name)
            self.stdout.write(f"{task_name:<20}{time.perf_counter() - start_time:6.1f} s  {result}")
        if failed_task_names:
            raise CommandError(f"Failed tasks: {', '.join(failed_task_names)}.")


def find_provider_checks() -> dict[str, Callable[[], object]]:
    """Merge PROVIDER_CHECKS, a sample request by task name, from each app's provider_checks.py."""
    provider_checks = {}
    for app_config in apps.get_app_configs():
        if app_config.module and module_has_submodule(app_config.module, "provider_checks"):
            module = import_module(f"{app_config.name}.provider_checks")
            provider_checks.update(module.PROVIDER_CHECKS)
    return provider_checks
