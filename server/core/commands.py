import json
from abc import ABC, abstractmethod
from pathlib import Path
from typing import IO, Any

from django.core.management import BaseCommand, CommandError, CommandParser


class ImageFileCommand(BaseCommand, ABC):
    """Prints one JSON line per readable file, then fails with the path of each unreadable one."""

    decoding_error: type[Exception]

    @abstractmethod
    def describe_file(self, image_file: IO[bytes]) -> dict[str, object]:
        """Return the fields of the JSON line, or raise `decoding_error`."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", metavar="PATH")

    def handle(self, *args: Any, **options: Any) -> None:
        error_messages = []
        for path in options["paths"]:
            try:
                with Path(path).open("rb") as image_file:
                    fields = self.describe_file(image_file)
            except (OSError, self.decoding_error) as error:
                error_messages.append(f"{path}: {error}")
            else:
                self.stdout.write(json.dumps({"path": path, **fields}))
        if error_messages:
            raise CommandError("\n".join(error_messages))
