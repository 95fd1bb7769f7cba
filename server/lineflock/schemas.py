"""The base model and field types that HTTP bodies and socket payloads share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import core_schema

MAX_SAFE_INTEGER = 2**53 - 1


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )


class ResponseModel(ApiModel):
    """Output, which `model_validate` also builds from a database row."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def format_timestamp(value: datetime) -> str:
    """Format as UTC with six fractional digits, so that text order equals time order."""
    return value.astimezone(UTC).isoformat("T", "microseconds").replace("+00:00", "Z")


# The range leaves room for conversion to any time zone.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# Trimmed text that PostgreSQL can store: the pattern rejects NUL, and pydantic rejects lone
# surrogates in any constrained string. Length constraints count code points after trimming.
SafeText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# A UUID as lower-case text, which validates and hashes several times faster than `UUID`.
UuidText = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9A-Fa-f]{8}(-[0-9A-Fa-f]{4}){3}-[0-9A-Fa-f]{12}$", to_lower=True
    ),
    GetPydanticSchema(
        lambda source_type, build_schema: core_schema.custom_error_schema(
            build_schema(source_type),
            "uuid_text",
            custom_error_message="Input should be a UUID with hyphens",
        )
    ),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
