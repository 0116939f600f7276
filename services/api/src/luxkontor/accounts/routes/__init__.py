from fastapi import APIRouter

from luxkontor.accounts.routes import addresses, link_page, link_request_pages, profile, sign_in_page, tokens

router = APIRouter(tags=["accounts"])
router.include_router(profile.router)
router.include_router(addresses.router)
router.include_router(tokens.router)
router.include_router(sign_in_page.router)
router.include_router(link_request_pages.router)
router.include_router(link_page.router)
