import pytest

from luxkontor.accounts.errors import TooManyAttemptsError
from luxkontor.accounts.rate_limits import RateLimit, RateLimiter, get_client_network

LIMIT = RateLimit(name="test", max_attempts_per_email=2, max_attempts_per_client=3)


@pytest.fixture
def try_attempt(session_factory, settings):
    """Record an attempt with a new limiter, as another process would, and return whether it is allowed."""

    async def try_attempt(email="a@example.com", *, client_host="192.0.2.1", is_successful=False):
        rate_limiter = RateLimiter(session_factory, settings.secret_key, client_host)
        try:
            await rate_limiter.record_attempt(LIMIT, email)
        except TooManyAttemptsError:
            return False
        if is_successful:
            async with session_factory.begin() as session:
                await rate_limiter.record_success(session, LIMIT, email)
        return True

    return try_attempt


async def test_email_is_limited_across_clients_and_spellings(try_attempt):
    emails = ["a@example.com", "A@example.com", " a@EXAMPLE.com"]

    results = [await try_attempt(email, client_host=f"192.0.2.{index}") for index, email in enumerate(emails)]

    assert results == [True, True, False]


async def test_client_is_limited_across_emails(try_attempt):
    assert [await try_attempt(f"{index}@example.com") for index in range(4)] == [True, True, True, False]


async def test_blocked_client_does_not_use_up_the_attempts_of_an_email(try_attempt):
    for email in ["1@example.com", "2@example.com", "3@example.com", "a@example.com", "a@example.com"]:
        await try_attempt(email)

    assert await try_attempt("a@example.com", client_host="192.0.2.2") is True


async def test_successful_attempts_do_not_count(try_attempt):
    assert {await try_attempt(is_successful=True) for _ in range(5)} == {True}


async def test_success_does_not_clear_the_clients_failures(try_attempt):
    await try_attempt("1@example.com")
    await try_attempt("2@example.com")

    await try_attempt(is_successful=True)

    assert [await try_attempt("3@example.com"), await try_attempt("4@example.com")] == [True, False]


async def test_count_restarts_after_the_window(try_attempt, advance_time):
    await try_attempt()
    await try_attempt()

    advance_time(minutes=15)

    assert [await try_attempt() for _ in range(3)] == [True, True, False]


@pytest.mark.parametrize(
    ("client_host", "expected_network"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64")],
)
def test_client_network(client_host, expected_network):
    assert get_client_network(client_host) == expected_network
