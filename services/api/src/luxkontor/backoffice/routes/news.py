from typing import Annotated, Literal
from uuid import uuid4

from fastapi import APIRouter, Form, Query, Request, Response
from sqlalchemy import select

from luxkontor.backoffice.forms import FormState, read_form
from luxkontor.backoffice.listing import ListQuery, read_list_page
from luxkontor.backoffice.models import NewsItem
from luxkontor.backoffice.news import NewsDraft, count_news_recipients, publish_news
from luxkontor.backoffice.rendering import redirect_with_flash, render_form_page, render_staff_page
from luxkontor.database import DatabaseSession
from luxkontor.notifications.service import MAX_BODY_LENGTH, MAX_TITLE_LENGTH

router = APIRouter()


def render_news_editor(request: Request, form: FormState) -> Response:
    context = {"max_title_length": MAX_TITLE_LENGTH, "max_body_length": MAX_BODY_LENGTH}
    return render_form_page(request, "news/new.html", form, context)


@router.get("/news")
async def show_news(request: Request, session: DatabaseSession, query: Annotated[ListQuery, Query()]) -> Response:
    page = await read_list_page(session, select(NewsItem).order_by(NewsItem.created_at.desc()), query.page)
    return render_staff_page(request, "news/list.html", {"page": page})


@router.get("/news/new")
async def show_news_editor(request: Request) -> Response:
    return render_news_editor(request, FormState({"draftId": uuid4()}))


@router.post("/news/new")
async def submit_news(
    request: Request, session: DatabaseSession, step: Annotated[Literal["edit", "preview", "send"], Form()]
) -> Response:
    draft, form = await read_form(request, NewsDraft)
    if draft is None or step == "edit":
        return render_news_editor(request, form)
    if step == "preview":
        context = {"draft": draft, "recipient_count": await count_news_recipients(session)}
        return render_staff_page(request, "news/preview.html", context)
    await publish_news(session, draft)
    return redirect_with_flash(request, "/backoffice/news", "news_sent")
