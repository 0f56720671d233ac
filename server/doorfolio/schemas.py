"""Base classes of all request and response schemas: snake_case in Python, camelCase in JSON."""

from pydantic import AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, hide_input_in_errors=True)


class RequestModel(CamelCaseModel):
    """A request body. An unknown field is an error, so a misspelled name cannot drop a change silently."""

    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


class ResponseModel(CamelCaseModel):
    """A response body, built from a row with `model_validate`."""

    # Rows have no camelCase attributes, so a validation alias would cost one failed lookup per field.
    model_config = ConfigDict(
        from_attributes=True, alias_generator=AliasGenerator(serialization_alias=to_camel)
    )
