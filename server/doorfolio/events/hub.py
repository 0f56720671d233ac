"""Routes events to the sockets of this worker. Each socket has its own queue, so none waits for another."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from doorfolio.events.publisher import Event, EventType

MAX_QUEUED_EVENTS = 100


class Resync:
    """Replaces events that were lost: the client has to refetch everything."""


EventQueue = asyncio.Queue[Event | Resync]
# A session id, an agent id or a city key.
Topic = UUID | str


def get_topic(event: Event) -> Topic | None:
    if event.type is EventType.SESSION_ENDED:
        return event.id
    return event.agent_id or event.city_key


def enqueue_event(queue: EventQueue, event: Event | Resync) -> None:
    """Append `event` without waiting. A full queue is replaced by one Resync, which bounds its memory."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(Resync())
    else:
        queue.put_nowait(event)


class EventHub:
    def __init__(self) -> None:
        self.listener_connected = asyncio.Event()
        self.queues_by_topic: dict[Topic, set[EventQueue]] = {}

    @contextmanager
    def subscribe_to_topics(self, *topics: Topic) -> Iterator[EventQueue]:
        queue = EventQueue(MAX_QUEUED_EVENTS)
        for topic in topics:
            self.queues_by_topic.setdefault(topic, set()).add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self.queues_by_topic[topic].remove(queue)
                if not self.queues_by_topic[topic]:
                    del self.queues_by_topic[topic]

    def dispatch_event(self, event: Event) -> None:
        topic = get_topic(event)
        if topic in self.queues_by_topic:
            for queue in self.queues_by_topic[topic]:
                enqueue_event(queue, event)

    def broadcast_resync(self) -> None:
        all_queues = {queue for queues in self.queues_by_topic.values() for queue in queues}
        for queue in all_queues:
            enqueue_event(queue, Resync())


event_hub = EventHub()
