from typing import Any

from django.core.checks import Error
from django.core.exceptions import ImproperlyConfigured

from wordglass.billing.verifiers import load_purchase_verifier


def check_purchase_verifier(**kwargs: Any) -> list[Error]:
    try:
        load_purchase_verifier()
    except (ImportError, ImproperlyConfigured) as error:
        return [Error(f"PURCHASE_VERIFIER cannot be loaded: {error}", id="billing.E001")]
    return []
