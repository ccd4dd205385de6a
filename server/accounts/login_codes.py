"""One-time sign-in codes. No outcome depends on whether the address has an account."""

import logging
import math
import secrets
from datetime import datetime, timedelta

import bcrypt
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import LoginCode
from core.database import release_connection
from core.errors import ApiError

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
FAILURE_WINDOW = timedelta(hours=24)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 20
BCRYPT_ROUNDS = 10


def send_login_code(email: str) -> None:
    """Mail a new code to `email`, replacing any outstanding code."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    _store_code(email, code)
    release_connection()
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    try:
        send_mail(
            subject="Your Sunpatch code",
            message=render_to_string("accounts/login_code.txt", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        logger.exception("Sending a login code failed")
        # Without an outstanding code, the resend delay does not apply.
        LoginCode.objects.filter(email=email).update(code_hash="")
        raise ApiError(
            "email_unavailable",
            "We couldn't send your code. Please check the address and try again.",
            status_code=503,
        ) from error


def verify_login_code(*, email: str, code: str) -> None:
    """Consume the outstanding code of `email`, or raise a 401 ApiError."""
    # The error is raised after the commit, so that the failed attempt stays counted.
    if not _attempt_code(email, code):
        raise ApiError(
            "invalid_code",
            "That code didn't match, or it has expired. Try again, or ask for a new one.",
            status_code=401,
        )


@transaction.atomic
def _store_code(email: str, code: str) -> None:
    login_code, _ = LoginCode.objects.select_for_update().get_or_create(email=email)
    now = timezone.now()
    _enforce_failure_limit(login_code, now)
    resend_at = login_code.issued_at + RESEND_DELAY
    if login_code.code_hash and now < resend_at:
        raise ApiError(
            "resend_too_soon",
            "Your code is on its way. You can ask for another in a minute.",
            status_code=429,
            retry_after_seconds=math.ceil((resend_at - now).total_seconds()),
        )
    login_code.code_hash = bcrypt.hashpw(code.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()
    login_code.issued_at = now
    login_code.attempt_count = 0
    login_code.save()


@transaction.atomic
def _attempt_code(email: str, code: str) -> bool:
    login_code = LoginCode.objects.select_for_update().filter(email=email).first()
    if login_code is None:
        return False
    now = timezone.now()
    _enforce_failure_limit(login_code, now)
    if not _is_usable(login_code, now):
        return False

    is_correct = bcrypt.checkpw(code.encode(), login_code.code_hash.encode())
    if is_correct:
        login_code.code_hash = ""
    else:
        _count_failure(login_code, now)
    login_code.save()
    return is_correct


def _is_usable(login_code: LoginCode, now: datetime) -> bool:
    return (
        bool(login_code.code_hash)
        and now < login_code.issued_at + CODE_LIFETIME
        and login_code.attempt_count < MAX_ATTEMPTS_PER_CODE
    )


def _count_failure(login_code: LoginCode, now: datetime) -> None:
    has_window_ended = now >= login_code.failure_window_started_at + FAILURE_WINDOW
    if login_code.failure_count == 0 or has_window_ended:
        login_code.failure_window_started_at = now
        login_code.failure_count = 0
    login_code.failure_count += 1
    login_code.attempt_count += 1


def _enforce_failure_limit(login_code: LoginCode, now: datetime) -> None:
    window_end = login_code.failure_window_started_at + FAILURE_WINDOW
    if login_code.failure_count >= MAX_FAILURES_PER_WINDOW and now < window_end:
        raise ApiError(
            "too_many_attempts",
            "Too many codes didn't match today. Please try again tomorrow.",
            status_code=429,
            retry_after_seconds=math.ceil((window_end - now).total_seconds()),
        )
