from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt, computed_field

from doorfolio.fields import Name, Omittable, constrain_text
from doorfolio.pagination import PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

BODY_PATH = "/training-modules/{module_id}/body"

ModuleOrder = Annotated[StrictInt, Field(ge=0, le=1_000_000)]
Markdown = Annotated[str, constrain_text(max_length=50_000)]


class TrainingModuleCreate(RequestModel):
    title: Name
    order: ModuleOrder
    body_markdown: Markdown


class TrainingModuleUpdate(RequestModel):
    title: Omittable[Name] = None
    order: Omittable[ModuleOrder] = None
    body_markdown: Omittable[Markdown] = None


class TrainingProgressCreate(RequestModel):
    module_id: UUID


class TrainingModuleSummary(ResponseModel):
    id: UUID
    title: str
    order: int

    @computed_field(description="Path of the lesson page, relative to the API's base URL.")
    def body_url(self) -> str:
        return BODY_PATH.format(module_id=self.id)


class TrainingModuleResponse(TrainingModuleSummary):
    completed_at: datetime | None


class TrainingModuleList(PageResponse[TrainingModuleResponse]):
    pass


class OperationsTrainingModuleResponse(TrainingModuleSummary):
    body_markdown: str


class OperationsTrainingModuleList(PageResponse[OperationsTrainingModuleResponse]):
    pass


class TrainingProgressResponse(ResponseModel):
    agent_id: UUID
    module_id: UUID
    completed_at: datetime
