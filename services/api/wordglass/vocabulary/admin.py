from typing import Any

from django.contrib import admin
from django.http import HttpRequest


class ReadOnlyAdmin(admin.ModelAdmin[Any]):
    """Shows rows without the reader's own text. Staff read that only when it is reported."""

    actions = None

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """Allow only the cascade from another model's page, such as an account's deletion.

        Phones would not learn of a row that is deleted by itself.
        """
        url_name = request.resolver_match and request.resolver_match.url_name
        is_own_page = str(url_name).startswith(f"{self.opts.app_label}_{self.opts.model_name}_")
        return not is_own_page and super().has_delete_permission(request, obj)
