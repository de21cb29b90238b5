"""Converts result rows to response models."""

from functools import cache
from typing import Any, TypeVar

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import Result

ModelT = TypeVar("ModelT", bound=BaseModel)


def convert_to_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return a dict per row. This is several times faster than unpacking `result.mappings()`."""
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def convert_to_columns(result: Result[*tuple[Any, ...]]) -> dict[str, tuple[Any, ...]]:
    """Return the values of each column, in the order of the rows."""
    column_names = list(result.keys())
    columns = list(zip(*result.all(), strict=True)) or [()] * len(column_names)
    return dict(zip(column_names, columns, strict=True))


@cache
def build_list_adapter(model: type[BaseModel]) -> TypeAdapter[list[Any]]:
    return TypeAdapter(list[model])  # type: ignore[valid-type]


def validate_rows(model: type[ModelT], result: Result[*tuple[Any, ...]]) -> list[ModelT]:
    return build_list_adapter(model).validate_python(
        convert_to_dicts(result), by_alias=False, by_name=True
    )
