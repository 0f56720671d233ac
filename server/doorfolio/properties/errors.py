from doorfolio.errors import ApiError


class PhotoLimitError(ApiError):
    status_code = 409
    code = "photo_limit_reached"
