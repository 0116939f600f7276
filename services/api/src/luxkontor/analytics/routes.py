from fastapi import APIRouter

from luxkontor.accounts.dependencies import OptionalUser
from luxkontor.accounts.rate_limits import ClientRateLimiter, RateLimit
from luxkontor.analytics.schemas import AnalyticsBatch
from luxkontor.analytics.service import store_events
from luxkontor.database import DatabaseSession

GUEST_BATCH_LIMIT = RateLimit(name="guest_events", max_attempts_per_client=600)

router = APIRouter(tags=["analytics"])


# The empty security requirement marks the access token as optional.
@router.post("/events", status_code=204, openapi_extra={"security": [{}]})
async def record_events(
    session: DatabaseSession, rate_limiter: ClientRateLimiter, user: OptionalUser, body: AnalyticsBatch
) -> None:
    """Store usage events. A guest's are anonymous. A user without analyticsConsent gets 403 consent_required."""
    if user is None:
        await rate_limiter.record_attempt(GUEST_BATCH_LIMIT)
    await store_events(session, user, body.events)
