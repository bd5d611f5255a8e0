import logging

import pytest

from tendero.core.log_formatting import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("<WebRequest uri=/live?token=secret method=GET>", "<WebRequest uri=/live?token=[redacted] method=GET>"),
        ("GET /live?a=1&token=secret&b=2", "GET /live?a=1&token=[redacted]&b=2"),
        ("Service Unavailable: /password/en/account/secret", "Service Unavailable: /password/[redacted]"),
        ("Service Unavailable: /auth/password-reset", "Service Unavailable: /auth/password-reset"),
    ],
)
def test_only_tokens_are_removed_from_a_message(message, expected_text):
    record = logging.makeLogRecord({"msg": "%s", "args": (message,)})

    assert RedactingFormatter().format(record) == expected_text


def test_token_is_removed_from_a_traceback():
    record = logging.makeLogRecord({"exc_info": (ValueError, ValueError("/live?token=secret"), None)})

    assert RedactingFormatter().format(record).endswith("ValueError: /live?token=[redacted]")
