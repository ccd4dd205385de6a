"""Moderation responses. None of them identifies a reporter."""

from collections import Counter
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from community.models import (
    ActionKind,
    ContentState,
    ModerationAction,
    ModerationCase,
    ReportReason,
    ReportState,
    TargetType,
)
from community.representations import DELETED_MEMBER_NAME
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer


def get_display_name(user: User | None) -> str:
    if user is None or user.is_deleted:
        return DELETED_MEMBER_NAME
    # Only a moderator can act without having finished onboarding.
    return user.profile.display_name if hasattr(user, "profile") else "A moderator"


class CaseContentSerializer(CamelCaseSerializer):
    id = serializers.IntegerField(help_text="The id of the moderation case.")
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    text = serializers.CharField(source="content.text", allow_blank=True)
    content_state = serializers.ChoiceField(ContentState.choices, source="content.state")


class HiddenContentNoticeSerializer(CaseContentSerializer):
    """Tells an author that a post or reply of theirs is hidden."""


class ReportCountSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)
    count = serializers.IntegerField()


class ModerationCaseSerializer(CaseContentSerializer):
    author_name = serializers.SerializerMethodField("get_author_name")
    is_author_suspended = serializers.BooleanField(source="author.suspended")
    media_ids = serializers.SerializerMethodField("get_media_ids")
    parent_post_text = serializers.SerializerMethodField("get_parent_post_text")
    created_at = TimestampField(source="content.created_at")
    has_held_term = serializers.BooleanField()
    report_counts = serializers.SerializerMethodField("count_open_reports")

    def get_author_name(self, case: ModerationCase) -> str:
        return get_display_name(case.author)

    def get_media_ids(self, case: ModerationCase) -> list[UUID]:
        return [] if case.author.is_deleted else case.content.media_ids

    def get_parent_post_text(self, case: ModerationCase) -> str | None:
        return case.post.text if case.reply else None

    @extend_schema_field(ReportCountSerializer(many=True))
    def count_open_reports(self, case: ModerationCase) -> list[dict[str, object]]:
        counts = Counter(
            report.reason for report in case.reports.all() if report.state == ReportState.OPEN
        )
        return [{"reason": reason, "count": count} for reason, count in counts.most_common()]


class ModerationActionRequestSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(ActionKind.choices)


class ModerationActionSerializer(ModerationActionRequestSerializer):
    id = serializers.IntegerField()
    case = CaseContentSerializer(
        allow_null=True, help_text="Null after a reply is purged with its post."
    )
    author_name = serializers.SerializerMethodField("get_author_name")
    is_author_suspended = serializers.BooleanField(source="author.suspended")
    moderator_name = serializers.SerializerMethodField("get_moderator_name")
    created_at = TimestampField()
    reverted_by_name = serializers.SerializerMethodField("get_reverted_by_name")
    reverted_at = TimestampField(allow_null=True)

    def get_author_name(self, action: ModerationAction) -> str:
        return get_display_name(action.author)

    def get_moderator_name(self, action: ModerationAction) -> str:
        return get_display_name(action.moderator)

    def get_reverted_by_name(self, action: ModerationAction) -> str | None:
        return get_display_name(action.reverted_by) if action.reverted_at else None
