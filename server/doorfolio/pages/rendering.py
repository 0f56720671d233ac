"""Public HTML pages, shown in the app's WebView or a browser. They load no script and no external file."""

import base64
import hashlib
from importlib.resources import files

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, Response
from jinja2 import Environment, PackageLoader, StrictUndefined
from markdown_it import MarkdownIt

from doorfolio.config import get_settings

PACKAGE_FILES = files("doorfolio.pages")


def build_font_face(weight: int) -> str:
    # A WebView cannot use the app's fonts, and a linked font would need CORS there.
    font_bytes = (PACKAGE_FILES / "fonts" / f"inter-latin-{weight}-normal.woff2").read_bytes()
    font_url = f"data:font/woff2;base64,{base64.b64encode(font_bytes).decode()}"
    return f"@font-face {{ font-family: Inter; font-weight: {weight}; src: url({font_url}); }}"


PAGE_CSS = (PACKAGE_FILES / "page.css").read_text(encoding="utf-8")
STYLESHEET = "\n".join([build_font_face(400), build_font_face(600), PAGE_CSS])
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; img-src 'self' data:; "
        "font-src data:; form-action 'self'; base-uri 'none'"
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
