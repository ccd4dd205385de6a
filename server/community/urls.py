from django.urls import path

from community.views import blocks, covers, moderation, posts, replies, reports

urlpatterns = [
    path("posts", posts.PostListView.as_view()),
    path("posts/<uuid:post_id>", posts.PostDetailView.as_view()),
    path("posts/<uuid:post_id>/heart", posts.HeartView.as_view()),
    path("posts/<uuid:post_id>/read", posts.RepliesReadView.as_view()),
    path("posts/<uuid:post_id>/replies", replies.ReplyListView.as_view()),
    path("replies/<uuid:reply_id>", replies.ReplyDetailView.as_view()),
    path("media/<uuid:media_id>/covers", covers.CoverView.as_view()),
    path("blocks", blocks.BlockListView.as_view()),
    path("blocks/<uuid:blocked_id>", blocks.BlockDetailView.as_view()),
    path("reports", reports.ReportView.as_view()),
    path("notices", reports.NoticeListView.as_view()),
    path("notices/<int:case_id>", reports.NoticeDetailView.as_view()),
    path("moderation/cases", moderation.CaseListView.as_view()),
    path("moderation/cases/<int:case_id>/actions", moderation.CaseActionView.as_view()),
    path("moderation/actions", moderation.ActionListView.as_view()),
    path("moderation/actions/<int:action_id>/revert", moderation.ActionRevertView.as_view()),
]
