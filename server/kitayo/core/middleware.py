"""ASGI middleware: request logging, the request body limit, cache control and compression."""

import logging
import time

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kitayo.core.error_handlers import create_error_response
from kitayo.core.errors import ErrorCode

logger = logging.getLogger("kitayo.requests")

# A route raises its own limit with FastAPI's max_body_size argument.
DEFAULT_MAX_BODY_BYTES = 4 * 1024 * 1024


class RequestLogMiddleware:
    """Logs the route template rather than the URL, because a URL can hold personal data."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                }
                logger.info("Request handled", extra=fields)
            await send(message)

        await self.app(scope, receive, log_and_send)


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413 response, since the app retries an error that has no code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_or_send(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                detail = "The request body exceeds this route's size limit."
                await create_error_response(413, ErrorCode.REQUEST_TOO_LARGE, detail)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, replace_or_send)


class NoStoreMiddleware:
    """Keeps responses out of a device's HTTP cache, where personal data would outlive a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def add_header_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, add_header_and_send)


def register_middleware(app: FastAPI) -> None:
    # The middleware added last runs first.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
