from typing import Annotated

from fastapi import APIRouter, Request, Response

from luxkontor.backoffice.api_keys import generate_api_key, list_api_keys, revoke_api_key, store_api_key
from luxkontor.backoffice.errors import DuplicateValueError
from luxkontor.backoffice.forms import FormState, read_form
from luxkontor.backoffice.rendering import redirect_with_flash, render_form_page
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.schemas import ApiModel, limit_text

router = APIRouter()


class ApiKeyForm(ApiModel):
    name: Annotated[str, limit_text(80, min_length=1)]


async def render_api_keys_page(
    request: Request, session: DatabaseSession, form: FormState, new_key: str | None = None
) -> Response:
    context = {"api_keys": await list_api_keys(session), "new_key": new_key}
    return render_form_page(request, "api_keys.html", form, context)


@router.get("/api-keys")
async def show_api_keys(request: Request, session: DatabaseSession) -> Response:
    return await render_api_keys_page(request, session, FormState())


@router.post("/api-keys")
async def submit_api_key(request: Request, session: DatabaseSession) -> Response:
    """Show the key in this response only. Names are unique, so a reload creates no second key."""
    fields, form = await read_form(request, ApiKeyForm)
    if fields is None:
        return await render_api_keys_page(request, session, form)
    key = generate_api_key()
    try:
        await store_api_key(session, name=fields.name, key=key)
    except DuplicateValueError:
        form.set_error(request, "name", "error_duplicate_key_name")
        return await render_api_keys_page(request, session, form)
    return await render_api_keys_page(request, session, FormState(), key)


@router.post("/api-keys/{id}/revoke")
async def submit_api_key_revocation(request: Request, session: DatabaseSession, api_key_id: PathId) -> Response:
    await revoke_api_key(session, api_key_id)
    return redirect_with_flash(request, "/backoffice/api-keys", "api_key_revoked")
