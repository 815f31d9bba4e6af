"""The production processes, on loopback."""

import json
import os
import subprocess
import sys
from urllib.parse import quote

import redis
from django.conf import settings
from django.db import connection

from tests.integration.loopback_servers import SmtpServer, TcpProxy
from tests.integration.processes import ManagedProcess
from tests.support import find_free_port


class Deployment:
    """Two uvicorn processes on separate ports, a Celery worker, Redis, and the test database.

    The servers run with a file size limit of zero, so any write to disk fails its request.
    """

    def __init__(self, *, directory, provider_url):
        self.media_root = directory / "media"
        self.redis_port = find_free_port()
        self.server_ports = [find_free_port(), find_free_port()]
        self.smtp_server = SmtpServer()
        database = connection.settings_dict
        self.database_proxy = TcpProxy((database["HOST"], int(database["PORT"] or 5432)))
        self.environment = self.build_environment(directory, provider_url)

        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""],
            ready_text="Ready to accept connections",
        )
        self.servers = [
            ManagedProcess(
                [sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", str(port)],
                ready_text="Uvicorn running",
                environment=self.environment,
                can_write_files=False,
            )
            for port in self.server_ports
        ]
        self.worker = ManagedProcess(
            [
                sys.executable,
                "-m",
                "celery",
                "-A",
                "config",
                "worker",
                "-P",
                "threads",
                "-l",
                "INFO",
            ],
            ready_text=" ready.",
            environment=self.environment,
        )
        self.processes = [self.redis, *self.servers, self.worker]

    def build_environment(self, directory, provider_url):
        database = connection.settings_dict
        credentials = f"{quote(database['USER'], safe='')}:{quote(database['PASSWORD'], safe='')}"
        database_address = f"127.0.0.1:{self.database_proxy.port}/{database['NAME']}"
        return {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PYTHONDONTWRITEBYTECODE": "1",
            "PYTHONUNBUFFERED": "1",
            # The tests sign access tokens with the same key.
            "SECRET_KEY": settings.SECRET_KEY,
            "ALLOWED_HOSTS": "127.0.0.1",
            "OPERATOR_NAME": "Example Ltd",
            "SUPPORT_EMAIL": "support@example.com",
            "DATABASE_URL": f"postgres://{credentials}@{database_address}",
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}/0",
            "EMAIL_URL": f"smtp://127.0.0.1:{self.smtp_server.port}",
            "DEFAULT_FROM_EMAIL": "sign-in@example.com",
            "STATIC_ROOT": str(directory / "static"),
            "STORAGE_BACKEND": "django.core.files.storage.FileSystemStorage",
            "STORAGE_OPTIONS": json.dumps({"location": str(self.media_root)}),
            "AI_PROVIDER_NAME": settings.AI_PROVIDER_NAME,
            "AI_BASE_URL": provider_url,
            "AI_API_KEY": "provider-secret",
            "AI_MODEL": "text-model",
            "AI_IMAGE_MODEL": "image-model",
        }

    def run_python(self, *arguments, environment=None):
        return subprocess.run(
            [sys.executable, *arguments],
            cwd=settings.BASE_DIR,
            env=environment or self.environment,
            capture_output=True,
            text=True,
            timeout=120,
        )

    def start(self):
        """Start whatever is not running."""
        self.database_proxy.enable()
        for process in self.processes:
            process.start()
        for process in self.processes:
            process.wait_until_ready()

    def stop(self):
        for process in reversed(self.processes):
            process.kill()
        self.database_proxy.disable()
        self.database_proxy.stop()
        self.smtp_server.stop()

    def read_logs(self, max_line_count=sys.maxsize):
        """Return the last `max_line_count` lines of each application process."""
        processes = [*self.servers, self.worker]
        return "\n".join("".join(process.output_lines[-max_line_count:]) for process in processes)

    def connect_redis(self):
        return redis.Redis("127.0.0.1", self.redis_port)

    def has_subscriber(self, account):
        with self.connect_redis() as client:
            return bool(client.pubsub_channels(f"*{account.id}"))
