from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.plumbing import ResolvedComponent

from wordglass.common.errors import ErrorCode
from wordglass.usage.models import Quota


def add_error_responses(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Postprocessing hook that declares the Error body for 4XX and 5XX of every operation."""
    components = [
        build_component("ErrorCode", {"type": "string", "enum": ErrorCode.values}),
        build_component("Quota", {"type": "string", "enum": Quota.values}),
    ]
    error = build_component(
        "Error",
        {
            "type": "object",
            "properties": {
                "code": components[0].ref,
                "detail": {"type": "string"},
                "fields": {
                    "type": "object",
                    "additionalProperties": {"type": "array", "items": {"type": "string"}},
                },
                "quota": components[1].ref,
                "resetsAt": {"type": "string", "format": "date-time"},
            },
            "required": ["code", "detail"],
        },
    )
    for component in [*components, error]:
        generator.registry.register_on_missing(component)
        result["components"]["schemas"][component.name] = component.schema

    for operations in result["paths"].values():
        for operation in operations.values():
            for status, description in [("4XX", "Request error"), ("5XX", "Server error")]:
                operation["responses"][status] = {
                    "description": description,
                    "content": {"application/json": {"schema": error.ref}},
                }
    return result


def build_component(name: str, schema: dict[str, Any]) -> ResolvedComponent:
    return ResolvedComponent(name=name, type=ResolvedComponent.SCHEMA, schema=schema, object=name)
