"""Serializer fields that apply the API's rules for text and timestamps."""

from datetime import UTC, datetime
from typing import Any

from django.core.validators import MinLengthValidator
from rest_framework import serializers

from core.timestamps import format_timestamp, truncate_to_milliseconds

# The characters that JavaScript's `trim()` removes, so both sides count the same length.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class TextField(serializers.CharField):
    """Trimmed text whose length limits count code points.

    The inherited validators reject NUL and lone surrogates, which PostgreSQL cannot store.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)
        if not self.allow_blank and self.min_length is None:
            # States the rule in the OpenAPI schema.
            self.validators.append(MinLengthValidator(1))

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data.strip(WHITESPACE) if isinstance(data, str) else data)


class TimestampField(serializers.DateTimeField):
    """An instant in the format of JavaScript's `toISOString()`: UTC, millisecond precision."""

    def to_internal_value(self, value: Any) -> datetime:
        return truncate_to_milliseconds(super().to_internal_value(value))

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)

    def default_timezone(self) -> Any:
        return UTC
