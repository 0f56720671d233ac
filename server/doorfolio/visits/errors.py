from doorfolio.errors import ApiError


class VisitOverlapError(ApiError):
    status_code = 409
    code = "visit_overlap"


class PropertyNotVisitableError(ApiError):
    status_code = 409
    code = "property_not_visitable"


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"


class VisitNotScheduledError(ApiError):
    status_code = 409
    code = "visit_not_scheduled"


class VisitStartedError(ApiError):
    status_code = 409
    code = "visit_started"


class StartInPastError(ApiError):
    status_code = 422
    code = "start_in_past"
