"""Production settings. A variable that is read without a default is required."""

from config.base_settings import *  # noqa: F403 (a settings module is a flat namespace)
from config.base_settings import BASE_DIR, build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

# Named on the privacy and terms pages.
OPERATOR_NAME = env.str("OPERATOR_NAME")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS = {
    "default": {
        # RedisChannelLayer drops idle sockets with redis-py 8 and reorders events under load.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# The job of a killed worker is redelivered after this many seconds. The value is above
# AI_IMAGE_TIMEOUT_SECONDS and leaves time for a second attempt before the quota is refunded.
CELERY_BROKER_TRANSPORT_OPTIONS = {"visibility_timeout": 240}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

AI_PROVIDER_NAME = env.str("AI_PROVIDER_NAME")
AI_BASE_URL = env.str("AI_BASE_URL")
AI_API_KEY = env.str("AI_API_KEY")
AI_MODEL = env.str("AI_MODEL")
AI_VISION_MODEL = env.str("AI_VISION_MODEL", default=AI_MODEL)
AI_IMAGE_BASE_URL = env.str("AI_IMAGE_BASE_URL", default=AI_BASE_URL)
# The text provider's key is never sent to a different image provider.
AI_IMAGE_API_KEY = env.str(
    "AI_IMAGE_API_KEY", default=AI_API_KEY if AI_IMAGE_BASE_URL == AI_BASE_URL else env.NOTSET
)
AI_IMAGE_MODEL = env.str("AI_IMAGE_MODEL")

PURCHASE_VERIFIER = env.str("PURCHASE_VERIFIER", default="")

STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
STORAGES = {
    "default": {
        "BACKEND": env.str("STORAGE_BACKEND", default="storages.backends.s3.S3Storage"),
        "OPTIONS": env.json("STORAGE_OPTIONS"),
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# uvicorn sets the request's scheme and client address from the headers of a trusted proxy.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
LANGUAGE_COOKIE_SECURE = True
