import pytest
from django.test import Client

from accounts.models import User
from accounts.throttles import LoginCodeThrottle
from privacy.models import DeletionRequest
from tests.mail import build_incorrect_code, read_login_code

pytestmark = pytest.mark.django_db


def submit_email(email):
    return Client().post("/delete-account", {"email": email})


def submit_code(email, code, confirmation="DELETE"):
    form = {"email": email, "code": code, "confirmation": confirmation}
    return Client().post("/delete-account/confirm", form)


def test_page_is_public(client):
    assert "Delete your account" in client.get("/delete-account").text


def test_code_and_confirmation_in_any_case_delete_the_account(member):
    submit_email(member.email.upper())

    response = submit_code(member.email.upper(), read_login_code(), confirmation=" delete ")

    assert "Your account is deleted" in response.text
    assert DeletionRequest.objects.get().user_id == member.id


def test_incorrect_code_deletes_nothing(member):
    submit_email(member.email)

    response = submit_code(member.email, build_incorrect_code())

    assert "it has expired" in response.text
    assert not DeletionRequest.objects.exists()


def test_missing_confirmation_deletes_nothing(member):
    submit_email(member.email)

    response = submit_code(member.email, read_login_code(), confirmation="no")

    assert "Please type DELETE" in response.text
    assert not DeletionRequest.objects.exists()


def test_address_without_an_account_creates_none():
    submit_email("nobody@example.com")

    response = submit_code("nobody@example.com", read_login_code())

    assert "No account found" in response.text
    assert not User.objects.exists()


def test_repeated_submission_still_shows_the_code_form(member):
    submit_email(member.email)

    assert "Check your e-mail" in submit_email(member.email).text


def test_invalid_address_is_shown_again_as_text():
    assert 'value="&quot;&gt;&lt;script&gt;"' in submit_email('"><script>').text


def test_page_shares_the_ip_limit_of_sign_in(anonymous_client, monkeypatch):
    monkeypatch.setitem(LoginCodeThrottle.THROTTLE_RATES, "login_code", "1/hour")
    anonymous_client.post("/auth/request", {"email": "first@example.com"})

    assert submit_email("second@example.com").status_code == 429
