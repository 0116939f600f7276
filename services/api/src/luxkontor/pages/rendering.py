"""Renders Jinja templates. A template name is relative to the package: "accounts/templates/sign_in.html"."""

from collections.abc import Mapping, Sequence
from functools import cache, partial
from pathlib import Path

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from luxkontor.localization import (
    Language,
    format_date,
    format_datetime,
    format_money,
    format_number,
    translate_message,
)
from luxkontor.pages.cookies import set_cookie
from luxkontor.pages.csrf import create_csrf_token, get_csrf_cookie, set_csrf_cookie

STATIC_DIRECTORY = Path(__file__).parent / "static"
LANGUAGE_PARAMETER = "language"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'"
)


@cache
def get_template_environment(language: Language) -> Environment:
    environment = Environment(
        loader=PackageLoader("luxkontor", ""),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals.update(
        language=language,
        t=partial(translate_message, language),
        format_money=partial(format_money, language),
        format_number=partial(format_number, language),
        format_date=partial(format_date, language),
        format_datetime=partial(format_datetime, language),
    )
    return environment


def render_template(template_name: str, language: Language, context: Mapping[str, object]) -> str:
    return get_template_environment(language).get_template(template_name).render(context)


def get_page_language(request: Request) -> Language:
    """Return the first supported language of ?language=, the language cookie and Accept-Language."""
    candidates = [
        request.query_params.get(LANGUAGE_PARAMETER, ""),
        request.cookies.get(LANGUAGE_PARAMETER, ""),
        *(tag.strip()[:2].lower() for tag in request.headers.get("accept-language", "").split(",")),
    ]
    return next((Language(candidate) for candidate in candidates if candidate in list(Language)), Language.DE)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object] | None = None,
    *,
    status_code: int = 200,
    form_redirect_sources: Sequence[str] = (),
) -> HTMLResponse:
    """Render a page. form_redirect_sources lists the CSP sources to which its forms may redirect."""
    language = get_page_language(request)
    csrf_cookie = get_csrf_cookie(request)
    page_context = {
        "request": request,
        "settings": request.app.state.settings,
        "csrf_token": create_csrf_token(request, csrf_cookie),
        **(context or {}),
    }
    form_action = " ".join(["'self'", *form_redirect_sources])
    response = HTMLResponse(
        render_template(template_name, language, page_context),
        status_code,
        headers={
            "Content-Security-Policy": f"{CONTENT_SECURITY_POLICY}; form-action {form_action}",
            "Cache-Control": "no-store",
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
        },
    )
    set_csrf_cookie(request, response, csrf_cookie)
    if LANGUAGE_PARAMETER in request.query_params:
        set_cookie(request, response, LANGUAGE_PARAMETER, language)
    return response
