"""Builders of valid rows and request bodies. Keyword arguments override the defaults."""

import base64
import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from weighpoint.agents.models import Agent
from weighpoint.auth.sessions import create_auth_session
from weighpoint.collections.models import Collection
from weighpoint.recyclers.models import LedgerEntry, Recycler


def get_time_ago(**duration):
    return datetime.now(UTC) - timedelta(**duration)


def generate_recycler_id():
    return base64.b32encode(secrets.token_bytes(10)).decode()[:12]


def build_line(**overrides):
    """A line that is worth 19 points at the default rates."""
    return {"wasteType": "plastic", "weightKg": 2.5, "grade": "B", **overrides}


def build_collection_input(recycler, captured_at=None, **overrides):
    return {
        "id": str(uuid4()),
        "recyclerId": recycler.id,
        "capturedAt": (captured_at or datetime.now(UTC)).isoformat(),
        "lines": [build_line()],
        **overrides,
    }


class Factory:
    """Commits each row that it creates."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings

    async def save(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def reload(self, row):
        """Return the stored state of a row that has an `id`."""
        async with self.session_factory() as session:
            return await session.get(type(row), row.id)

    async def create_agent(self, **overrides):
        defaults = {
            "auth_issuer": self.settings.oidc_issuer,
            "auth_subject": secrets.token_hex(8),
            "full_name": "Amina Yusuf",
            "phone": "+201001234567",
            "area": "Maadi",
            "kyc_status": "approved",
            "created_at": get_time_ago(days=365),
        }
        return await self.save(Agent(**defaults | overrides))

    async def create_token(self, agent):
        async with self.session_factory.begin() as session:
            return (await create_auth_session(session, self.settings, agent.id)).token

    async def create_headers(self, agent):
        return {"Authorization": f"Bearer {await self.create_token(agent)}"}

    async def create_recycler(self, **overrides):
        defaults = {"id": generate_recycler_id(), "display_name": "Karim Hassan"}
        return await self.save(Recycler(**defaults | overrides))

    async def create_collection(self, agent, recycler, captured_at=None, **overrides):
        """Store a collection that was synced on capture, with its award and the new balance."""
        captured_at = captured_at or datetime.now(UTC)
        defaults = {
            "id": uuid4(),
            "agent_id": agent.id,
            "recycler_id": recycler.id,
            "lines": [{"waste_type": "plastic", "weight_kg": 2.5, "grade": "B", "points": 19}],
            "total_kg": 2.5,
            "total_points": 19,
            "captured_at": captured_at,
            "submitted_captured_at": captured_at,
            "synced_at": captured_at,
            "updated_at": captured_at,
        }
        collection = await self.save(Collection(**defaults | overrides))
        async with self.session_factory.begin() as session:
            points = collection.total_points
            session.add(
                LedgerEntry(
                    recycler_id=recycler.id, collection_id=collection.id, kind="award", delta=points
                )
            )
            (await session.get_one(Recycler, recycler.id)).points_balance += points
        return collection
