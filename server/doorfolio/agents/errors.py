from doorfolio.errors import ApiError


class AgentExistsError(ApiError):
    status_code = 409
    code = "agent_exists"
