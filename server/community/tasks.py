import logging

from celery import shared_task
from django.core.mail import send_mail

from accounts.models import User
from community.models import ModerationCase

logger = logging.getLogger(__name__)

SUBJECT = "Sunpatch: reports are waiting"


@shared_task
def notify_moderators() -> None:
    """E-mail each moderator once about newly opened cases. The e-mail quotes no content."""
    open_cases = ModerationCase.objects.filter(is_open=True)
    new_case_ids = list(
        open_cases.filter(are_moderators_notified=False).values_list("pk", flat=True)
    )
    new_cases = ModerationCase.objects.filter(pk__in=new_case_ids)

    for moderator in User.objects.filter(is_moderator=True, suspended=False, is_deleted=False):
        if moderator.email and new_cases.exclude(author=moderator).exists():
            body = (
                f"Waiting for review: {open_cases.exclude(author=moderator).count()}\n\n"
                "When you have a moment, open Sunpatch and choose Moderation queue in the menu."
            )
            try:
                send_mail(SUBJECT, body, from_email=None, recipient_list=[moderator.email])
            except OSError:
                # If every delivery fails, the cases stay new and the next run retries.
                logger.exception("Notifying the moderator with user_id=%s failed", moderator.id)
            else:
                new_cases.update(are_moderators_notified=True)
