from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(
    serializer_class: type[BaseSerializer[Any]], data: object, *, is_partial: bool = False
) -> dict[str, Any]:
    """Return `data` as validated by `serializer_class`, or raise ValidationError."""
    serializer = serializer_class(data=data, partial=is_partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
