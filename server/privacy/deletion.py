"""Account deletion: an immediate deactivation, then a purge of rows and files."""

import logging
from uuid import UUID

from django.db import transaction

from accounts.locking import lock_user
from accounts.models import LoginCode, User
from accounts.tokens import revoke_deleted_account_tokens
from community.purge import purge_member_content
from privacy.models import DeletionRequest, DeletionState
from uploads.storage import delete_stored_files

logger = logging.getLogger(__name__)


@transaction.atomic
def request_deletion(user: User) -> None:
    """Sign `user` out everywhere, free the address, and hide the name and photos."""
    user = lock_user(user)
    revoke_deleted_account_tokens(user)
    LoginCode.objects.filter(email=user.email).delete()
    User.objects.filter(id=user.id).update(email=None, is_deleted=True, is_moderator=False)
    DeletionRequest.objects.get_or_create(user_id=user.id)
    # After a restore, these lines identify the accounts that must be deleted again.
    logger.info("Deletion requested for user_id=%s", user.id)


@transaction.atomic
def purge_account(user_id: UUID) -> None:
    """Delete every row and file of the account. After a failure, the request stays pending."""
    delete_stored_files(user_id)
    # The lock makes a second, concurrent purge find no user.
    if user := User.objects.select_for_update().filter(id=user_id).first():
        purge_member_content(user)
        user.delete()
    DeletionRequest.objects.filter(user_id=user_id).update(state=DeletionState.DONE)
