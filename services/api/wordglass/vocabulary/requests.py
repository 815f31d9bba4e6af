from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.services import get_profile


def validate_request(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_profile_request(
    request: Request, serializer_class: type[Serializer[Any]]
) -> dict[str, Any]:
    """Return the validated body, with the caller's own `profile` in place of `profile_id`."""
    fields = validate_request(request, serializer_class)
    profile = get_profile(account=get_request_account(request), profile_id=fields.pop("profile_id"))
    return {**fields, "profile": profile}
