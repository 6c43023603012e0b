"""Two verification providers with different URLs, headers, field paths and status words."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import Depends, FastAPI, HTTPException, Request

from tests.servers import serve_on_loopback

API_KEY = "fake-provider-key"


@dataclass
class FakeSession:
    reference: str
    return_url: str
    state: str
    reason: str | None = None


class FakeProvider:
    """The state that tests control. A dialect adds routes to `app` and sets `environment`."""

    def __init__(self):
        self.app = FastAPI(dependencies=[Depends(self.simulate_conditions)])
        self.environment = {}
        self.reset()

    def reset(self):
        self.sessions = {}
        self.created_count = 0
        self.request_count = 0
        self.initial_state = "open"
        self.page_origin = "https://verify.example.org"
        self.failure_status = None
        # While this event is cleared, requests get no response.
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def simulate_conditions(self):
        self.request_count += 1
        await self.is_responding.wait()
        if self.failure_status:
            raise HTTPException(self.failure_status)

    def add_session(self, reference, return_url):
        self.created_count += 1
        session_id = str(770000 + self.created_count)
        self.sessions[session_id] = FakeSession(reference, return_url, self.initial_state)
        return session_id

    def get_session(self, session_id):
        if session_id not in self.sessions:
            raise HTTPException(404)
        return self.sessions[session_id]

    def remove_session(self, session_id):
        self.get_session(session_id)
        del self.sessions[session_id]

    def set_state(self, session_id, state, reason=None):
        self.sessions[session_id].state = state
        self.sessions[session_id].reason = reason


def require_header(request, name, value):
    if request.headers.get(name) != value:
        raise HTTPException(401)


def build_status_map(status_by_state):
    return json.dumps({status: state for state, status in status_by_state.items()})


def add_flat_dialect(provider, base_url):
    status_by_state = {
        "open": "Not Started",
        "in_review": "In Review",
        "approved": "Approved",
        "declined": "Declined",
        "expired": "Abandoned",
    }

    @provider.app.post("/v2/sessions", status_code=201)
    async def create_session(request: Request, body: dict):
        require_header(request, "X-Api-Key", API_KEY)
        session_id = provider.add_session(body["customer"], body["callback"])
        return {"session_id": session_id, "url": f"{provider.page_origin}/{session_id}"}

    @provider.app.get("/v2/sessions/{session_id}/decision")
    async def get_decision(request: Request, session_id: str):
        require_header(request, "X-Api-Key", API_KEY)
        session = provider.get_session(session_id)
        status = status_by_state.get(session.state, session.state)
        return {"status": status, "comment": session.reason}

    @provider.app.delete("/v2/sessions/{session_id}", status_code=204)
    async def delete_session(request: Request, session_id: str):
        require_header(request, "X-Api-Key", API_KEY)
        provider.remove_session(session_id)

    provider.environment = {
        "KYC_CREATE_URL": f"{base_url}/v2/sessions",
        "KYC_FETCH_URL": f"{base_url}/v2/sessions/{{session_id}}/decision",
        "KYC_ERASE_URL": f"{base_url}/v2/sessions/{{session_id}}",
        "KYC_HEADERS": json.dumps({"X-Api-Key": API_KEY}),
        "KYC_CREATE_BODY": json.dumps({"customer": "{agent_id}", "callback": "{return_url}"}),
        "KYC_SESSION_ID_PATH": "session_id",
        "KYC_SESSION_URL_PATH": "url",
        "KYC_STATUS_PATH": "status",
        "KYC_REASON_PATH": "comment",
        "KYC_STATUS_MAP": build_status_map(status_by_state),
    }


def add_nested_dialect(provider, base_url):
    status_by_state = {
        "open": "awaiting_input",
        "in_review": "processing",
        "approved": "GREEN",
        "declined": "RED",
        "expired": "canceled",
    }

    @provider.app.post("/inquiries")
    async def create_inquiry(request: Request, body: dict):
        require_header(request, "Authorization", f"Bearer {API_KEY}")
        inquiry = body["data"]
        session_id = provider.add_session(inquiry["tags"][0], inquiry["redirect"]["success"])
        links = [{"href": f"{provider.page_origin}/{session_id}"}]
        return {"data": {"id": int(session_id)}, "links": links}

    @provider.app.get("/inquiries")
    async def get_inquiry(request: Request, inquiry: str):
        require_header(request, "Authorization", f"Bearer {API_KEY}")
        session = provider.get_session(inquiry)
        errors = [{"detail": session.reason}] if session.reason else []
        return {"data": {"review": {"answer": status_by_state[session.state], "errors": errors}}}

    @provider.app.post("/inquiries/{session_id}/redact")
    async def redact_inquiry(request: Request, session_id: str):
        require_header(request, "Authorization", f"Bearer {API_KEY}")
        provider.remove_session(session_id)

    body = {"data": {"level": 2, "tags": ["{agent_id}"], "redirect": {"success": "{return_url}"}}}
    provider.environment = {
        "KYC_CREATE_URL": f"{base_url}/inquiries",
        "KYC_FETCH_URL": f"{base_url}/inquiries?inquiry={{session_id}}",
        "KYC_ERASE_URL": f"{base_url}/inquiries/{{session_id}}/redact",
        "KYC_ERASE_METHOD": "POST",
        "KYC_HEADERS": json.dumps({"Authorization": f"Bearer {API_KEY}"}),
        "KYC_CREATE_BODY": json.dumps(body),
        "KYC_SESSION_ID_PATH": "data.id",
        "KYC_SESSION_URL_PATH": "links.0.href",
        "KYC_STATUS_PATH": "data.review.answer",
        "KYC_REASON_PATH": "data.review.errors.0.detail",
        "KYC_STATUS_MAP": build_status_map(status_by_state),
    }


@asynccontextmanager
async def serve_fake_provider(add_dialect=add_flat_dialect):
    provider = FakeProvider()
    async with serve_on_loopback(provider.app) as base_url:
        add_dialect(provider, base_url)
        yield provider
