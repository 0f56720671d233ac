from doorfolio.errors import ApiError


class InvalidResetCodeError(ApiError):
    status_code = 422
    code = "invalid_reset_code"

    def __init__(self) -> None:
        # One message for every cause, so that it does not reveal whether the email has an account.
        super().__init__("code is incorrect, expired or already used")
