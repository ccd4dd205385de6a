from dataclasses import dataclass
from uuid import UUID

from accounts.models import User
from accounts.tokens import create_token


@dataclass(frozen=True)
class Session:
    token: str
    is_new: bool
    user_id: UUID


def create_session(verified_email: str) -> Session:
    """Issue a token for the account of `verified_email`, creating the account if needed."""
    user, _ = User.objects.select_related("profile").get_or_create(email=verified_email)
    return Session(token=create_token(user), is_new=not hasattr(user, "profile"), user_id=user.id)
