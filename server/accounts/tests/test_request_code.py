import re
import socket
from datetime import timedelta
from unittest.mock import Mock

import bcrypt
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from accounts.models import LoginCode
from accounts.tests.requests import EMAIL, backdate_login_codes, request_code, verify_code
from accounts.throttles import LoginCodeThrottle
from tests.mail import read_login_code

pytestmark = pytest.mark.django_db


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_socket(settings):
    """Point the SMTP backend at a loopback port that this test holds and that is not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = reserved_socket.getsockname()
        yield reserved_socket


@pytest.fixture
def smtp_messages(smtp_socket):
    hostname, port = smtp_socket.getsockname()
    smtp_socket.close()
    controller = Controller(RecordingHandler(), hostname=hostname, port=port)
    controller.start()
    yield controller.handler.messages
    controller.stop()


def test_code_delivered_by_a_real_smtp_server_signs_in(smtp_messages):
    request_code()
    [message] = smtp_messages

    response = verify_code(re.search(r"\d{6}", message.get_payload())[0], email=message["To"])

    assert response.status_code == 200


def test_request_returns_503_when_smtp_is_unreachable(smtp_socket):
    response = request_code()

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_failed_delivery_does_not_start_the_resend_delay(smtp_socket, settings):
    request_code()
    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

    assert request_code().status_code == 204


def test_code_is_stored_as_a_bcrypt_hash():
    request_code()

    assert bcrypt.checkpw(read_login_code().encode(), LoginCode.objects.get().code_hash.encode())


def test_address_is_trimmed_and_lower_cased(mailoutbox):
    request_code("\u00a0 Ada@Example.COM\n")

    assert mailoutbox[0].to == [EMAIL]


def test_response_is_the_same_with_and_without_an_account(member):
    responses = [request_code(member.email), request_code("nobody@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_mail_does_not_mention_hoarding_or_clutter(mailoutbox):
    request_code()

    assert not re.search("hoard|clutter", mailoutbox[0].subject + mailoutbox[0].body, re.IGNORECASE)


@pytest.mark.parametrize(
    "address", ["", "ada", "ada@\ufffd.com", "ada@example.com\nBcc: eve@example.com"]
)
def test_request_returns_400_for_an_invalid_address(address):
    response = request_code(address)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


def test_oversized_address_is_rejected_before_its_domain_is_encoded(monkeypatch):
    monkeypatch.setattr("accounts.serializers.punycode", Mock(side_effect=AssertionError))

    response = request_code(f"ada@{'例' * 100_000}.com")

    assert "no more than 254 characters" in response.json()["message"]


def test_resend_within_60_seconds_returns_429_with_retry_after():
    request_code()

    response = request_code()

    assert (response.status_code, response.json()["code"]) == (429, "resend_too_soon")
    assert 0 < int(response["Retry-After"]) <= 60


def test_resend_is_allowed_after_60_seconds():
    request_code()
    backdate_login_codes(timedelta(seconds=60))

    assert request_code().status_code == 204


def test_resend_is_allowed_immediately_after_the_code_was_used():
    request_code()
    verify_code(read_login_code())

    assert request_code().status_code == 204


def test_ip_limit_uses_the_address_that_the_proxy_appended(monkeypatch):
    monkeypatch.setitem(LoginCodeThrottle.THROTTLE_RATES, "login_code", "2/hour")

    responses = [
        request_code(
            f"member{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}, 203.0.113.1"
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]
