import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID


class EventHub:
    """Routes the events that this process receives to the queues of its open sockets."""

    def __init__(self) -> None:
        self._queues_by_topic: dict[UUID, set[asyncio.Queue[str]]] = defaultdict(set)

    @contextmanager
    def subscribe_topics(self, topics: Sequence[UUID]) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue()
        for topic in topics:
            self._queues_by_topic[topic].add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self._queues_by_topic[topic].discard(queue)
                if not self._queues_by_topic[topic]:
                    del self._queues_by_topic[topic]

    def dispatch_message(self, topic: UUID, message: str) -> None:
        for queue in self._queues_by_topic.get(topic, ()):
            queue.put_nowait(message)

    def broadcast_message(self, message: str) -> None:
        for queue in {queue for queues in self._queues_by_topic.values() for queue in queues}:
            queue.put_nowait(message)
