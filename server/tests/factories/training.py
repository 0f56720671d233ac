from doorfolio.models.training import TrainingModule
from tests.factories.rows import insert_row


async def create_training_module(**overrides):
    defaults = {"title": "Using smart locks", "order": 1, "body_markdown": "Lock the door when you leave."}
    return await insert_row(TrainingModule(**defaults | overrides))
