from celery import shared_task
from django.utils import timezone

from accounts.login_codes import CODE_LIFETIME, FAILURE_WINDOW
from accounts.models import LoginCode


@shared_task
def delete_expired_login_codes() -> None:
    """Delete expired codes, except those whose failures still count against the address."""
    now = timezone.now()
    LoginCode.objects.filter(issued_at__lte=now - CODE_LIFETIME).exclude(
        failure_count__gt=0, failure_window_started_at__gt=now - FAILURE_WINDOW
    ).delete()
