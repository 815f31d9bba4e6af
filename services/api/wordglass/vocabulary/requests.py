from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.services import get_profile
from wordglass.common.serializers import validate_input


def validate_profile_request(
    serializer_class: type[Serializer[Any]], request: Request
) -> dict[str, Any]:
    """Return the validated body, with the caller's own `profile` in place of `profile_id`."""
    fields = validate_input(serializer_class, request.data)
    profile = get_profile(account=get_request_account(request), profile_id=fields.pop("profile_id"))
    return {**fields, "profile": profile}
