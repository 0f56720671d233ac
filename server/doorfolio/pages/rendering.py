"""Public HTML pages, shown in the app's WebView or a browser. They load no script and no external file."""

import base64
import hashlib
from importlib.resources import files

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, Response
from jinja2 import Environment, PackageLoader, StrictUndefined
from markdown_it import MarkdownIt

from doorfolio.config import get_settings

STYLESHEET = files("doorfolio.pages").joinpath("page.css").read_text(encoding="utf-8")
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; img-src 'self' data:; "
        "form-action 'self'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

HTML_RESPONSE = {"content": {"text/html": {"schema": {"type": "string"}}}}

templates = Environment(loader=PackageLoader("doorfolio.pages"), autoescape=True, undefined=StrictUndefined)
# With html=False raw HTML is escaped, so templates can mark the filter's output as safe.
templates.filters["markdown"] = MarkdownIt("commonmark", {"html": False}).enable("table").render


def render_page(template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    settings = get_settings()
    html = templates.get_template(template_name).render(
        stylesheet=STYLESHEET,
        operations_email=settings.operations_email,
        operations_phone=settings.operations_phone,
        **context,
    )
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def create_page_router() -> APIRouter:
    # With HTMLResponse as the response class, OpenAPI would declare the JSON errors as HTML too.
    return APIRouter(
        tags=["pages"],
        default_response_class=Response,
        responses={200: HTML_RESPONSE},
    )
