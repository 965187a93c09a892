"""Base classes of the API's request and response schemas."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Class names must be unique across features."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000")
        return value


class ParameterModel(RequestModel):
    """A query string or a set of headers."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cached, because flask-openapi3 asks for this schema on every request."""
        return super().model_json_schema(*args, **kwargs)


class IdPath(RequestModel):
    id: UUID


class Acknowledgement(ApiModel):
    """The empty response of a request that has nothing to return."""
