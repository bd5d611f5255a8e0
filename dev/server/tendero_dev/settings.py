"""The production settings with development stand-ins handed in."""

import os
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[3]

for variable_name, default_value in {
    "SECRET_KEY": "development-secret-key",
    "PUBLIC_URL": "http://localhost:8000",
    "DATA_DIRECTORY": str(REPOSITORY_DIRECTORY / ".output" / "data"),
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Tendero <tendero@example.com>",
}.items():
    os.environ.setdefault(variable_name, default_value)

from tendero.config import settings as production_settings  # noqa: E402
from tendero.config.settings import *  # noqa: E402, F403

INSTALLED_APPS = ["daphne", "corsheaders", "tendero_dev", *production_settings.INSTALLED_APPS]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
ROOT_URLCONF = "tendero_dev.urls"

PUSH_SENDER_CLASS = "tendero_dev.push.RecordingPushSender"
if os.environ["EMAIL_URL"] == "consolemail://":
    EMAIL_BACKEND = "tendero_dev.mail.TextConsoleEmailBackend"

# A phone reaches the server by the computer's address on the local network, over plain HTTP.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]
