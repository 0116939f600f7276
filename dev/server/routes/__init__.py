from fastapi import APIRouter

from dev.server.routes import analytics, events, orders, overview, users

router = APIRouter(prefix="/dev", include_in_schema=False)
router.add_api_route("", overview.show_overview)
router.include_router(users.router)
router.include_router(orders.router)
router.include_router(analytics.router)
router.include_router(events.router)
