"""Per-device bearer tokens."""

import hashlib
import secrets
from functools import cache

from django.db import DEFAULT_DB_ALIAS

from accounts.models import AuthToken, DeletedAccountToken, User
from core.prepared_query import Parameter, PreparedQuery


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def create_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    AuthToken.objects.create(digest=hash_token(token), user=user)
    return token


def find_user_by_token(token: str) -> User | None:
    rows = _prepare_user_query().fetch_rows(digest=hash_token(token))
    if not rows:
        return None
    return User.from_db(DEFAULT_DB_ALIAS, list(rows[0]), list(rows[0].values()))


@cache
def _prepare_user_query() -> PreparedQuery:
    # Every request runs this query, and building and planning it take longer than running it.
    users = User.objects.filter(auth_tokens__digest=Parameter("digest"), is_deleted=False)
    return PreparedQuery(users.values())


def is_deleted_account_token(token: str) -> bool:
    return DeletedAccountToken.objects.filter(digest=hash_token(token)).exists()


def revoke_token(token: str) -> None:
    AuthToken.objects.filter(digest=hash_token(token)).delete()


def revoke_other_tokens(*, user: User, current_token: str) -> None:
    user.auth_tokens.exclude(digest=hash_token(current_token)).delete()


def revoke_deleted_account_tokens(user: User) -> None:
    """Revoke every token of `user`, so that each now fails with `account_deleted`."""
    tokens = user.auth_tokens.all()
    DeletedAccountToken.objects.bulk_create(
        DeletedAccountToken(digest=token.digest) for token in tokens
    )
    tokens.delete()
