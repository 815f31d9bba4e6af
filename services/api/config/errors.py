"""Converts every failure into the API's error body, `{code, detail}`."""

import logging
import sys
from typing import Any

import kombu.exceptions
import redis.exceptions
from django import db
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from wordglass.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DEPENDENCY_ERRORS = (
    db.InterfaceError,
    db.OperationalError,
    kombu.exceptions.OperationalError,
    redis.exceptions.RedisError,
)
ERROR_CODES_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    429: ErrorCode.THROTTLED,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return the response for an exception in a DRF view, or None for an unexpected one."""
    if isinstance(exception, DEPENDENCY_ERRORS):
        logger.error("Dependency unavailable: %s", type(exception))
        exception = ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    if isinstance(exception, ApiError):
        return Response(exception.to_dict(), status=exception.status_code)

    response = exception_handler(exception, context)
    if response is None:
        return None
    code = ERROR_CODES_BY_STATUS.get(response.status_code, ErrorCode.INVALID_INPUT)
    if isinstance(exception, exceptions.ValidationError):
        response.data = {**ApiError(code).to_dict(), "fields": group_messages(exception.detail)}
    else:
        response.data = ApiError(code, str(response.data["detail"])).to_dict()
    return response


def group_messages(detail: object) -> dict[str, list[str]]:
    """Group the messages of a ValidationError's `detail` by top-level field name."""
    fields = detail if isinstance(detail, dict) else {api_settings.NON_FIELD_ERRORS_KEY: detail}
    return {name: flatten_messages(messages) for name, messages in fields.items()}


def flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        return [
            f"{key}: {message}"
            for key, item in detail.items()
            for message in flatten_messages(item)
        ]
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    return [str(detail)]


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, ApiError(ErrorCode.INVALID_INPUT))


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, ApiError(ErrorCode.NOT_FOUND))


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if isinstance(sys.exception(), DEPENDENCY_ERRORS):
        return render_error(request, ApiError(ErrorCode.SERVICE_UNAVAILABLE))
    return render_error(request, ApiError(ErrorCode.SERVER_ERROR))


def render_error(request: HttpRequest, error: ApiError) -> HttpResponse:
    """Return a page to a browser and JSON to any other client."""
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        # Rendered without the request, whose session may be what failed.
        page = render_to_string("404.html" if error.code == ErrorCode.NOT_FOUND else "500.html")
        return HttpResponse(page, status=error.status_code)
    return JsonResponse(error.to_dict(), status=error.status_code)
