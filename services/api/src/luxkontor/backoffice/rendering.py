"""Staff pages, and the flash message that a page shows once after a redirect."""

from collections.abc import Mapping

from fastapi import Request, Response
from fastapi.responses import RedirectResponse

from luxkontor.backoffice.forms import FormState
from luxkontor.localization import load_messages
from luxkontor.pages.cookies import set_cookie
from luxkontor.pages.rendering import render_page

FLASH_COOKIE_NAME = "flash"
FLASH_LIFETIME_SECONDS = 60


def redirect_with_flash(request: Request, path: str, flash_name: str) -> Response:
    """Redirect to path, which shows the message backoffice.flash_<flash_name>. The suffix _error marks a failure."""
    response = RedirectResponse(path, status_code=303)
    set_cookie(request, response, FLASH_COOKIE_NAME, flash_name, max_age=FLASH_LIFETIME_SECONDS)
    return response


def render_staff_page(
    request: Request, template_name: str, context: Mapping[str, object], *, status_code: int = 200
) -> Response:
    """Render a template that extends layout.html. template_name is relative to backoffice/templates."""
    flash_key = f"flash_{request.cookies.get(FLASH_COOKIE_NAME, '')}"
    has_flash = flash_key in load_messages("backoffice")
    page_context = {"flash_key": flash_key if has_flash else None, **context}
    response = render_page(request, f"backoffice/templates/{template_name}", page_context, status_code=status_code)
    if has_flash:
        response.delete_cookie(FLASH_COOKIE_NAME)
    return response


def render_form_page(request: Request, template_name: str, form: FormState, context: Mapping[str, object]) -> Response:
    status_code = 422 if form.errors else 200
    return render_staff_page(request, template_name, {"form": form, **context}, status_code=status_code)
