from django.db import models
from rest_framework.exceptions import ValidationError


class ErrorCode(models.TextChoices):
    """The `code` of an error response. Each label is the default `detail`."""

    INVALID_INPUT = "invalid_input", "The request is invalid."
    INVALID_GRANT = "invalid_grant", "The authorization code is invalid, expired or already used."
    NOT_AUTHENTICATED = "not_authenticated", "The token is missing, invalid or expired."
    ACCOUNT_DELETED = "account_deleted", "The account of the refreshToken was deleted."
    ADULT_ONLY = "adult_only", "The operation requires a profile with ageBand 'adult'."
    PROFILE_READ_ONLY = (
        "profile_read_only",
        "The profile exceeds the plan's limit and is read-only.",
    )
    CONSENT_REQUIRED = "consent_required", "The account has not consented to the AI provider."
    PROFILE_LIMIT_REACHED = "profile_limit_reached", "The plan's profile limit is reached."
    NOT_FOUND = "not_found", "The resource does not exist."
    REQUEST_IN_PROGRESS = "request_in_progress", "A request with this requestId is still running."
    CONVERSATION_CHANGED = "conversation_changed", "Another request changed the conversation."
    CONVERSATION_CLOSED = "conversation_closed", "The conversation is closed."
    PROFILE_DELETED = "profile_deleted", "The profile was deleted."
    REQUEST_TOO_LARGE = "request_too_large", "The request body is too large."
    CONTENT_REFUSED = "content_refused", "The AI provider refused the content."
    WORD_NOT_FOUND = "word_not_found", "The term is not a word of the language."
    WORD_UNSUITABLE = "word_unsuitable", "The term is unsuitable for the age band."
    NO_OBJECTS_FOUND = "no_objects_found", "The photo contains no usable object."
    PURCHASE_INVALID = "purchase_invalid", "The purchaseToken is invalid for this account."
    QUOTA_EXCEEDED = "quota_exceeded", "The daily quota is exhausted."
    THROTTLED = "throttled", "The request rate limit is exceeded."
    SERVER_ERROR = "server_error", "The server raised an unexpected error."
    PROVIDER_ERROR = "provider_error", "The AI provider returned an invalid response."
    SERVICE_UNAVAILABLE = "service_unavailable", "A required service is unavailable."
    PURCHASES_UNAVAILABLE = "purchases_unavailable", "No purchase verifier is configured."
    PROVIDER_TIMEOUT = "provider_timeout", "The AI provider did not respond before the timeout."


STATUS_CODES = {
    ErrorCode.INVALID_INPUT: 400,
    ErrorCode.INVALID_GRANT: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.ADULT_ONLY: 403,
    ErrorCode.PROFILE_READ_ONLY: 403,
    ErrorCode.CONSENT_REQUIRED: 403,
    ErrorCode.PROFILE_LIMIT_REACHED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.REQUEST_IN_PROGRESS: 409,
    ErrorCode.CONVERSATION_CHANGED: 409,
    ErrorCode.CONVERSATION_CLOSED: 409,
    ErrorCode.PROFILE_DELETED: 410,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.CONTENT_REFUSED: 422,
    ErrorCode.WORD_NOT_FOUND: 422,
    ErrorCode.WORD_UNSUITABLE: 422,
    ErrorCode.NO_OBJECTS_FOUND: 422,
    ErrorCode.PURCHASE_INVALID: 422,
    ErrorCode.QUOTA_EXCEEDED: 429,
    ErrorCode.THROTTLED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.PROVIDER_ERROR: 502,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.PURCHASES_UNAVAILABLE: 503,
    ErrorCode.PROVIDER_TIMEOUT: 504,
}


class ApiError(Exception):
    """An expected failure, sent to the client as `{code, detail}`."""

    def __init__(self, code: ErrorCode, detail: str | None = None) -> None:
        self.code = code
        self.detail = detail or str(code.label)
        self.status_code = STATUS_CODES[code]
        super().__init__(f"{code.value}: {self.detail}")

    def to_dict(self) -> dict[str, object]:
        return {"code": self.code.value, "detail": self.detail}


class ReusedRequestIdError(ValidationError):
    def __init__(self) -> None:
        super().__init__({"request_id": ["The value was used with different parameters."]})
