from decimal import Decimal

import pytest

from luxkontor.mail.sender import Mail
from luxkontor.mail.service import enqueue_mail
from luxkontor.projects.models import Project, ProjectItem
from tests.analytics.support import create_event, send_events
from tests.cart.support import change_cart


@pytest.fixture
def create_active_client(factory, company, create_client, session_factory):
    """Create a customer with data of every kind. Its free text contains marker, and its credentials "credential"."""

    async def create_active_client(marker):
        user = await factory.create_user(company=company, email=f"{marker}@example.com", analytics_consent=True)
        client = await create_client(user)
        variant = await factory.create_variant()

        push_token = {"installationId": marker, "platform": "ios", "token": f"credential-{marker}"}
        (await client.put("/me/push-token", json=push_token)).raise_for_status()
        (await change_cart(client, (variant.id, 2))).raise_for_status()
        (await send_events(client, create_event())).raise_for_status()
        await factory.create_order(user, reference=marker, note=marker)

        project = await factory.insert_row(Project(owner_id=user.id, name=marker, share_token=f"credential-{marker}"))
        await factory.insert_row(
            ProjectItem(
                project_id=project.id, variant_id=variant.id, quantity=3, room=marker, unit_price_snapshot=Decimal(80)
            )
        )
        async with session_factory.begin() as session:
            enqueue_mail(session, Mail(recipient=user.email, subject="", text="credential", html=""), user_id=user.id)
        return client

    return create_active_client
