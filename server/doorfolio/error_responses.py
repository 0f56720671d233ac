"""Converts errors to HTTP responses and declares them in OpenAPI."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from doorfolio.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ValidationFailedError,
)
from doorfolio.fields import Omittable
from doorfolio.logs import REQUEST_ID_HEADER
from doorfolio.schemas import ResponseModel

COMMON_ERRORS: list[type[ApiError]] = [PayloadTooLargeError, ValidationFailedError, DatabaseUnavailableError]


class ErrorResponse(ResponseModel):
    code: str
    detail: str
    field_errors: Omittable[dict[str, str]] = None
    conflicting_visit_id: Omittable[UUID] = None
    available_from: Omittable[datetime] = None


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a router or route from `error_classes` and COMMON_ERRORS."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_class in dict.fromkeys((*COMMON_ERRORS, *error_classes)):
        codes_by_status[error_class.status_code].append(f"`{error_class.code}`")

    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
    # Starlette refuses an oversized Content-Length in plain text, outside the exception handlers.
    responses[413]["content"] = {"text/plain": {"schema": {"type": "string"}}}
    return responses


def collect_field_errors(error: RequestValidationError) -> dict[str, str]:
    """Map field names to messages. The rejected input is left out, because it can be a password."""
    field_errors: dict[str, str] = {}
    for item in error.errors():
        source, *path = item["loc"]
        name = ".".join(map(str, path)) if path and item["type"] != "json_invalid" else source
        field_errors.setdefault(name, item["msg"].removeprefix("Value error, "))
    return field_errors


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return ValidationFailedError(collect_field_errors(error))
        case HTTPException(status_code=400):
            return ValidationFailedError({"body": error.detail})
        case HTTPException(status_code=404):
            return NotFoundError("no resource exists at this path")
        case HTTPException(status_code=405):
            return MethodNotAllowedError("this path does not support the request method")
        case HTTPException(status_code=413):
            return PayloadTooLargeError("request body exceeds the size limit")
        case _:
            return InternalError("unexpected server error")


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    body = ErrorResponse.model_validate(
        {"code": api_error.code, "detail": api_error.detail, **api_error.fields}
    )
    return JSONResponse(
        body.model_dump(mode="json", by_alias=True, exclude_none=True),
        status_code=api_error.status_code,
        headers=error.headers if isinstance(error, HTTPException) else api_error.headers,
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette sends this response from outside every middleware, so none of them adds the header.
    response = await handle_error(request, error)
    response.headers[REQUEST_ID_HEADER] = request.scope["request_id"]
    return response


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_class, handle_error)
    app.add_exception_handler(Exception, handle_unexpected_error)
