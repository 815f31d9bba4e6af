import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.integration.client import PROXY_HEADERS, create_access_token
from tests.integration.operations import OPENAPI_PATH
from tests.scenario import create_resources
from tests.waiting import TIMEOUT_SECONDS
from wordglass.accounts.tests.factories import ProfileFactory

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
CHECKS = [content_type_conformance, response_schema_conformance, status_code_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def replace_valid_ids(values, owned_ids):
    """Replace generated ids with the account's own, so that requests get past the 404."""
    if isinstance(values, dict):
        for name in values.keys() & owned_ids.keys():
            if UUID_PATTERN.fullmatch(str(values[name])):
                values[name] = owned_ids[name]


@pytest.mark.usefixtures("finished_jobs")
@schema.parametrize()
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, deployment):
    # An account for each case, because a case can delete it or exhaust its limits.
    profile = ProfileFactory(account__is_pro=True)
    owned_ids = create_resources(profile).to_parameters()
    for values in (case.path_parameters, case.query, case.body):
        replace_valid_ids(values, owned_ids)
    headers = {**PROXY_HEADERS, "Authorization": f"Bearer {create_access_token(profile.account)}"}

    response = case.call(
        base_url=f"http://127.0.0.1:{deployment.server_ports[0]}",
        headers=headers,
        timeout=TIMEOUT_SECONDS,
        allow_redirects=False,
    )

    assert response.status_code != 500
    case.validate_response(response, checks=CHECKS)
