"""A loopback HTTP server whose response each test sets."""

import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from kitayo.core.feeds import MAX_FEED_BYTES


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        # None closes the connection without a response.
        self.status = 200
        self.body = b""
        self.requested_paths = []
        # While this is cleared, the server sends one space every 50 ms, so no single read times out.
        self.body_released = threading.Event()
        self.body_released.set()


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        if self.server.status is None:
            return
        with suppress(ConnectionError):
            self.send_response(self.server.status)
            self.end_headers()
            while not self.server.body_released.wait(0.05):
                self.wfile.write(b" ")
            self.wfile.write(self.server.body)

    def log_message(self, *args):
        pass


@contextmanager
def run_feed_server():
    with FeedServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.02}, daemon=True).start()
        try:
            yield server
        finally:
            server.body_released.set()
            server.shutdown()


# Each entry is the (status, body) of a feed that cannot be used.
FEED_FAILURES = {
    "connection closed": (None, b""),
    "server error": (503, b"Service Unavailable"),
    "empty": (200, b""),
    "malformed": (200, b"<html>Maintenance"),
    "oversized": (200, b" " * (MAX_FEED_BYTES + 1)),
}
