from uuid import uuid4

from doorfolio.events.hub import MAX_QUEUED_EVENTS, EventHub, Resync
from doorfolio.events.publisher import Event, EventType


def build_city_event():
    return Event(type=EventType.PROPERTY_CHANGED, id=uuid4(), city_key="helsinki")


def test_overflow_replaces_the_queued_events_with_one_resync():
    hub = EventHub()

    with hub.subscribe_to_topics("helsinki") as queue:
        for _ in range(MAX_QUEUED_EVENTS + 1):
            hub.dispatch_event(build_city_event())

    assert queue.qsize() == 1
    assert isinstance(queue.get_nowait(), Resync)


def test_full_queue_does_not_affect_another_subscriber():
    hub = EventHub()
    events = [build_city_event() for _ in range(2 * MAX_QUEUED_EVENTS)]
    received_events = []

    with hub.subscribe_to_topics("helsinki"), hub.subscribe_to_topics("helsinki") as consumed_queue:
        for event in events:
            hub.dispatch_event(event)
            received_events.append(consumed_queue.get_nowait())

    assert received_events == events


def test_subscriber_of_several_topics_gets_one_resync():
    hub = EventHub()

    with hub.subscribe_to_topics(uuid4(), "helsinki") as queue:
        hub.broadcast_resync()

    assert queue.qsize() == 1


def test_ended_subscription_leaves_no_topic():
    hub = EventHub()

    with hub.subscribe_to_topics(uuid4(), "helsinki"):
        pass

    assert hub.queues_by_topic == {}
