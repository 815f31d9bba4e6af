from dev.settings import *  # noqa: F403 (a settings module is a flat namespace)

TEST_LOGINS = True

CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# Overrides a developer's AI_* variables; the ai_provider fixture sets the URLs.
AI_PROVIDER_NAME = "Test AI"
AI_API_KEY = "text-key"
AI_IMAGE_API_KEY = "image-key"
AI_MODEL = "text-model"
AI_VISION_MODEL = "vision-model"
AI_IMAGE_MODEL = "image-model"
AI_EXTRA_BODY = {}
AI_BOX_UNIT = "pixels"
