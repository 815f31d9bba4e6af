from typing import Any

from django.conf import settings
from django.utils.translation import get_language
from django.views.generic import TemplateView

from wordglass.common.pages import RequestedLanguageMixin


class DocumentView(RequestedLanguageMixin, TemplateView):
    """Renders a legal document, which has one whole template per language."""

    document_name = ""

    def get_template_names(self) -> list[str]:
        return [f"legal/{self.document_name}/{get_language()}.html"]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {
            "ai_provider_name": settings.AI_PROVIDER_NAME,
            "operator_name": settings.OPERATOR_NAME,
            "support_email": settings.SUPPORT_EMAIL,
        }
