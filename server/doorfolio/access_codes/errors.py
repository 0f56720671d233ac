from doorfolio.errors import ApiError


class PropertyHasNoLockError(ApiError):
    status_code = 409
    code = "property_has_no_lock"


class AccessCodeRevokedError(ApiError):
    status_code = 409
    code = "access_code_revoked"


class AccessWindowNotOpenError(ApiError):
    status_code = 422
    code = "access_window_not_open"


class AccessWindowClosedError(ApiError):
    status_code = 422
    code = "access_window_closed"


class RefreshLimitReachedError(ApiError):
    status_code = 429
    code = "refresh_limit_reached"


class LockServiceUnavailableError(ApiError):
    status_code = 502
    code = "lock_service_unavailable"
