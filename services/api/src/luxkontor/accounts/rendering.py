from fastapi import Request, Response

from luxkontor.accounts.authorization import Authorization, build_page_query, get_csp_source
from luxkontor.errors import ApiError
from luxkontor.pages.forms import InvalidFormError, read_form_values
from luxkontor.pages.rendering import get_page_language, render_page


async def render_account_page(
    request: Request,
    template_name: str,
    authorization: Authorization | None = None,
    *,
    error: ApiError | None = None,
    **context: object,
) -> Response:
    """Render a page whose links keep authorization. With error, the form shows it and keeps the submitted values."""
    form_state = {
        "submitted_values": await read_form_values(request),
        "field_errors": error.field_errors if isinstance(error, InvalidFormError) else {},
        "error_code": error.code if error else None,
    }
    page_query = build_page_query(authorization, get_page_language(request))
    return render_page(
        request,
        template_name,
        {"form": form_state, "authorization": authorization, "page_query": page_query, **context},
        status_code=error.status_code if error else 200,
        form_redirect_sources=[get_csp_source(authorization)] if authorization else [],
    )
