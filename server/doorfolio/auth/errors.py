from doorfolio.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidPasswordError(ApiError):
    status_code = 403
    code = "invalid_password"


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class ApiKeyNameTakenError(ApiError):
    status_code = 409
    code = "api_key_name_taken"
