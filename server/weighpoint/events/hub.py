"""Routes database notifications to the sockets of one API worker."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from weighpoint.auth.sessions import Caller

AGENT_CHANGED = "agent_changed"
RATES_CHANGED = "rates_changed"
AUTH_SESSION_ENDED = "auth_session_ended"

EventQueue = asyncio.Queue[str]


class EventHub:
    """A topic, as the triggers send it, is an event type with an optional `:<ID>` suffix."""

    def __init__(self) -> None:
        self.queues_by_topic: defaultdict[str, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[EventQueue]:
        """Yield a queue of the types of the events that concern `caller`."""
        topics = (
            f"{AGENT_CHANGED}:{caller.agent_id}",
            f"{AUTH_SESSION_ENDED}:{caller.auth_session_id}",
            RATES_CHANGED,
        )
        queue = EventQueue()
        for topic in topics:
            self.queues_by_topic[topic].add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self.queues_by_topic[topic].remove(queue)
                if not self.queues_by_topic[topic]:
                    del self.queues_by_topic[topic]

    def publish(self, topic: str) -> None:
        event_type = topic.partition(":")[0]
        for queue in self.queues_by_topic.get(topic, ()):
            queue.put_nowait(event_type)

    def publish_all_changes(self) -> None:
        """Make every app refetch, because notifications may have been missed."""
        for topic in self.queues_by_topic:
            if not topic.startswith(AUTH_SESSION_ENDED):
                self.publish(topic)
