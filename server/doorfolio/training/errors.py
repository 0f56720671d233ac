from doorfolio.errors import ApiError


class TrainingIncompleteError(ApiError):
    status_code = 409
    code = "training_incomplete"
