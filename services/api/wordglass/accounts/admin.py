from typing import Any

import allauth.account.admin  # noqa: F401 (registers a page that is removed below)
import rest_framework_simplejwt.token_blacklist.admin  # noqa: F401 (likewise)
from allauth.account.decorators import secure_admin_login
from allauth.account.models import EmailAddress
from django.contrib import admin
from django.http import HttpRequest
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken, OutstandingToken

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.models import Account

admin.site.site_header = "Wordglass administration"
admin.site.site_title = "Wordglass"
admin.site.site_url = None
# An account has one address, which the account page shows.
admin.site.unregister(EmailAddress)
# Deleting a blacklist row would make a revoked refresh token valid again.
admin.site.unregister([BlacklistedToken, OutstandingToken])
# Staff have no passwords; they sign in with an emailed code.
admin.site.login = secure_admin_login(admin.site.login)  # type: ignore[method-assign]


@admin.register(Account)
class AccountAdmin(admin.ModelAdmin[Account]):
    list_display = ["email", "effective_plan", "plan_expires_at", "is_active", "created_at"]
    list_filter = ["plan", "is_active", "is_staff"]
    search_fields = ["email"]
    ordering = ["-created_at"]
    fieldsets = [
        (
            None,
            {"fields": ["email", "time_zone", "ai_consent_provider", "created_at", "last_login"]},
        ),
        ("Plan", {"fields": ["plan", "plan_expires_at"]}),
        ("Access", {"fields": ["is_active", "is_staff", "is_superuser", "groups"]}),
    ]
    readonly_fields = ["email", "time_zone", "ai_consent_provider", "created_at", "last_login"]

    def get_readonly_fields(self, request: HttpRequest, obj: Account | None = None) -> list[str]:
        if get_request_account(request).is_superuser:
            return list(self.readonly_fields)
        return [*self.readonly_fields, "is_staff", "is_superuser", "groups"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        """An account is created by its first sign-in."""
        return False

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Confirm a deletion with row counts only; the full list would show the reader's words."""
        _, row_counts, missing_permissions, protected = super().get_deleted_objects(objs, request)
        return [], row_counts, missing_permissions, protected
