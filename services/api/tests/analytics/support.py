from uuid import uuid4

from luxkontor.database import get_current_time


def create_event(**fields):
    return {"id": str(uuid4()), "name": "product_viewed", "at": get_current_time().isoformat()} | fields


async def send_events(client, *events):
    return await client.post("/events", json={"events": events})
