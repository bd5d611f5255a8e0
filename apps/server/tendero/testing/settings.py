"""Production settings with throwaway values. PostgreSQL and Redis are real; the test run uses its own database."""

import os
import tempfile
from pathlib import Path

import environ

environment_file = Path(__file__).parents[4] / ".env"
if environment_file.exists():
    environ.Env.read_env(environment_file)
os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/tendero")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.update(
    SECRET_KEY="test-secret-key",
    PUBLIC_URL="https://testserver",
    DATA_DIRECTORY=f"{tempfile.gettempdir()}/tendero-test-{os.getpid()}",
    REDIS_KEY_PREFIX=f"tendero-test-{os.getpid()}",
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Tendero <tendero@example.com>",
    PUSH_GATEWAY_URL="",
    DATABASE_POOL_SIZE="24",
)

from tendero.config.settings import *  # noqa: E402, F403

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
