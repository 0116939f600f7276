import pytest
from sqlalchemy import func, select

from luxkontor.accounts.cleanup import delete_expired_account_data
from luxkontor.accounts.models import AccountLink, AuthorizationCode, LoginSession, RateLimitCounter, User
from tests.accounts.flows import submit_registration, submit_sign_in


async def count_rows_after_cleanup(session_factory, model):
    await delete_expired_account_data(session_factory)
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "lifetime", "expected_counts"),
    [
        (AuthorizationCode, {"minutes": 10}, (1, 0)),
        (RateLimitCounter, {"minutes": 15}, (3, 0)),
        (AccountLink, {"hours": 24}, (1, 0)),
        (User, {"days": 7}, (2, 1)),
        (LoginSession, {"days": 90}, (1, 0)),
    ],
)
async def test_rows_are_deleted_after_their_lifetime(
    customer_client, customer, session_factory, deliver_mail, advance_time, model, lifetime, expected_counts
):
    await submit_sign_in(customer_client, customer.email)
    await submit_registration(customer_client)
    await deliver_mail()
    initial_count = await count_rows_after_cleanup(session_factory, model)

    advance_time(**lifetime)

    assert (initial_count, await count_rows_after_cleanup(session_factory, model)) == expected_counts


async def test_unverified_user_with_a_valid_link_is_kept(anonymous_client, session_factory, deliver_mail, advance_time):
    await submit_registration(anonymous_client)
    await deliver_mail()
    advance_time(days=8)

    await submit_registration(anonymous_client)
    await deliver_mail()

    assert await count_rows_after_cleanup(session_factory, User) == 1
