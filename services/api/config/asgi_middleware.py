import asyncio
import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from wordglass.common.errors import ApiError, ErrorCode

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BufferedRequestMiddleware:
    """Reads an HTTP request's body into memory, then runs `application` to completion.

    Django reads a body of any size before its own middleware runs, and spools a large one to
    disk, so the size limit is enforced here. Django also cancels a view when the client
    disconnects, which would abandon a provider call that is already charged, so `application`
    never receives `http.disconnect`.
    """

    def __init__(self, application: Application, *, max_body_size: int) -> None:
        self.application = application
        self.max_body_size = max_body_size

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body = await self.read_body(scope, receive)
        except ApiError as error:
            await send_error(error, send)
            return
        if body is None:
            return

        # Django ignores a body without Content-Length, which a chunked request does not have.
        headers = [header for header in scope["headers"] if header[0] != b"content-length"]
        headers.append((b"content-length", str(len(body)).encode()))
        messages: asyncio.Queue[Message] = asyncio.Queue()
        messages.put_nowait({"type": "http.request", "body": body})
        await self.application({**scope, "headers": headers}, messages.get, send)

    async def read_body(self, scope: Scope, receive: Receive) -> bytes | None:
        """Return the body, or None if the client disconnects before it is complete."""
        self.check_size(int(dict(scope["headers"]).get(b"content-length", 0)))
        body = bytearray()
        while (message := await receive())["type"] == "http.request":
            body += message.get("body", b"")
            self.check_size(len(body))
            if not message.get("more_body"):
                return bytes(body)
        return None

    def check_size(self, size: int) -> None:
        if size > self.max_body_size:
            raise ApiError(
                ErrorCode.REQUEST_TOO_LARGE, f"The request body exceeds {self.max_body_size} bytes."
            )


async def send_error(error: ApiError, send: Send) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.to_dict()).encode()})
