from typing import Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError


class JsonParser(CamelCaseJSONParser):
    """Parses camelCase JSON, and answers 400 instead of 500 to a body that cannot be decoded."""

    def parse(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().parse(*args, **kwargs)  # type: ignore[no-untyped-call]  # No stubs exist.
        except RecursionError:
            raise ParseError("The JSON body is nested too deeply.") from None
        except LookupError:
            raise ParseError("The charset of Content-Type is not a text encoding.") from None
