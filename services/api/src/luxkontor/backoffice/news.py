"""News for all verified users. create_notifications pushes them only to the users who opted in."""

from typing import Annotated
from uuid import UUID, uuid5

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User
from luxkontor.backoffice.customers import IS_VERIFIED
from luxkontor.backoffice.forms import FormModel
from luxkontor.backoffice.models import NewsItem
from luxkontor.database import SessionFactory
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import enqueue_job, run_due_jobs
from luxkontor.localization import Language
from luxkontor.notifications.models import NotificationKind
from luxkontor.notifications.service import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, NotificationText, create_notifications
from luxkontor.schemas import limit_text

NEWS_JOB_KIND = "news"
# A job locks the rows of its recipients, whose checkouts wait until it commits.
RECIPIENTS_PER_JOB = 250

NewsTitle = Annotated[str, limit_text(MAX_TITLE_LENGTH, min_length=1)]
NewsBody = Annotated[str, limit_text(MAX_BODY_LENGTH, min_length=1)]


class NewsDraft(FormModel):
    # Generated with the empty form.
    draft_id: UUID
    title_de: NewsTitle
    body_de: NewsBody
    title_en: NewsTitle
    body_en: NewsBody


class NewsJob(BaseModel):
    news_item_id: UUID
    user_ids: list[UUID]


async def count_news_recipients(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(IS_VERIFIED))).scalar_one()


async def publish_news(session: AsyncSession, draft: NewsDraft) -> None:
    """Store the news and queue its delivery. Repeating the call with an equal draft does nothing."""
    user_ids = list(await session.scalars(select(User.id).where(IS_VERIFIED)))
    texts = draft.model_dump(by_alias=False, exclude={"draft_id"})
    news_item_id = await session.scalar(
        insert(NewsItem)
        .values(id=uuid5(draft.draft_id, draft.model_dump_json()), recipient_count=len(user_ids), **texts)
        .on_conflict_do_nothing()
        .returning(NewsItem.id)
    )
    if news_item_id is None:
        return
    for start_index in range(0, len(user_ids), RECIPIENTS_PER_JOB):
        batch = user_ids[start_index : start_index + RECIPIENTS_PER_JOB]
        enqueue_job(session, NEWS_JOB_KIND, NewsJob(news_item_id=news_item_id, user_ids=batch))


async def deliver_queued_news(session_factory: SessionFactory) -> None:
    await run_due_jobs(session_factory, NEWS_JOB_KIND, _deliver_batch)


async def _deliver_batch(session: AsyncSession, job: Job) -> None:
    payload = NewsJob.model_validate(job.payload)
    news_item = await session.get_one(NewsItem, payload.news_item_id)
    texts = {
        Language.DE: NotificationText(news_item.title_de, news_item.body_de),
        Language.EN: NotificationText(news_item.title_en, news_item.body_en),
    }
    await create_notifications(session, user_ids=payload.user_ids, kind=NotificationKind.NEWS, texts=texts)
