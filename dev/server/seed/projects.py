"""The projects of the test login customer, saved through the real service with the clock set back."""

import json
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.fixed_values import BOLLARD, DOWNLIGHT, HIGH_BAY, PANEL
from luxkontor.accounts.models import User
from luxkontor.database import get_current_time
from luxkontor.pricing.service import price_active_variants
from luxkontor.projects.changes import apply_project_change
from luxkontor.projects.models import ProjectEventType, ProjectStatus
from luxkontor.projects.schemas import NewProjectEvent, ProjectChangeRequest, ProjectFields, ProjectItemFields

EVENT_INTERVAL = timedelta(minutes=4)

# The detail has the form of the app's ProjectChange.
HistoryEntry = tuple[ProjectEventType, dict[str, object]]


@dataclass(frozen=True, kw_only=True)
class ProjectTemplate:
    name: str
    client_name: str
    site: str
    notes: str = ""
    status: ProjectStatus
    time_since_last_edit: timedelta
    # The quantities of each room, by article number.
    rooms: dict[str, dict[str, int]]


PROJECTS = [
    ProjectTemplate(
        name="Lagerhalle West",
        client_name="Beispiel Logistik GmbH",
        site="Am Musterhafen 18, 21079 Hamburg",
        notes="Montagehöhe 9 m. Die Hubbühne stellt der Kunde.",
        status=ProjectStatus.QUOTED,
        time_since_last_edit=timedelta(days=4),
        rooms={
            "Halle": {HIGH_BAY: 18, "EX-030-865-WH": 4},
            "Laderampe": {"FR-150-840-GY": 8, "FL-100-840-AN": 2},
            "Meisterbüro": {PANEL: 6, DOWNLIGHT: 2},
        },
    ),
    ProjectTemplate(
        name="Parkplatz Nord",
        client_name="Muster Immobilien KG",
        site="Beispielring 40, 22415 Hamburg",
        notes="Die vorhandenen Masten bleiben stehen. Zopfmaß vor der Bestellung prüfen.",
        status=ProjectStatus.QUOTED,
        time_since_last_edit=timedelta(days=1),
        rooms={
            "Stellplätze": {"SL-060-840-GY": 8, "SL-090-840-GY": 2, "FL-150-840-AN": 2},
            "Zufahrt": {"SL-040-840-GY": 3, "BL-100-830-AN": 4, "FL-050-840-AN": 1},
            "Gehweg": {BOLLARD: 6, "GR-120-830-SI": 8},
            "Eingang": {"WL-180-830-AN": 4, "GR-080-830-SI": 4, DOWNLIGHT: 4},
            "Fahrradunterstand": {"FR-120-840-GY": 4, "WL-140-830-AN": 2, "FL-030-840-AN": 1},
        },
    ),
    ProjectTemplate(
        name="Büro 2. OG",
        client_name="Kanzlei Beispiel & Partner",
        site="Musterallee 5, 20354 Hamburg",
        status=ProjectStatus.DRAFT,
        time_since_last_edit=timedelta(minutes=20),
        rooms={"Flur": {DOWNLIGHT: 3}, "Besprechung": {PANEL: 2}},
    ),
]


async def seed_projects(session: AsyncSession, owner: User) -> None:
    for template in PROJECTS:
        project = ProjectFields(
            id=uuid4(),
            name=template.name,
            client_name=template.client_name,
            site=template.site,
            notes=template.notes,
            status=template.status,
            items=await _create_items(session, owner, template),
        )
        with time_machine.travel(get_current_time() - template.time_since_last_edit):
            events = _create_events(_list_history_entries(project))
            change = ProjectChangeRequest(change_id="seed", base_revision=0, project=project, events=events)
            await apply_project_change(session, owner.id, change)


async def _create_items(session: AsyncSession, owner: User, template: ProjectTemplate) -> list[ProjectItemFields]:
    article_nos = [article_no for quantities in template.rooms.values() for article_no in quantities]
    price_list_id = owner.company.price_list_id if owner.company else None
    variants = await price_active_variants(session, article_nos, price_list_id=price_list_id, language=owner.language)
    return [
        ProjectItemFields(
            id=uuid4(),
            variant_id=variants[article_no].variant_id,
            quantity=quantity,
            room=room,
            unit_price_snapshot=variants[article_no].unit_net,
        )
        for room, quantities in template.rooms.items()
        for article_no, quantity in quantities.items()
    ]


def _list_history_entries(project: ProjectFields) -> list[HistoryEntry]:
    """The first item is added with the quantity 1, which is corrected after the others have been added."""
    first_item, *other_items = project.items
    entries: list[HistoryEntry] = [
        (ProjectEventType.CREATED, {"kind": "created"}),
        (ProjectEventType.ITEM_ADDED, _describe_item_change("itemAdded", first_item, 0, 1)),
    ]
    for item in other_items:
        entries.append((ProjectEventType.ITEM_ADDED, _describe_item_change("itemAdded", item, 0, item.quantity)))
    correction = _describe_item_change("quantity", first_item, 1, first_item.quantity)
    entries.append((ProjectEventType.ITEM_CHANGED, correction))
    if project.status is ProjectStatus.QUOTED:
        entries.append((ProjectEventType.EXPORTED, {"kind": "pdfExported"}))
        entries.append((ProjectEventType.STATUS_CHANGED, {"kind": "status", "from": "draft", "to": "quoted"}))
    return entries


def _describe_item_change(
    kind: str, item: ProjectItemFields, old_quantity: int, new_quantity: int
) -> dict[str, object]:
    identity = {"itemId": str(item.id), "variantId": str(item.variant_id), "room": item.room}
    return {"kind": kind, **identity, "from": old_quantity, "to": new_quantity}


def _create_events(entries: list[HistoryEntry]) -> list[NewProjectEvent]:
    """The last event has the current time."""
    start_time = get_current_time() - len(entries) * EVENT_INTERVAL
    return [
        NewProjectEvent(type=event_type, detail=json.dumps(detail), at=start_time + number * EVENT_INTERVAL)
        for number, (event_type, detail) in enumerate(entries, start=1)
    ]
