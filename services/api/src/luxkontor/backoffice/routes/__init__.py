from fastapi import APIRouter, Depends

from luxkontor.backoffice.dependencies import require_staff
from luxkontor.backoffice.routes import account, sign_in

# Every route of this router requires a staff session and, except for GET, a CSRF token.
staff_router = APIRouter(prefix="/backoffice", dependencies=[Depends(require_staff)], include_in_schema=False)
staff_router.include_router(account.router)

router = APIRouter()
router.include_router(sign_in.router)
router.include_router(staff_router)
