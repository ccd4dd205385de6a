from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_user
from community.access import can_moderate


class CanContribute(IsAuthenticated):
    """Lets a suspended member read and remove their own content, but add nothing."""

    code = "suspended"
    message = (
        "Sharing is paused for your account. You can still read the community "
        "and use the rest of Sunpatch."
    )

    def has_permission(self, request: Request, view: APIView) -> bool:
        return not (get_user(request).suspended and request.method in {"POST", "PUT"})


class IsModerator(IsAuthenticated):
    code = "moderator_required"
    message = "Only moderators can open this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return can_moderate(get_user(request))
