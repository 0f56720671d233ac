"""The base error and the errors common to all domains. A domain's own errors are in its errors.py."""

from typing import ClassVar


class ApiError(Exception):
    """A violated rule. `detail` is technical English; `fields` are extra ErrorResponse fields."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, **fields: object) -> None:
        super().__init__(detail)
        self.detail = detail
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.headers["WWW-Authenticate"] = "Bearer"


class AgentNotActiveError(ApiError):
    status_code = 403
    code = "agent_not_active"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str]) -> None:
        """`field_errors` maps a camelCase field name to its message."""
        detail = "; ".join(f"{name}: {message}" for name, message in field_errors.items())
        super().__init__(detail, field_errors=field_errors)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"rate limit exceeded; retry_after_seconds={retry_after_seconds}")
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
