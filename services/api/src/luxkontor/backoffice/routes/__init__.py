from fastapi import APIRouter, Depends

from luxkontor.backoffice.dependencies import require_staff
from luxkontor.backoffice.erp.routes import router as erp_router
from luxkontor.backoffice.routes import (
    account,
    api_keys,
    companies,
    customers,
    imports,
    news,
    orders,
    product_media,
    products,
    refunds,
    sign_in,
)
from luxkontor.backoffice.task_counts import load_task_counts

# Every route of this router requires a staff session and, except for GET, a CSRF token.
staff_router = APIRouter(
    prefix="/backoffice", dependencies=[Depends(require_staff), Depends(load_task_counts)], include_in_schema=False
)
staff_router.include_router(orders.router)
staff_router.include_router(refunds.router)
staff_router.include_router(customers.router)
staff_router.include_router(companies.router)
staff_router.include_router(products.router)
staff_router.include_router(product_media.router)
staff_router.include_router(imports.router)
staff_router.include_router(news.router)
staff_router.include_router(api_keys.router)
staff_router.include_router(account.router)

router = APIRouter()
router.include_router(erp_router)
router.include_router(sign_in.router)
router.include_router(staff_router)
