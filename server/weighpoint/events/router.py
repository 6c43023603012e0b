"""WS /events tells the app what to refetch. The first frame carries the token."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from weighpoint.auth.errors import UnauthorizedError
from weighpoint.auth.sessions import Caller, authenticate
from weighpoint.dependencies import connect_for_reading
from weighpoint.error_handlers import is_database_unavailable
from weighpoint.events.hub import AUTH_SESSION_ENDED, EventQueue
from weighpoint.schemas import ApiModel, InputText

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class TokenFrame(ApiModel):
    token: InputText


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    except TimeoutError as error:
        # A weak signal must not look like a bad token.
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return TokenFrame.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE) from error


async def authenticate_socket(websocket: WebSocket) -> Caller:
    token = await receive_token(websocket)
    state = websocket.app.state
    try:
        async with connect_for_reading(websocket) as connection:
            return await authenticate(connection, state.settings, token)
    except UnauthorizedError as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE) from error
    except Exception as error:
        if is_database_unavailable(error):
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
        raise


async def send_events(websocket: WebSocket, queue: EventQueue) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.send_json({"type": "ready"})
        while (event_type := await queue.get()) != AUTH_SESSION_ENDED:
            await websocket.send_json({"type": event_type})
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        caller = await authenticate_socket(websocket)
    except WebSocketDisconnect:
        return
    with websocket.app.state.event_hub.subscribe(caller) as queue:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_events(websocket, queue))
            await wait_for_disconnect(websocket)
            sender.cancel()
