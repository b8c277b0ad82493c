"""An HTTP server on the loopback interface that serves canned responses."""

import threading
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass(frozen=True)
class CannedResponse:
    body: bytes = b""
    status_code: int = 200
    headers: dict = field(default_factory=dict)
    is_stalled: bool = False
    """Send the headers and then nothing."""


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_headers.append(self.headers)
        response = self.server.responses_by_path[self.path]
        self.send_response_only(response.status_code)
        for name, value in ({"Content-Length": len(response.body)} | response.headers).items():
            self.send_header(name, value)
        self.end_headers()
        if response.is_stalled:
            self.server.stop_event.wait()
        else:
            self.wfile.write(response.body)


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.responses_by_path = {}
        self.request_headers = []
        self.stop_event = threading.Event()

    def set_response(self, path, **response_fields):
        """Serve a `CannedResponse` at `path` and return its URL."""
        self.responses_by_path[path] = CannedResponse(**response_fields)
        return f"http://127.0.0.1:{self.server_port}{path}"


@contextmanager
def run_feed_server():
    with FeedServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.stop_event.set()
            server.shutdown()
