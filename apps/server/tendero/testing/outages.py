"""Loopback addresses that behave like a failed Redis."""

import socket
from contextlib import contextmanager

REDIS_FAILURES = ["stopped", "frozen"]


@contextmanager
def open_failed_redis(failure):
    """Yield a URL that refuses connections ("stopped"), or accepts them and never replies ("frozen")."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if failure == "frozen":
            server_socket.listen()
        yield f"redis://127.0.0.1:{server_socket.getsockname()[1]}/0"
