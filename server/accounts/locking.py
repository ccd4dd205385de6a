from accounts.models import User


def lock_user(user: User) -> User:
    """Lock the row of `user` until the transaction ends, and return its current state."""
    # `no_key` lets other transactions still insert rows that refer to this user.
    return User.objects.select_for_update(no_key=True).get(pk=user.pk)
