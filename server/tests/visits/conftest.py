import pytest

from tests.factories.visits import create_visit


@pytest.fixture
async def visit(assignment):
    """A scheduled visit, one day from now."""
    return await create_visit(assignment)
