from rest_framework.throttling import UserRateThrottle


class AiRequestThrottle(UserRateThrottle):
    """One rate limit per account across all endpoints that call the AI provider."""

    scope = "ai_requests"
