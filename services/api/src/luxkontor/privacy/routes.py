from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.privacy import deletion_page
from luxkontor.privacy.deletion import delete_user_data
from luxkontor.privacy.export import export_user_data
from luxkontor.privacy.schemas import DataExport, LegalLinks

router = APIRouter(tags=["privacy"])
router.include_router(deletion_page.router)


@router.get("/legal")
async def get_legal_links(settings: AppSettings) -> LegalLinks:
    """Return the URLs of the operator's imprint, privacy notice and terms."""
    return LegalLinks.model_validate(settings)


@router.post("/me/export")
async def export_account(session: DatabaseSession, user: CurrentUser) -> DataExport:
    """Return everything that is stored about the user, except credentials."""
    return await export_user_data(session, user)


@router.delete("/me", status_code=204)
async def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    """Cancel unpaid orders and delete the user's data. Orders stay, with no link to the user and no free text."""
    await delete_user_data(session, user.id)
