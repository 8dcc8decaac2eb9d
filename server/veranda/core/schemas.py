"""Base classes and field types of the API's Pydantic schemas."""

import re
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from veranda.core.ids import ID_PATTERN

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
MAX_COUNTER = 2**31 - 1
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

Id = Annotated[str, StringConstraints(pattern=f"^{ID_PATTERN}$")]
CommaSeparatedIds = Annotated[
    str, StringConstraints(pattern=f"^{ID_PATTERN}(,{ID_PATTERN}){{0,{MAX_PAGE_SIZE - 1}}}$")
]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
Counter = Annotated[int, Field(ge=0, le=MAX_COUNTER)]


class Schema(BaseModel):
    """A payload with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestSchema(Schema):
    """A payload from a client."""

    model_config = ConfigDict(from_attributes=False)

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
            raise ValueError("text must not contain NUL or an unpaired surrogate")
        return value
