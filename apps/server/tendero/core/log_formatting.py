import logging
import re

# Django and Daphne log the URL of a failed request. /live accepts ?token=, and a set-password path holds a token.
SECRET_PATTERN = re.compile(r"([?&]token=|/password/)[^\s&'\"]+")


class RedactingFormatter(logging.Formatter):
    """Removes tokens from the URLs in a record's message and traceback."""

    def format(self, record: logging.LogRecord) -> str:
        return SECRET_PATTERN.sub(r"\1[redacted]", super().format(record))
