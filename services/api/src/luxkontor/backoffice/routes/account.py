from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from luxkontor.backoffice.routes.sign_in import SIGN_IN_PATH
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, end_staff_session
from luxkontor.database import DatabaseSession

router = APIRouter()


@router.post("/sign-out")
async def sign_out_staff_member(request: Request, session: DatabaseSession) -> Response:
    await end_staff_session(session, request.cookies[SESSION_COOKIE_NAME])
    response = RedirectResponse(SIGN_IN_PATH, status_code=303)
    response.delete_cookie(SESSION_COOKIE_NAME)
    return response
