from django.db.models import F
from rest_framework.test import APIClient

from accounts.models import LoginCode

EMAIL = "ada@example.com"


def request_code(email=EMAIL, **headers):
    return APIClient().post("/auth/request", {"email": email}, **headers)


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def backdate_login_codes(duration):
    LoginCode.objects.update(
        issued_at=F("issued_at") - duration,
        failure_window_started_at=F("failure_window_started_at") - duration,
    )
