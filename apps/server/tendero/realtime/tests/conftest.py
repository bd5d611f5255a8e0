import asyncio
from threading import Thread

import pytest

from tendero.realtime.tests.sockets import LiveSocket


@pytest.fixture
def server_loop():
    loop = asyncio.new_event_loop()
    thread = Thread(target=loop.run_forever)
    thread.start()
    yield loop
    loop.call_soon_threadsafe(loop.stop)
    thread.join()
    loop.run_until_complete(loop.shutdown_default_executor())
    loop.close()


@pytest.fixture
def open_socket(server_loop):
    sockets = []

    def open_live_socket(token=None, path="/live"):
        headers = [(b"authorization", f"Bearer {token}".encode())] if token else []
        sockets.append(LiveSocket(server_loop, path, headers))
        return sockets[-1]

    yield open_live_socket
    for socket in sockets:
        socket.close()
