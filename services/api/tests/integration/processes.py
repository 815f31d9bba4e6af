import resource
import subprocess
import threading

from django.conf import settings

from tests.waiting import wait_until


def disable_file_writes():
    resource.setrlimit(resource.RLIMIT_FSIZE, (0, 0))


class ManagedProcess:
    """A child process that a test can kill and restart. `output_lines` spans all of its runs."""

    def __init__(self, command, *, ready_text, environment=None, can_write_files=True):
        self.command = command
        self.ready_text = ready_text
        self.environment = environment
        self.can_write_files = can_write_files
        self.output_lines = []
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        if self.is_running:
            return
        self.ready_event = threading.Event()
        self.process = subprocess.Popen(
            self.command,
            cwd=settings.BASE_DIR,
            env=self.environment,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            preexec_fn=None if self.can_write_files else disable_file_writes,
        )
        threading.Thread(target=self.read_output, args=[self.process.stdout], daemon=True).start()

    def read_output(self, stream):
        with stream:
            for line in stream:
                self.output_lines.append(line)
                if self.ready_text in line:
                    self.ready_event.set()

    def wait_until_ready(self):
        wait_until(lambda: self.ready_event.is_set() or not self.is_running, f"{self.command}")
        assert self.is_running, "".join(self.output_lines)

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def kill(self):
        if self.is_running:
            self.process.kill()
            self.process.wait()
