import pytest

from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code


@pytest.fixture
async def visit(assignment, lock_service):
    """A visit whose code can be requested: it starts in 10 minutes."""
    return await create_visit(assignment, start=get_time_from_now(minutes=10))


@pytest.fixture
async def issued_code(agent_client, visit, lock_service):
    """The response body for the first code of `visit`, which the lock accepts."""
    code = await issue_code(agent_client, visit)
    assert await lock_service.accepts_code(code["code"])
    return code
