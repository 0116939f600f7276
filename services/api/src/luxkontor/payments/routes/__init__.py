from fastapi import APIRouter

from luxkontor.payments.routes import availability, pages, webhook

router = APIRouter(tags=["payments"])
router.include_router(availability.router)
router.include_router(pages.router)
router.include_router(webhook.router)
