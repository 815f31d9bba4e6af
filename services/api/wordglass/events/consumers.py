import asyncio
import time
from typing import Any

import pydantic
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis.exceptions import RedisError
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken

from wordglass.events.groups import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
NOT_AUTHENTICATED_CLOSE_CODE = 4401
TRY_AGAIN_LATER_CLOSE_CODE = 1013


class AuthenticationMessage(pydantic.BaseModel):
    access_token: str = pydantic.Field(alias="accessToken")


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Sends an account's events to a client whose first message is `{accessToken}`.

    The token is not in the URL because proxies log URLs. The socket closes when it expires.
    """

    group_name: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.group_name:
            return
        try:
            message = AuthenticationMessage.model_validate_json(text_data or "")
            token = JWTAuthentication().get_validated_token(message.access_token.encode())
        except (pydantic.ValidationError, InvalidToken):
            self.schedule_close(0)
            return
        self.group_name = get_group_name(token["sub"])
        self.schedule_close(token["exp"] - time.time())
        try:
            await self.channel_layer.group_add(self.group_name, self.channel_name)
        except RedisError:
            await self.close(TRY_AGAIN_LATER_CLOSE_CODE)
            return
        await self.send_json({"type": "ready"})

    async def disconnect(self, code: int) -> None:
        if self.close_task:
            self.close_task.cancel()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def completion_partial(self, event: dict[str, str]) -> None:
        """Handle a `completion.partial` event; Channels derives the method name from the type."""
        await self.send_json(event)

    def schedule_close(self, delay_seconds: float) -> None:
        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(self.close_after(delay_seconds))

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(NOT_AUTHENTICATED_CLOSE_CODE)
