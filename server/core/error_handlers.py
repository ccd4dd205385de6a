"""Handlers that give every failure the same JSON body."""

import logging
import sys
from typing import Any

import kombu.exceptions
import redis.exceptions
from django import db
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError
from core.validation import describe_validation_error, flatten_errors

logger = logging.getLogger(__name__)

NOT_FOUND_MESSAGE = "We couldn't find that."
THROTTLED_MESSAGE = "That's a lot of tries. Please try again later."
UNAVAILABLE_MESSAGE = "Sunpatch isn't available right now. Please try again in a moment."
CONNECTION_ERRORS = (
    db.OperationalError,
    db.InterfaceError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    kombu.exceptions.OperationalError,
)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return the error response for `exception`, or None to let it propagate as a 500."""
    if isinstance(exception, CONNECTION_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable", exc_info=exception)
        exception = ApiError("service_unavailable", UNAVAILABLE_MESSAGE, status_code=503)
    elif isinstance(exception, Http404):
        exception = exceptions.NotFound(NOT_FOUND_MESSAGE)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = _build_error_body(exception)
    return response


def _build_error_body(exception: exceptions.APIException) -> dict[str, object]:
    if isinstance(exception, exceptions.ValidationError):
        return {
            "code": "validation_error",
            "message": describe_validation_error(exception),
            "fields": flatten_errors(exception.detail),
        }
    if isinstance(exception, exceptions.Throttled):
        return {"code": "throttled", "message": THROTTLED_MESSAGE}
    return {"code": exception.get_codes(), "message": str(exception.detail)}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request has an unknown Host header or too many fields."
    return JsonResponse({"code": "bad_request", "message": message}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": NOT_FOUND_MESSAGE}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    # DRF does not handle the errors of plain views, or of the commit in `AtomicWriteView`.
    if isinstance(sys.exception(), CONNECTION_ERRORS):
        body = {"code": "service_unavailable", "message": UNAVAILABLE_MESSAGE}
        return JsonResponse(body, status=503)
    message = "Something went wrong on our side. Please try again."
    return JsonResponse({"code": "server_error", "message": message}, status=500)
