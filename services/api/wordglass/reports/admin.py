import base64
import json

from django.contrib import admin
from django.db.models import Case, QuerySet, When
from django.http import HttpRequest
from django.utils.html import format_html
from django.utils.text import Truncator

from wordglass.reports.models import Report, ReportStatus


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    """The review queue: open reports come first, and among them the oldest."""

    list_display = [
        "format_summary",
        "content_type",
        "reason",
        "get_age_band",
        "status",
        "created_at",
    ]
    list_filter = ["status", "content_type", "reason", "profile__age_band"]
    list_select_related = ["profile"]
    ordering = [Case(When(status=ReportStatus.OPEN, then=0), default=1), "created_at"]
    actions = ["resolve_reports", "dismiss_reports"]
    readonly_fields = [
        "content_type",
        "reason",
        "comment",
        "get_age_band",
        "format_content",
        "format_image",
        "created_at",
    ]
    fields = [*readonly_fields, "status"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    @admin.display(description="Content")
    def format_summary(self, report: Report) -> str:
        return Truncator(report.content.get("term") or report.content["text"]).chars(60)

    @admin.display(description="Age band")
    def get_age_band(self, report: Report) -> str:
        return report.profile.get_age_band_display()

    @admin.display(description="Content")
    def format_content(self, report: Report) -> str:
        text = json.dumps(report.content, ensure_ascii=False, indent=2)
        return format_html('<pre style="white-space: pre-wrap">{}</pre>', text)

    @admin.display(description="Image")
    def format_image(self, report: Report) -> str:
        if not report.image_jpeg:
            return self.get_empty_value_display()
        data = base64.b64encode(report.image_jpeg).decode()
        return format_html('<img src="data:image/jpeg;base64,{}" alt="Reported image">', data)

    @admin.action(description="Mark as resolved", permissions=["change"])
    def resolve_reports(self, request: HttpRequest, queryset: QuerySet[Report]) -> None:
        queryset.update(status=ReportStatus.RESOLVED)

    @admin.action(description="Dismiss", permissions=["change"])
    def dismiss_reports(self, request: HttpRequest, queryset: QuerySet[Report]) -> None:
        queryset.update(status=ReportStatus.DISMISSED)
