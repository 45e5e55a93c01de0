import html
import math
from pathlib import Path
from string import Template

from fastapi.responses import HTMLResponse

from callwrap.auth.codes import CODE_LIFETIME_MINUTES
from callwrap.errors import ApiError

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
TEMPLATES = {
    path.stem: Template(path.read_text("utf-8")) for path in TEMPLATE_DIRECTORY.glob("*.html")
}
STYLESHEET = (TEMPLATE_DIRECTORY / "style.css").read_text("utf-8")
SECONDS_PER_MINUTE = 60
MINUTES_PER_HOUR = 60
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    )
}
ERROR_MESSAGES = {
    "invalid_email": "Enter your email address, like name@example.com.",
    "invalid_code": "That code isn't right. Check the email and try again.",
    "code_expired": "That code has expired. Get a new one below.",
}
DEFAULT_ERROR_MESSAGE = "Something went wrong on our side. Try again in a few minutes."


def describe_error(error: ApiError) -> str:
    if error.headers and "Retry-After" in error.headers:
        minutes = math.ceil(int(error.headers["Retry-After"]) / SECONDS_PER_MINUTE)
        hours = math.ceil(minutes / MINUTES_PER_HOUR)
        delay = f"{hours} hours" if hours > 1 else f"{minutes} min"
        return f"Too many tries. Try again in {delay}."
    return ERROR_MESSAGES.get(error.code, DEFAULT_ERROR_MESSAGE)


def render_page(template_name: str, error: ApiError | None = None, **values: str) -> HTMLResponse:
    values["error"] = describe_error(error) if error else ""
    content = TEMPLATES[template_name].substitute(
        {name: html.escape(value) for name, value in values.items()},
        code_lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    page = TEMPLATES["layout"].substitute(style=f"<style>{STYLESHEET}</style>", content=content)
    return HTMLResponse(page, error.status_code if error else 200, PAGE_HEADERS)
