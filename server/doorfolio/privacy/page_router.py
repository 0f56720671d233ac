from typing import Annotated

from fastapi import Depends, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from doorfolio.auth.accounts import authenticate_account
from doorfolio.auth.dependencies import limit_client_address
from doorfolio.auth.errors import InvalidCredentialsError
from doorfolio.auth.schemas import SessionCreate
from doorfolio.database import DbSession
from doorfolio.errors import RateLimitedError
from doorfolio.mail.dependencies import send_mail_after_commit
from doorfolio.pages.rendering import HTML_RESPONSE, create_page_router, render_page
from doorfolio.privacy.deletion import delete_account

router = create_page_router()


@router.get("/privacy")
async def get_privacy_page() -> HTMLResponse:
    return render_page("privacy.html")


@router.get("/delete-account")
async def get_account_deletion_page() -> HTMLResponse:
    return render_page("delete_account.html", email="", error_code=None)


@router.post(
    "/delete-account",
    dependencies=[Depends(send_mail_after_commit)],
    responses={401: HTML_RESPONSE, 429: HTML_RESPONSE},
)
async def submit_account_deletion_page(
    request: Request,
    db_session: DbSession,
    email: Annotated[str, Form()],
    password: Annotated[str, Form()],
) -> HTMLResponse:
    # The checks run here and not as dependencies, so that a refusal is shown in the form instead of as JSON.
    try:
        await limit_client_address(request, db_session)
        credentials = parse_credentials(email, password)
        account = await authenticate_account(db_session, credentials.email, credentials.password)
    except (InvalidCredentialsError, RateLimitedError) as error:
        response = render_page(
            "delete_account.html", status_code=error.status_code, email=email, error_code=error.code
        )
        response.headers.update(error.headers)
        return response

    await delete_account(db_session, account)
    return render_page("account_deleted.html")


def parse_credentials(email: str, password: str) -> SessionCreate:
    try:
        return SessionCreate(email=email, password=password)
    except ValidationError as error:
        raise InvalidCredentialsError("email or password is malformed") from error
