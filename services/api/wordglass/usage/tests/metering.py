import uuid

from wordglass.usage.models import Quota
from wordglass.usage.services.metering import execute_metered_request, reserve_metered_request
from wordglass.usage.services.summary import get_account_summary

REQUEST_ID = uuid.UUID(int=1)


def execute_request(profile, **overrides):
    arguments = {
        "request_id": uuid.uuid4(),
        "quota": Quota.LOOKUPS,
        "parameters": {},
        "generate": lambda: {"text": "result"},
        "store": dict,
    }
    return execute_metered_request(profile=profile, **{**arguments, **overrides})


def reserve_request(profile, quota=Quota.LOOKUPS):
    """Leave REQUEST_ID pending, as a running or killed process does."""
    return reserve_metered_request(
        profile=profile, request_id=REQUEST_ID, quota=quota, parameters={}
    )


def get_usage(account):
    return get_account_summary(account=account).usage
