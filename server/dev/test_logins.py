"""Stand-ins for the login code functions: TEST_CODE signs in any address at sunpatch.test."""

from accounts.login_codes import send_login_code, verify_login_code
from accounts.models import LoginCode

TEST_ADDRESS_SUFFIX = "@sunpatch.test"
TEST_CODE = "000000"


def send_development_code(email: str) -> None:
    if email.endswith(TEST_ADDRESS_SUFFIX):
        # Without an outstanding code, the resend delay does not apply.
        LoginCode.objects.filter(email=email).delete()
    send_login_code(email)


def verify_development_code(*, email: str, code: str) -> None:
    is_test_login = email.endswith(TEST_ADDRESS_SUFFIX) and code == TEST_CODE
    if not is_test_login:
        verify_login_code(email=email, code=code)
