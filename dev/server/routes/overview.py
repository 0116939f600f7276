from pathlib import Path

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, FileSystemLoader, PackageLoader
from sqlalchemy import select

from dev.server.accounts import ACCOUNTS, TEST_PASSWORD
from dev.server.seed.labels import create_sample_labels
from dev.server.staff import ERP_API_KEY, STAFF_EMAIL
from luxkontor.accounts.models import Company, User, UserRole
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.localization import Language
from luxkontor.orders.models import Order
from luxkontor.orders.state_machine import ALLOWED_TRANSITIONS
from luxkontor.pages.rendering import get_template_environment

MAX_ROW_COUNT = 30
TEMPLATES = get_template_environment(Language.EN).overlay(
    loader=ChoiceLoader([FileSystemLoader(Path(__file__).parent / "templates"), PackageLoader("luxkontor", "")])
)


async def show_overview(request: Request, session: DatabaseSession, settings: AppSettings) -> HTMLResponse:
    orders = select(Order, Company.name).join(Company).order_by(Order.number.desc())
    pending_users = select(User).filter_by(role=UserRole.PENDING, rejected_at=None).order_by(User.created_at.desc())
    html = TEMPLATES.get_template("overview.html").render(
        accounts=ACCOUNTS,
        password=TEST_PASSWORD,
        staff_email=STAFF_EMAIL,
        erp_api_key=ERP_API_KEY,
        labels=create_sample_labels(settings.public_url),
        orders=(await session.execute(orders.limit(MAX_ROW_COUNT))).all(),
        transitions=ALLOWED_TRANSITIONS,
        pending_users=(await session.scalars(pending_users.limit(MAX_ROW_COUNT))).all(),
        mails=request.app.state.fake_mail_service.messages[-MAX_ROW_COUNT:],
        pushes=request.app.state.fake_push_gateway.notifications[-MAX_ROW_COUNT:],
    )
    return HTMLResponse(html, headers={"Cache-Control": "no-store"})
