from typing import Any

from drf_spectacular.openapi import AutoSchema

from tendero.core.serializers import ErrorSerializer


class SchemaWithErrors(AutoSchema):
    """Adds the error format to every operation in openapi.yaml."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            content = {"application/json": {"schema": self.resolve_serializer(ErrorSerializer, "response").ref}}
            operation["responses"]["4XX"] = {"description": "The request was refused.", "content": content}
            operation["responses"]["503"] = {"description": "The database is unavailable.", "content": content}
        return operation

    def get_description(self) -> str:  # type: ignore[override]
        """Docstrings describe the implementation, so only `extend_schema(description=...)` is published."""
        return ""
