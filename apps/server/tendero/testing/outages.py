"""Unix sockets that behave like a failed Redis."""

import socket
from contextlib import contextmanager
from tempfile import TemporaryDirectory

REDIS_FAILURES = ["stopped", "frozen"]


@contextmanager
def open_failed_redis(failure):
    """Yield a URL that refuses connections ("stopped"), or accepts them and never replies ("frozen")."""
    with TemporaryDirectory() as directory, socket.socket(socket.AF_UNIX) as server_socket:
        server_socket.bind(f"{directory}/redis.sock")
        if failure == "frozen":
            server_socket.listen()
        yield f"unix://{directory}/redis.sock"
