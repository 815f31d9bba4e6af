from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils import translation
from django.views import View

from wordglass.common.choices import Language


class RequestedLanguageMixin(View):
    """Uses the language that the query names, here and on the pages that follow.

    Without one, LocaleMiddleware takes the language from the cookie or from Accept-Language.
    """

    language_parameter = "lang"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        # The value can be a list of tags with regions, such as "de-AT en".
        language = request.GET.get(self.language_parameter, "")[:2].lower()
        if language not in Language.values:
            return super().dispatch(request, *args, **kwargs)
        translation.activate(language)
        response = super().dispatch(request, *args, **kwargs)
        response.set_cookie(
            settings.LANGUAGE_COOKIE_NAME,
            language,
            secure=settings.LANGUAGE_COOKIE_SECURE,
            httponly=True,
            samesite="Lax",
        )
        return response
