"""OpenAPI generation."""

from typing import Any

from django.utils.module_loading import import_string
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes

from core.serializers import ApiErrorSerializer

# Import paths, because DRF loads this module while it defines APIView.
BASE_CLASS_PATHS = [
    "core.serializers.CamelCaseSerializer",
    "core.serializers.CamelCaseModelSerializer",
    "core.views.AtomicWriteView",
    "sync.record_serializers.RecordSerializer",
]


class ApiSchema(AutoSchema):
    """Adds the shared error body to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ApiErrorSerializer, "response")
            for status_range, description in [("4XX", "Client error"), ("5XX", "Server error")]:
                operation["responses"][status_range] = {
                    "description": description,
                    "content": {"application/json": {"schema": component.ref}},
                }
        return operation


def get_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not be inherited as API descriptions."""
    return [*get_lib_doc_excludes(), *map(import_string, BASE_CLASS_PATHS)]
