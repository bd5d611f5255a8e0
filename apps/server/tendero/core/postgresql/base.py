"""Django's PostgreSQL backend, extended to distinguish a busy connection pool from an unreachable server.

The pool has one timeout for both. A short one fails requests in a burst, and a long one delays the 503 of an outage.
"""

import time
from typing import Any

from django.db.backends.postgresql import base
from psycopg_pool import PoolTimeout

QUEUE_TIMEOUT_SECONDS = 30


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Wait up to QUEUE_TIMEOUT_SECONDS for a pooled connection, unless the pool fails to connect meanwhile."""
        if self.pool is None:
            return super().get_new_connection(conn_params)
        deadline = time.monotonic() + QUEUE_TIMEOUT_SECONDS
        initial_error_count = self._get_connection_error_count()
        while True:
            try:
                return super().get_new_connection(conn_params)
            except PoolTimeout:
                if self._get_connection_error_count() > initial_error_count or time.monotonic() > deadline:
                    raise
                # After a server restart, the pool sleeps between dead connections. This replaces them all at once.
                self.pool.check()

    def _get_connection_error_count(self) -> int:
        return int(self.pool.get_stats().get("connections_errors", 0))
