import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from luxkontor.realtime.events import ChangeEvent

MAX_QUEUED_MESSAGE_COUNT = 256
SYNC_REQUIRED_MESSAGE = ChangeEvent(type="sync_required").model_dump_json()


class Subscription:
    """The topics of one socket and the messages that it has yet to send."""

    def __init__(self) -> None:
        self.topics: set[UUID] = set()
        self._queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)

    def put_message(self, message: str) -> None:
        """Queue message. On overflow, sync_required replaces the whole backlog, so a slow client misses no data."""
        if not self._queue.full():
            self._queue.put_nowait(message)
            return
        while not self._queue.empty():
            self._queue.get_nowait()
        self._queue.put_nowait(SYNC_REQUIRED_MESSAGE)

    async def get_message(self) -> str:
        return await self._queue.get()


class EventHub:
    """Routes the events that this process receives to the subscriptions of its open sockets."""

    def __init__(self) -> None:
        self._subscriptions_by_topic: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_topics(self, topics: set[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        self.replace_topics(subscription, topics)
        try:
            yield subscription
        finally:
            self.replace_topics(subscription, set())

    def replace_topics(self, subscription: Subscription, topics: set[UUID]) -> None:
        for topic in subscription.topics - topics:
            self._subscriptions_by_topic[topic].remove(subscription)
            if not self._subscriptions_by_topic[topic]:
                del self._subscriptions_by_topic[topic]
        for topic in topics:
            self._subscriptions_by_topic[topic].add(subscription)
        subscription.topics = topics

    def dispatch_message(self, topic: UUID, message: str) -> None:
        for subscription in self._subscriptions_by_topic.get(topic, ()):
            subscription.put_message(message)

    def broadcast_message(self, message: str) -> None:
        for subscription in {item for items in self._subscriptions_by_topic.values() for item in items}:
            subscription.put_message(message)
