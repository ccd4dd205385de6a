"""Daily limits. They count created rows, deleted content included."""

from typing import Any

from django.db.models import QuerySet
from rest_framework.request import Request

from accounts.authentication import get_user
from accounts.models import User
from accounts.throttles import RowCountThrottle
from community.models import Content, Post, Reply, Report
from community.serializers import ClientIdSerializer
from core.serializers import validate_data


class ContentThrottle(RowCountThrottle):
    model: type[Content]

    def get_queryset(self, user: User) -> QuerySet[Any]:
        return self.model.objects.filter(author=user)

    def is_exempt(self, request: Request) -> bool:
        content_id = validate_data(ClientIdSerializer, request.data)["content_id"]
        return self.get_queryset(get_user(request)).filter(pk=content_id).exists()


class PostThrottle(ContentThrottle):
    model = Post
    limit = 10
    error_code = "daily_post_limit"
    error_message = f"You've shared {limit} posts today. You can share more tomorrow."


class ReplyThrottle(ContentThrottle):
    model = Reply
    limit = 50
    error_code = "daily_reply_limit"
    error_message = f"You've sent {limit} replies today. You can send more tomorrow."


class ReportThrottle(RowCountThrottle):
    limit = 50
    error_code = "daily_report_limit"
    error_message = f"You've sent {limit} reports today. You can send more tomorrow."

    def get_queryset(self, user: User) -> QuerySet[Report]:
        return Report.objects.filter(reporter=user)
