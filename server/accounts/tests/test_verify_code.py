from datetime import timedelta

import pytest

from accounts.models import AuthToken
from accounts.tests.requests import EMAIL, backdate_login_codes, request_code, verify_code
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, UserFactory
from tests.mail import build_incorrect_code, read_login_code

pytestmark = pytest.mark.django_db


def sign_in():
    request_code()
    return verify_code(read_login_code()).json()


def submit_incorrect_codes(attempt_count):
    for _ in range(attempt_count):
        verify_code(build_incorrect_code())


def reach_daily_failure_limit():
    for _ in range(4):
        request_code()
        submit_incorrect_codes(5)
        backdate_login_codes(timedelta(minutes=1))


def test_first_sign_in_is_new():
    assert sign_in()["isNew"] is True


def test_abandoned_onboarding_is_still_new():
    UserFactory(email=EMAIL)

    assert sign_in()["isNew"] is True


def test_onboarded_member_returns_to_the_same_account():
    member = MemberFactory(email=EMAIL)

    session = sign_in()

    assert (session["isNew"], session["userId"]) == (False, str(member.id))


def test_token_is_stored_only_as_a_digest():
    token = sign_in()["token"]

    assert token not in str(AuthToken.objects.values().get())


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_pasted_code_may_contain_separators(template):
    request_code()
    code = read_login_code()

    assert verify_code(template.format(code[:3], code[3:])).status_code == 200


def test_code_may_use_arabic_indic_digits():
    request_code()
    code = read_login_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize("code", ["12345", "abcdef", "1" * 100])
def test_verify_returns_400_for_a_code_that_is_not_six_digits(code):
    assert verify_code(code).status_code == 400


def test_verify_returns_401_for_an_incorrect_code():
    request_code()

    response = verify_code(build_incorrect_code())

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_verify_returns_401_for_an_expired_code():
    request_code()
    backdate_login_codes(timedelta(minutes=10))

    assert verify_code(read_login_code()).status_code == 401


def test_verify_returns_401_for_the_code_of_another_address():
    request_code()

    assert verify_code(read_login_code(), email="eve@example.com").status_code == 401


def test_code_works_once():
    sign_in()

    assert verify_code(read_login_code()).status_code == 401


@pytest.mark.django_db(transaction=True)
def test_code_works_once_under_concurrent_requests():
    request_code()

    responses = run_concurrently([lambda: verify_code(read_login_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(failure_count, expected_status):
    request_code()
    submit_incorrect_codes(failure_count)

    assert verify_code(read_login_code()).status_code == expected_status


def test_address_is_rejected_after_20_failures():
    reach_daily_failure_limit()

    response = request_code()

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


def test_failure_limit_ends_after_24_hours():
    reach_daily_failure_limit()
    backdate_login_codes(timedelta(hours=24))

    assert "token" in sign_in()


@pytest.mark.parametrize(
    ("urlconf", "email", "expected_status"),
    [
        ("config.urls", "member@sunpatch.test", 401),
        ("dev.urls", "member@sunpatch.test", 200),
        ("dev.urls", "member@example.com", 401),
    ],
)
def test_fixed_code_works_only_for_test_addresses_in_development(
    settings, urlconf, email, expected_status
):
    settings.ROOT_URLCONF = urlconf

    assert verify_code("000000", email=email).status_code == expected_status
