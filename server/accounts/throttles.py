import math
from abc import ABC, abstractmethod
from datetime import timedelta
from typing import Any

from django.db.models import Count, Min, QuerySet
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.locking import lock_user
from accounts.models import User
from core.errors import ApiError


class RowCountThrottle(BaseThrottle, ABC):
    """Limits the rows that a member creates by POST within `window`. Requires `AtomicWriteView`.

    DRF's cache-based throttles also count reads and rejected requests, and admit concurrent
    requests above the limit.
    """

    limit: int
    error_code: str
    error_message: str
    window = timedelta(hours=24)

    @abstractmethod
    def get_queryset(self, user: User) -> QuerySet[Any]:
        """Return every row that `user` created. The model must have `created_at`."""

    def is_exempt(self, request: Request) -> bool:
        """Return True for a POST that creates no row, such as an idempotent retry."""
        return False

    def allow_request(self, request: Request, view: APIView) -> bool:
        if request.method == "POST":
            user = lock_user(get_user(request))
            if not self.is_exempt(request):
                self.enforce_limit(user)
        return True

    def enforce_limit(self, user: User) -> None:
        """Raise a 429 ApiError if `user` is at the limit. Exact only under `lock_user`."""
        window_start = timezone.now() - self.window
        recent_rows = self.get_queryset(user).filter(created_at__gt=window_start)
        usage = recent_rows.aggregate(row_count=Count("*"), oldest_created_at=Min("created_at"))
        if usage["row_count"] >= self.limit:
            retry_delay = usage["oldest_created_at"] - window_start
            raise ApiError(
                self.error_code,
                self.error_message,
                status_code=429,
                retry_after_seconds=math.ceil(retry_delay.total_seconds()),
            )


class LoginCodeThrottle(SimpleRateThrottle):
    """Limits the codes that one IP address can request."""

    scope = "login_code"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}
