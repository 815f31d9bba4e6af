from django.http import HttpRequest
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from wordglass.accounts.models import Account


def get_request_account(request: HttpRequest | Request) -> Account:
    """Return `request.user` typed as an Account."""
    if not isinstance(request.user, Account):
        raise NotAuthenticated
    return request.user
