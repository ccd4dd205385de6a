"""Conversion of DRF's nested validation errors to flat messages."""

from rest_framework.exceptions import ValidationError
from rest_framework.settings import api_settings


def flatten_errors(detail: object, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Map each dotted field path (`pet.name`) in `detail` to its messages."""
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        return {".".join(path) or "body": [str(item) for item in detail]} if detail else {}
    if isinstance(detail, list):
        detail = dict(enumerate(detail))
    if not isinstance(detail, dict):
        return flatten_errors([str(detail)], path)

    messages_by_path: dict[str, list[str]] = {}
    for key, child in detail.items():
        child_path = path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key))
        messages_by_path |= flatten_errors(child, child_path)
    return messages_by_path


def describe_validation_error(error: ValidationError) -> str:
    """Return the first message of `error`, prefixed with its field path."""
    path, messages = next(iter(flatten_errors(error.detail).items()))
    return f"{path}: {messages[0]}"
