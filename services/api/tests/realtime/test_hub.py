from uuid import uuid4

from luxkontor.realtime.hub import EventHub


async def test_overflow_replaces_backlog_with_sync_required():
    hub, topic = EventHub(), uuid4()

    with hub.subscribe_topics({topic}) as subscription:
        for index in range(258):
            hub.dispatch_message(topic, str(index))

    assert [await subscription.get_message() for _ in range(2)] == ['{"type":"sync_required"}', "257"]


async def test_broadcast_reaches_subscription_with_two_topics_once():
    hub = EventHub()

    with hub.subscribe_topics({uuid4(), uuid4()}) as subscription:
        hub.broadcast_message("first")
        hub.broadcast_message("second")

    assert [await subscription.get_message() for _ in range(2)] == ["first", "second"]


async def test_closed_subscription_receives_nothing():
    hub, topic = EventHub(), uuid4()
    with hub.subscribe_topics({topic}) as subscription:
        pass

    hub.dispatch_message(topic, "late")
    subscription.put_message("sentinel")

    assert await subscription.get_message() == "sentinel"
