"""The test login of the back office and the test key of the ERP API."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import get_test_password_hash
from luxkontor.backoffice.api_keys import store_api_key
from luxkontor.backoffice.models import StaffMember

STAFF_EMAIL = "staff@example.com"
ERP_API_KEY = "luxkontor-dev-erp-key"


async def seed_staff(session: AsyncSession) -> None:
    session.add(StaffMember(email=STAFF_EMAIL, password_hash=get_test_password_hash()))
    await store_api_key(session, name="Demo-ERP", key=ERP_API_KEY)
