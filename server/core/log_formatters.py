import logging
import traceback
from typing import Any

MAX_CHAIN_LENGTH = 10


class ContentFreeFormatter(logging.Formatter):
    """Logs an exception's type and stack, but not its message, which can quote member content."""

    def format(self, record: logging.LogRecord) -> str:
        # Celery also interpolates the exception into the text of its failure message.
        if record.exc_info and isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": type(record.exc_info[1]).__name__}
        # Another formatter may have cached the full text.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: Any) -> str:
        sections: list[str] = []
        exception: BaseException | None = ei[1]
        while exception is not None and len(sections) < MAX_CHAIN_LENGTH:
            stack = "".join(traceback.format_tb(exception.__traceback__))
            sections.append(f"{type(exception).__module__}.{type(exception).__name__}\n{stack}")
            exception = exception.__cause__ or exception.__context__
        return "Caused by ".join(sections)
