import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from rooms.analysis.analyser import ModelRoomAnalyser
from rooms.analysis.interface import UnreadablePhotoError


class Command(BaseCommand):
    help = 'Prints one JSON line per image file: {"path", "severity", "clutterCoverage"}.'

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", metavar="PATH")

    def handle(self, *args: Any, **options: Any) -> None:
        analyser = ModelRoomAnalyser()
        error_messages = []
        for path in options["paths"]:
            try:
                with Path(path).open("rb") as photo_file:
                    analysis = analyser.analyse_photo(photo_file)
            except (OSError, UnreadablePhotoError) as error:
                error_messages.append(f"{path}: {error}")
                continue
            result = {
                "path": path,
                "severity": analysis.severity,
                "clutterCoverage": analysis.clutter_coverage,
            }
            self.stdout.write(json.dumps(result))
        if error_messages:
            raise CommandError("\n".join(error_messages))
