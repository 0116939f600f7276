"""What the holder of a share link may see of a project."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company, User
from luxkontor.catalog.models import Product, Variant
from luxkontor.errors import NotFoundError
from luxkontor.pricing.rules import calculate_totals
from luxkontor.projects.models import Project, ProjectItem
from luxkontor.projects.schemas import SharedItem, SharedProjectResponse, SharedTotals
from luxkontor.tokens import TOKEN_PATTERN

ITEMS_STATEMENT = (
    select(
        ProjectItem.variant_id,
        ProjectItem.quantity,
        ProjectItem.room,
        Variant.article_no,
        Variant.attributes,
        Product.name_de,
        Product.name_en,
        Product.thumbnail_url,
        and_(Variant.active, Product.active).label("active"),
        func.coalesce(Variant.attributes["wattage"], Product.specs["wattage"]["value"]).label("wattage"),
    )
    .join_from(ProjectItem, Variant)
    .join(Product)
    .order_by(ProjectItem.sort)
)


@dataclass
class RoomGroup:
    room: str | None
    items: list[SharedItem] = field(default_factory=list)
    load_watts: float = 0


async def read_shared_project(
    session: AsyncSession, token: str, *, viewer_company_id: UUID | None
) -> SharedProjectResponse:
    project, company = await _get_shared_project(session, token)
    statement = ITEMS_STATEMENT.where(ProjectItem.project_id == project.id)
    totals = None
    if company is not None and company.id == viewer_company_id:
        rows = (await session.execute(statement.add_columns(ProjectItem.unit_price_snapshot))).all()
        amounts = calculate_totals((row.unit_price_snapshot * row.quantity for row in rows), company.vat_rate)
        totals = SharedTotals(net=amounts.net, vat=amounts.vat, gross=amounts.gross, vat_rate=float(company.vat_rate))
    else:
        rows = (await session.execute(statement)).all()
    return SharedProjectResponse(
        name=project.name,
        company_name=company.name if company else None,
        client_name=project.client_name,
        site=project.site,
        updated_at=project.updated_at,
        items=[SharedItem.model_validate(row) for row in rows],
        totals=totals,
    )


def group_by_room(items: list[SharedItem]) -> list[RoomGroup]:
    """Group items in the order in which their rooms first appear. Items without a room come last."""
    groups: dict[str | None, RoomGroup] = {}
    for item in items:
        group = groups.setdefault(item.room, RoomGroup(item.room))
        group.items.append(item)
        group.load_watts += (item.wattage or 0) * item.quantity
    return sorted(groups.values(), key=lambda group: group.room is None)


async def _get_shared_project(session: AsyncSession, token: str) -> tuple[Project, Company | None]:
    statement = select(Project, Company).join_from(Project, User).outerjoin(Company).where(Project.share_token == token)
    row = (await session.execute(statement)).first() if TOKEN_PATTERN.fullmatch(token) else None
    if row is None:
        raise NotFoundError("share link", token[:64])
    return row.Project, row.Company
