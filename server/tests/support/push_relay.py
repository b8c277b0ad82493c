"""A loopback HTTP server that answers as gorush's documentation describes for sync mode."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class RelayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        relay = self.server
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        relay.notifications += request["notifications"]
        relay.request_received.set()
        self.send_response_only(relay.status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(json.dumps(relay.response).encode())


class PushRelay(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RelayRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.notifications = []
        self.request_received = threading.Event()
        self.status_code = 200
        self.response = {"counts": 1, "logs": [], "success": "ok"}

    def set_push_error(self, error):
        self.response["logs"] = [{"type": "failed-push", "token": "*****", "error": error}]

    def list_tokens(self):
        return [token for notification in self.notifications for token in notification["tokens"]]

    def stop_serving(self):
        self.shutdown()
        self.server_close()


@contextmanager
def run_push_relay():
    relay = PushRelay()
    threading.Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield relay
    finally:
        relay.stop_serving()
