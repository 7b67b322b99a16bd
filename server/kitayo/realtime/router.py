from fastapi import APIRouter, WebSocket

from kitayo.core.dependencies import AppSessionFactory, AppSettings
from kitayo.realtime.connection import RealtimeConnection

router = APIRouter()


@router.websocket("/realtime")
async def stream_updates(
    websocket: WebSocket, settings: AppSettings, session_factory: AppSessionFactory
) -> None:
    state = websocket.app.state
    await RealtimeConnection(websocket, settings, session_factory, state.clock).serve(state.realtime_hub)
