from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.server.accounts import (
    ACCOUNTS,
    INSTALLER_COMPANY,
    AccountName,
    create_company,
    create_user,
    ensure_account,
    get_seeded_company,
)
from luxkontor.accounts.login_sessions import create_login_session
from luxkontor.accounts.models import Company
from luxkontor.accounts.schemas import TokenPair, UserResponse
from luxkontor.accounts.service import get_user_for_update
from luxkontor.backoffice.approvals import approve_user, withdraw_approval
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.schemas import ApiModel

router = APIRouter()


class SessionRequest(ApiModel):
    account: AccountName


class AccountCopyRequest(ApiModel):
    account: AccountName
    company_id: UUID | None = None


@router.post("/sessions")
async def create_account_session(session: DatabaseSession, settings: AppSettings, body: SessionRequest) -> TokenPair:
    user = await ensure_account(session, body.account)
    return await create_login_session(session, settings.secret_key, user.id)


@router.post("/users")
async def copy_account(session: DatabaseSession, body: AccountCopyRequest) -> UserResponse:
    """Copy a test login, with a company of its own unless companyId is set, so that tests share no data."""
    template = ACCOUNTS[body.account]
    key_prefix = f"{uuid4().hex[:8]}-"
    company = None
    if body.company_id:
        company = await session.get_one(Company, body.company_id)
    elif template.company:
        company = await create_company(session, template.company, key_prefix=key_prefix)
    return UserResponse.model_validate(await create_user(session, template, company, key_prefix=key_prefix))


@router.post("/users/{id}/sessions")
async def create_user_session(session: DatabaseSession, settings: AppSettings, user_id: PathId) -> TokenPair:
    user = await get_user_for_update(session, user_id)
    return await create_login_session(session, settings.secret_key, user.id)


@router.post("/users/{id}/approve", status_code=204)
async def approve_as_installer(session: DatabaseSession, user_id: PathId) -> None:
    company = await get_seeded_company(session, INSTALLER_COMPANY)
    await approve_user(session, user_id=user_id, company_id=company.id)


@router.post("/users/{id}/withdraw-approval", status_code=204)
async def withdraw_user_approval(session: DatabaseSession, user_id: PathId) -> None:
    await withdraw_approval(session, user_id)
