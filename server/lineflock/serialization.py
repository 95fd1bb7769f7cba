"""JSON parsing of client input."""

import json
from typing import Any

import orjson
from flask.json.provider import DefaultJSONProvider


def parse_json(text: str | bytes) -> Any:
    """Parse `text`, or raise `ValueError`.

    orjson refuses a whole document for one lone surrogate or non-finite number. The standard
    parser accepts both, which lets validation name the field and reject only its operation.
    """
    try:
        return orjson.loads(text)
    except orjson.JSONDecodeError:
        try:
            return json.loads(text)
        except RecursionError as error:
            raise ValueError("JSON nesting is too deep") from error


class RequestJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return parse_json(s)
