from contextlib import ExitStack
from typing import Any

from django.db import transaction
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class AtomicWriteView(APIView):
    """Runs a write's throttles and handler in one transaction, which any error rolls back.

    `RowCountThrottle` needs this to hold its lock until the new row is committed.
    """

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        self.is_in_transaction = False
        with ExitStack() as self.exit_stack:
            return super().dispatch(request, *args, **kwargs)

    def check_throttles(self, request: Request) -> None:
        # The transaction starts here, where DRF already converts a connection error to a response.
        if request.method not in SAFE_METHODS:
            self.exit_stack.enter_context(transaction.atomic())
            self.is_in_transaction = True
        super().check_throttles(request)

    def handle_exception(self, exc: Exception) -> Response:
        if self.is_in_transaction:
            transaction.set_rollback(True)
        return super().handle_exception(exc)
