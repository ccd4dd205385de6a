import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.utils.json import strict_constant

MAX_JSON_DEPTH = 16
DEPTH_MESSAGE = f"JSON nesting must not exceed {MAX_JSON_DEPTH} levels."


class DepthLimitedJSONParser(JSONParser):
    """Parses UTF-8 JSON and rejects nesting that could exhaust the stack later."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            document = json.loads(stream.read().decode("utf-8-sig"), parse_constant=strict_constant)
        except RecursionError as error:
            raise ParseError(DEPTH_MESSAGE) from error
        except ValueError as error:
            raise ParseError(f"The body is not valid UTF-8 JSON: {error}") from error
        if _exceeds_max_depth(document):
            raise ParseError(DEPTH_MESSAGE)
        return document


def _exceeds_max_depth(document: object) -> bool:
    containers = [document] if isinstance(document, (dict, list)) else []
    for _ in range(MAX_JSON_DEPTH):
        containers = [
            child
            for container in containers
            for child in (container.values() if isinstance(container, dict) else container)
            if isinstance(child, (dict, list))
        ]
    return bool(containers)
