from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

Language = Literal["en", "my"]

# Of the control characters, the importer keeps only the line feed. A constrained string also
# rejects lone surrogates, which PostgreSQL cannot store.
StoredText = Annotated[str, StringConstraints(pattern=r"^[^\x00-\x09\x0b-\x1f\x7f]*$")]


class ApiModel(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        from_attributes=True,
        validate_by_name=True,
    )
