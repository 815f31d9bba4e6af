"""Every operation of openapi.yaml, with a valid request for each one that takes an id."""

from uuid import uuid4

import yaml
from django.conf import settings

from wordglass.scenes.tests.factories import build_photo

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in yaml.safe_load(OPENAPI_PATH.read_text("utf-8"))["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATIONS = {"createSession", "getHealth", "refreshSession", "revokeSession"}
OPERATIONS_WITHOUT_IDS = {
    "createProfile",
    "createPurchase",
    "deleteAccount",
    "getAccount",
    "listProfiles",
    "updateAccount",
}


def send_operation(client, operation_id, resource_ids):
    """Send a valid request for `resource_ids`. Each endpoint ignores the fields of the others."""
    method, path = OPERATIONS[operation_id]
    parameters = resource_ids.to_parameters()
    url = path.format(**parameters)
    fields = {
        **parameters,
        "requestId": str(uuid4()),
        "lang": "de",
        "level": "B1",
        "ageBand": "adult",
        "term": "Fenster",
        "text": "Das Fenster ist offen.",
        "explanation": "An opening in a wall.",
        "title": "Im Café",
        "cursor": 0,
        "contentType": "tutorMessage",
        "reason": "other",
    }
    if method in {"GET", "DELETE"}:
        return client.request(method, url, params={"profileId": parameters["profileId"]})
    if operation_id == "analyseScene":
        return client.post(url, data=fields, files={"photo": ("photo.jpg", build_photo())})
    return client.request(method, url, json={**fields, "changes": []})
