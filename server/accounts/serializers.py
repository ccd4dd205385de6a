import re
import unicodedata
from typing import Any

from django.utils.encoding import punycode
from rest_framework import serializers

from core.fields import TextField
from core.serializers import CamelCaseSerializer

MAX_EMAIL_LENGTH = 254
CODE_LENGTH = 6


class EmailAddressField(TextField, serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data).lower()
        # Validators run after this method, and the time of `punycode` is quadratic in the length.
        if len(address) > MAX_EMAIL_LENGTH:
            self.fail("max_length", max_length=MAX_EMAIL_LENGTH)
        try:
            # Django's validator accepts some domains that its SMTP backend cannot encode.
            punycode(address.rpartition("@")[2])
        except UnicodeError:
            self.fail("invalid")
        return address


class LoginCodeField(TextField):
    """Six digits of any script, with the spaces or hyphens that a pasted code may contain."""

    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise serializers.ValidationError("Enter the six digits from the e-mail.")
        return "".join(str(unicodedata.decimal(digit)) for digit in digits)


class LoginCodeRequestSerializer(CamelCaseSerializer):
    email = EmailAddressField()


class VerifyRequestSerializer(LoginCodeRequestSerializer):
    code = LoginCodeField()


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    is_new = serializers.BooleanField(help_text="True until onboarding has created a Profile.")
    user_id = serializers.UUIDField()


class LogoutRequestSerializer(CamelCaseSerializer):
    scope = serializers.ChoiceField(["current", "others"], default="current")
