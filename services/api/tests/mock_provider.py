"""A loopback HTTP server that speaks the OpenAI protocol and replays queued responses."""

import base64
import contextlib
import io
import json
import threading
from collections import deque
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from PIL import Image

CHUNK_LENGTH = 12


@dataclass
class MockResponse:
    # Each part is text to send, or a threading.Event to wait for before the next part.
    parts: list
    status: int = 200
    content_type: str = "text/event-stream"
    is_dropped: bool = False


def build_event(delta=None, finish_reason=None):
    chunk = {"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(chunk)}\n\n"


def build_content_events(text):
    offsets = range(0, len(text), CHUNK_LENGTH)
    return [build_event({"content": text[offset : offset + CHUNK_LENGTH]}) for offset in offsets]


def build_text_response(text, finish_reason="stop"):
    events = build_content_events(text)
    return MockResponse([*events, build_event({}, finish_reason), "data: [DONE]\n\n"])


def build_reply_response(reply):
    return build_text_response(json.dumps(reply, ensure_ascii=False))


def build_json_response(body, status=200):
    return MockResponse([json.dumps(body)], status, "application/json")


def build_error_response(status, code=None):
    return build_json_response({"error": {"message": "Provider message", "code": code}}, status)


def build_image_response(image=None):
    output = io.BytesIO()
    (image or Image.new("RGB", (1024, 1024), "teal")).save(output, "PNG")
    return build_json_response(
        {"data": [{"b64_json": base64.b64encode(output.getvalue()).decode()}]}
    )


class MockProviderHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        response = self.server.take_response(body, self.headers)
        self.close_connection = True
        # The client disconnects on a timeout, on a refusal and when its process is killed.
        with contextlib.suppress(ConnectionError):
            self.write_response(response)

    def write_response(self, response):
        self.send_response(response.status)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Transfer-Encoding", "chunked")
        self.send_header("Connection", "close")
        self.end_headers()
        for part in response.parts:
            if isinstance(part, threading.Event):
                part.wait()
            else:
                content = part.encode()
                self.wfile.write(b"%x\r\n%b\r\n" % (len(content), content))
        if not response.is_dropped:
            self.wfile.write(b"0\r\n\r\n")

    def log_message(self, *args):
        """Keep the access log out of the test output."""


class MockProvider(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockProviderHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.responses = deque()
        self.resume_events = []
        self.reset()
        threading.Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    def reset(self):
        for event in self.resume_events:
            event.set()
        self.resume_events.clear()
        self.responses.clear()
        self.requests = []
        self.request_headers = []
        self.default_reply = None
        self.default_replies_by_task = {}
        self.has_default_image = False

    def stop(self):
        self.reset()
        self.shutdown()
        self.server_close()

    def take_response(self, body, headers):
        self.request_headers.append(headers)
        self.requests.append(body)
        with contextlib.suppress(IndexError):
            return self.responses.popleft()
        return self.build_default_response(body)

    def build_default_response(self, body):
        if "prompt" in body and self.has_default_image:
            return build_image_response()
        task_name = body.get("response_format", {}).get("json_schema", {}).get("name")
        reply = self.default_replies_by_task.get(task_name, self.default_reply)
        if reply is None:
            return build_error_response(500, "no_response_enqueued")
        return build_reply_response(reply)

    def enqueue(self, *responses):
        self.responses.extend(responses)

    def enqueue_paused(self, response, pause_index=0):
        """Enqueue `response` with a pause before part `pause_index`; set the result to resume."""
        resume_event = threading.Event()
        self.resume_events.append(resume_event)
        response.parts.insert(pause_index, resume_event)
        self.enqueue(response)
        return resume_event

    def enqueue_reply(self, reply):
        self.enqueue(build_reply_response(reply))

    def enqueue_text(self, text):
        self.enqueue(build_text_response(text))

    def enqueue_refusal(self):
        self.enqueue(MockResponse([build_event({"refusal": "No."}), build_event({}, "stop")]))

    def enqueue_error(self, status, code=None):
        self.enqueue(build_error_response(status, code))

    def enqueue_image(self):
        self.enqueue(build_image_response())
