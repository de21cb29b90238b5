"""Base model and constrained types that the request and response schemas share."""

import datetime as dt
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_INSTANT = dt.datetime(2000, 1, 1, tzinfo=dt.UTC)
MAX_INSTANT = dt.datetime(2099, 12, 31, tzinfo=dt.UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        # Keeps case content out of logged tracebacks.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim a string, limit its length in code points and refuse NUL, which PostgreSQL rejects."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def validate_local_time(value: dt.time) -> dt.time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(f"time must be HH:MM without seconds or offset, got {value}")
    return value


Name = Annotated[str, constrain_text(120)]
Place = Annotated[str, constrain_text(200, min_length=0)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Version = Annotated[int, Field(ge=0, le=1_000_000)]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
Instant = Annotated[AwareDatetime, Field(ge=MIN_INSTANT, le=MAX_INSTANT)]
# The app displays minutes. Microseconds do not compress, which matters in a snapshot.
InstantInSeconds = Annotated[
    dt.datetime,
    PlainSerializer(lambda value: value.replace(microsecond=0), dt.datetime, when_used="json"),
]
LocalDate = Annotated[dt.date, Field(ge=MIN_INSTANT.date(), le=MAX_INSTANT.date())]
LocalTime = Annotated[
    dt.time,
    AfterValidator(validate_local_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
