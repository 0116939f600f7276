from fastapi import APIRouter

from luxkontor.notifications.routes import inbox, socket

router = APIRouter(tags=["notifications"])
router.include_router(inbox.router)
router.include_router(socket.router)
