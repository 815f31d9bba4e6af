import logging
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.management import call_command

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()
# uvicorn runs no system checks, and an invalid setting must stop the process from starting.
call_command("check")

# These modules import models, so they must be imported after Django is set up.
from config.asgi_middleware import BufferedRequestMiddleware  # noqa: E402
from wordglass.events.routing import websocket_urlpatterns  # noqa: E402


def strip_query_string(record: logging.LogRecord) -> bool:
    """Remove query strings from an access log record; a sign-in URL holds an email address."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


logging.getLogger("uvicorn.access").addFilter(strip_query_string)

application = ProtocolTypeRouter(
    {
        "http": BufferedRequestMiddleware(
            django_application, max_body_size=settings.MAX_REQUEST_BODY_SIZE
        ),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
