from datetime import timedelta

import pytest

from accounts.models import LoginCode
from accounts.tasks import delete_expired_login_codes
from accounts.tests.requests import EMAIL, backdate_login_codes


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("age", "failure_count", "is_kept"),
    [
        (timedelta(minutes=9), 0, True),
        (timedelta(minutes=11), 0, False),
        (timedelta(hours=23), 1, True),
        (timedelta(hours=25), 1, False),
    ],
)
def test_row_is_kept_only_while_its_code_or_its_failures_count(age, failure_count, is_kept):
    LoginCode.objects.create(email=EMAIL, failure_count=failure_count)
    backdate_login_codes(age)

    delete_expired_login_codes()

    assert LoginCode.objects.exists() is is_kept
