from typing import Any

from django.urls import path

from wordglass.events.consumers import EventConsumer

# The stubs of Django and Channels declare incompatible types for a consumer's route.
websocket_urlpatterns: list[Any] = [path("events", EventConsumer.as_asgi())]  # type: ignore[arg-type]
