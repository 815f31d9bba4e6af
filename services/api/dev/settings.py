"""Development settings: one server process, no Redis, and a stand-in AI provider."""

from pathlib import Path

from config import base_settings
from config.base_settings import *  # noqa: F403 (a settings module is a flat namespace)
from config.base_settings import BASE_DIR, build_database_settings, env

DEV_STATE_DIRECTORY = Path(env.str("DEV_STATE_DIRECTORY", str(BASE_DIR.parents[1] / ".dev")))
TEST_LOGINS = env.bool("TEST_LOGINS", default=True)

# DEBUG stays off so that errors have the production format; tracebacks go to the console.
SECRET_KEY = "wordglass-development-key-that-is-public-and-never-deployed"  # noqa: S105
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "[::1]", *env.list("DEV_HOST", default=[])]
OPERATOR_NAME = "Wordglass"
SUPPORT_EMAIL = "support@example.com"

INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# The browser preview has its own origin, and opens the sign-in page in a popup.
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
CORS_ALLOWED_ORIGIN_REGEXES = [f"^{LOOPBACK_ORIGIN_PATTERN}$"]
REDIRECT_URI_PATTERNS = [*base_settings.REDIRECT_URI_PATTERNS, f"{LOOPBACK_ORIGIN_PATTERN}[/\\w-]*"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

DATABASE_URL = env.str("DATABASE_URL", default="postgres://localhost:5432/wordglass")
DATABASES = {"default": build_database_settings(DATABASE_URL)}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

QUEUE_DIRECTORY = DEV_STATE_DIRECTORY / "queue" / "messages"
CELERY_BROKER_URL = "filesystem://"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(QUEUE_DIRECTORY),
    "data_folder_out": str(QUEUE_DIRECTORY),
    "control_folder": str(QUEUE_DIRECTORY.with_name("control")),
    "polling_interval": 0.1,
}
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False

EMAIL_BACKEND = "dev.mail.FileAndConsoleEmailBackend"
DEFAULT_FROM_EMAIL = "Wordglass <sign-in@example.com>"

MEDIA_ROOT = DEV_STATE_DIRECTORY / "media"
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

FAKE_PROVIDER_URL = f"http://127.0.0.1:{env.int('AI_PROVIDER_PORT', default=8001)}/v1"
AI_BASE_URL = env.str("AI_BASE_URL", default=FAKE_PROVIDER_URL)
AI_PROVIDER_NAME = env.str("AI_PROVIDER_NAME", default="Sample AI")
AI_API_KEY = env.str("AI_API_KEY", default="fake-key")
AI_MODEL = env.str("AI_MODEL", default="fake-model")
AI_VISION_MODEL = env.str("AI_VISION_MODEL", default=AI_MODEL)
AI_IMAGE_MODEL = env.str("AI_IMAGE_MODEL", default="fake-image-model")
# Images come from the stand-in until an image model is named.
AI_IMAGE_BASE_URL = env.str(
    "AI_IMAGE_BASE_URL", default=AI_BASE_URL if "AI_IMAGE_MODEL" in env else FAKE_PROVIDER_URL
)
AI_IMAGE_API_KEY = env.str(
    "AI_IMAGE_API_KEY", default=AI_API_KEY if AI_IMAGE_BASE_URL == AI_BASE_URL else "fake-key"
)

PURCHASE_VERIFIER = "dev.billing.FakePurchaseVerifier"
