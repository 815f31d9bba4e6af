import pytest

from tests.integration.client import get_status_and_code
from tests.integration.operations import (
    OPERATIONS,
    OPERATIONS_WITHOUT_IDS,
    PUBLIC_OPERATIONS,
    send_operation,
)
from tests.scenario import create_resources

pytestmark = pytest.mark.usefixtures("finished_jobs")

PRIVATE_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
OPERATIONS_WITH_IDS = sorted(set(PRIVATE_OPERATIONS) - OPERATIONS_WITHOUT_IDS)


@pytest.fixture
def resource_ids(profile):
    return create_resources(profile)


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATIONS)
def test_request_without_a_token_gets_401(app, resource_ids, operation_id):
    del app.headers["Authorization"]

    response = send_operation(app, operation_id, resource_ids)

    assert get_status_and_code(response) == (401, "not_authenticated")


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_IDS)
def test_request_succeeds_only_for_the_owner_of_its_ids(app, other_app, resource_ids, operation_id):
    other_response = send_operation(other_app, operation_id, resource_ids)
    owner_response = send_operation(app, operation_id, resource_ids)

    assert get_status_and_code(other_response) == (404, "not_found")
    assert owner_response.is_success
