from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import User
from accounts.tokens import find_user_by_token, is_deleted_account_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        if user := find_user_by_token(key):
            return user, key
        if is_deleted_account_token(key):
            raise AuthenticationFailed("This account has been deleted.", code="account_deleted")
        raise AuthenticationFailed("Please sign in again.", code="invalid_token")


def get_user(request: Request) -> User:
    """Return `request.user`, narrowed to an authenticated User."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
