"""Keyset pagination. A cursor is the sort key of a page's last row."""

import base64
from collections.abc import Callable
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from fallnah.errors import RuleViolationError
from fallnah.schemas import ApiModel

PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(*sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def split_page(
    rows: list[ItemT], get_sort_key: Callable[[ItemT], tuple[object, ...]]
) -> tuple[list[ItemT], str | None]:
    """Return the first PAGE_SIZE rows and, if rows has more, the cursor of the next page."""
    items = rows[:PAGE_SIZE]
    return items, encode_cursor(*get_sort_key(items[-1])) if len(rows) > PAGE_SIZE else None


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        message = "cursor must be the nextCursor of a previous page"
        raise RuleViolationError("invalid_input", message) from None
