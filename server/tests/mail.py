import re

from django.core import mail


def read_login_code():
    """Return the code in the newest message of the test outbox."""
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def build_incorrect_code():
    return f"{(int(read_login_code()) + 1) % 1_000_000:06d}"
