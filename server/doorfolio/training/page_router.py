from uuid import UUID

from fastapi.responses import HTMLResponse

from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError
from doorfolio.pages.rendering import create_page_router, render_page
from doorfolio.training import service
from doorfolio.training.schemas import BODY_PATH

router = create_page_router()


@router.get(BODY_PATH, responses=describe_errors(NotFoundError))
async def get_lesson_page(db_session: DbSession, module_id: UUID) -> HTMLResponse:
    module = await service.get_module(db_session, module_id)
    return render_page("lesson.html", title=module.title, body_markdown=module.body_markdown)
