"""A local SMTP server that prints each mail, delivers none, and lists them at GET /messages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from typing import Annotated

import typer
import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from pydantic import BaseModel

HOST = "127.0.0.1"


class ReceivedMail(BaseModel):
    to: str
    subject: str
    body: str


class MailRecorder:
    """An aiosmtpd handler that keeps every mail in memory, oldest first."""

    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject = str(message["Subject"])
        body = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.messages.append(ReceivedMail(to=recipient, subject=subject, body=body))
            print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)
        return "250 OK"


def create_app(smtp_port: int) -> FastAPI:
    recorder = MailRecorder()

    @asynccontextmanager
    async def run_smtp_server(app: FastAPI) -> AsyncIterator[None]:
        controller = Controller(recorder, hostname=HOST, port=smtp_port)
        controller.start()
        yield
        controller.stop()

    app = FastAPI(lifespan=run_smtp_server, openapi_url=None)

    @app.get("/messages")
    async def list_messages(to: str | None = None) -> list[ReceivedMail]:
        return [mail for mail in recorder.messages if to is None or mail.to.lower() == to.lower()]

    return app


def run_mail_sink(
    smtp_port: Annotated[int, typer.Option()], http_port: Annotated[int, typer.Option()]
) -> None:
    uvicorn.run(create_app(smtp_port), host=HOST, port=http_port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_mail_sink)
