from fastapi import APIRouter

from luxkontor.notifications.routes import inbox, push_tokens, settings, socket

router = APIRouter(tags=["notifications"])
router.include_router(inbox.router)
router.include_router(push_tokens.router)
router.include_router(settings.router)
router.include_router(socket.router)
