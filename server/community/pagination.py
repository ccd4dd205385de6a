from collections.abc import Callable
from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter, inline_serializer
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

PAGE_SIZE = 20
CURSOR_PARAMETER = OpenApiParameter("cursor", description="Taken from the previous page's `next`.")


def create_page_response(
    request: Request,
    queryset: QuerySet[Any, Any],
    *,
    ordering: tuple[str, ...],
    serialize_row: Callable[[Any], object],
) -> Response:
    """Return one page of `queryset` as `{results, next}`. Its cost is independent of its depth."""
    paginator = CursorPagination()
    paginator.page_size = PAGE_SIZE
    paginator.ordering = ordering
    try:
        rows = paginator.paginate_queryset(queryset, request) or []
    except (ValidationError, DataError) as error:
        # DRF passes the position in the cursor to the ORM without validating it.
        raise NotFound(paginator.invalid_cursor_message) from error
    return Response({"results": list(map(serialize_row, rows)), "next": paginator.get_next_link()})


def create_page_serializer(
    item_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return the OpenAPI description of a page of `item_class`."""
    return inline_serializer(
        item_class.__name__.replace("Serializer", "Page"),
        {"results": item_class(many=True), "next": serializers.CharField(allow_null=True)},
    )
