"""The web page that deletes an account by e-mail code, for members who no longer have the app."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views import View
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

from accounts.login_codes import send_login_code, verify_login_code
from accounts.models import User
from accounts.serializers import LoginCodeRequestSerializer, VerifyRequestSerializer
from accounts.throttles import LoginCodeThrottle
from accounts.views import RequestCodeView
from core.error_handlers import THROTTLED_MESSAGE
from core.errors import ApiError
from core.serializers import validate_data
from core.validation import flatten_errors
from privacy.deletion import request_deletion

CONFIRMATION_WORD = "DELETE"


class RequestDeletionPage(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        return _render_step(request, "email")

    def post(self, request: HttpRequest) -> HttpResponse:
        if not LoginCodeThrottle().allow_request(Request(request), RequestCodeView()):
            return _render_step(request, "email", status=429, error=THROTTLED_MESSAGE)
        try:
            send_login_code(**validate_data(LoginCodeRequestSerializer, request.POST))
        except (ApiError, ValidationError) as error:
            is_code_outstanding = error.get_codes() == "resend_too_soon"
            return _render_error(request, "code" if is_code_outstanding else "email", error)
        return _render_step(request, "code")


class ConfirmDeletionPage(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        return redirect("delete-account")

    def post(self, request: HttpRequest) -> HttpResponse:
        if request.POST.get("confirmation", "").strip().upper() != CONFIRMATION_WORD:
            message = f"Please type {CONFIRMATION_WORD} to confirm."
            return _render_step(request, "code", status=400, error=message)
        try:
            credentials = validate_data(VerifyRequestSerializer, request.POST)
            verify_login_code(**credentials)
        except (ApiError, ValidationError) as error:
            return _render_error(request, "code", error)
        if user := User.objects.filter(email=credentials["email"]).first():
            request_deletion(user)
        return _render_step(request, "result", has_account=user is not None)


def _render_step(
    request: HttpRequest, step: str, *, status: int = 200, **context: object
) -> HttpResponse:
    form_values = {name: request.POST.get(name, "") for name in ["email", "code", "confirmation"]}
    return render(request, f"privacy/deletion/{step}.html", form_values | context, status=status)


def _render_error(
    request: HttpRequest, step: str, error: ApiError | ValidationError
) -> HttpResponse:
    first_message = next(iter(flatten_errors(error.detail).values()))[0]
    return _render_step(request, step, status=error.status_code, error=first_message)
