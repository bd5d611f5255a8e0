"""A stand-in for the provider's push gateway, on a loopback port."""

import json
from collections import deque
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass(frozen=True)
class GatewayRequest:
    authorization: str
    tokens: list[str]
    body: str


class Gateway(ThreadingHTTPServer):
    """Answers each request with the next function of `replies`, or reports every token as delivered.

    A reply function returns (status code, body), or None to close the connection without a response.
    """

    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/push"
        self.requests = []
        self.replies = deque()

    @property
    def received_tokens(self):
        return [token for request in self.requests for token in request.tokens]


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        payload = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        request = GatewayRequest(self.headers["Authorization"], **payload)
        self.server.requests.append(request)
        token_count = len(request.tokens)
        reply = self.server.replies.popleft()() if self.server.replies else build_reply(token_count, token_count)
        if reply is not None:
            status_code, body = reply
            self.send_response_only(status_code)
            self.end_headers()
            self.wfile.write(body.encode())


def build_reply(recipients, delivered):
    return 200, json.dumps({"recipients": recipients, "delivered": delivered})
