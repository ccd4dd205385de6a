"""The exception that produces the API's error body, `{code, message, fields?}`."""

from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An expected failure. `code` is for programs; `message` can be shown to the member."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        status_code: int = 400,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code
        # DRF's exception handler copies `wait` to the Retry-After header.
        self.wait = retry_after_seconds
