"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from lineflock.errors import create_field_error
from lineflock.schemas import ApiModel, ResponseModel

Item = TypeVar("Item")
Key = TypeVar("Key")


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=500)] | None = None
    """The `nextCursor` of the previous page."""


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(key: object) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[Key]) -> Key:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise create_field_error("cursor", "must be the nextCursor of a previous page") from error


def split_page(
    rows: Sequence[Item], page_size: int, get_key: Callable[[Item], object]
) -> tuple[Sequence[Item], str | None]:
    """Split `rows`, selected with a limit of `page_size + 1`, into a page and its next cursor."""
    if len(rows) <= page_size:
        return rows, None
    return rows[:page_size], encode_cursor(get_key(rows[page_size - 1]))
