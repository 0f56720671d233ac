import pytest

from tests.factories.properties import create_assignment


@pytest.fixture
async def assignments_below_limit(agent):
    """Leave `agent` with room for exactly one more assignment."""
    return [await create_assignment(agent) for _ in range(29)]
