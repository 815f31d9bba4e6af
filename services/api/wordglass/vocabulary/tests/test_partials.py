from unittest import mock
from uuid import uuid4

import pytest

from wordglass.events.publisher import PartialTextPublisher
from wordglass.vocabulary.partials import create_partial_reply_handler


@pytest.mark.parametrize(
    ("partial_reply", "expected_text"),
    [
        ({"is_age_appropriate": True, "text": "Guten"}, "Guten"),
        ({"is_age_appropriate": False, "text": "Guten"}, ""),
        ({"is_age_appropriate": "true", "text": "Guten"}, ""),
        ({"text": "Guten"}, ""),
        ({"is_age_appropriate": True, "text": ["Guten"]}, ""),
        ({}, ""),
    ],
)
def test_publishes_text_only_after_the_suitability_flag(partial_reply, expected_text):
    handler = create_partial_reply_handler(
        account_id=uuid4(), request_id=uuid4(), field_name="text"
    )

    with mock.patch.object(PartialTextPublisher, "publish") as publish:
        handler(partial_reply)

    publish.assert_called_once_with(expected_text)
