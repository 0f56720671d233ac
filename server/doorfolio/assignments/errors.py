from doorfolio.errors import ApiError


class PropertyTakenError(ApiError):
    status_code = 409
    code = "property_taken"


class AssignmentLimitError(ApiError):
    status_code = 409
    code = "assignment_limit_reached"
