from doorfolio.errors import ApiError


class TokenTimeoutError(ApiError):
    """Distinct from 401, because a slow network must not sign the agent out."""

    status_code = 408
    code = "token_timeout"
