"""Each test starts a process, because settings are read once from the environment."""

import secrets
import subprocess
import sys
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[3]
# No test connects to these addresses.
REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://tendero.example.com",
    "DATA_DIRECTORY": "/var/lib/tendero",
    "DATABASE_URL": "postgres:////nonexistent/tendero",
    "REDIS_URL": "unix:///nonexistent/redis.sock",
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "tendero@example.com",
}


def run_python(*arguments, **overrides):
    """An override of None removes the variable."""
    environment = {name: value for name, value in (REQUIRED_ENVIRONMENT | overrides).items() if value is not None}
    return subprocess.run(
        [sys.executable, *arguments], cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120
    )


def test_deployment_checks_pass_without_warnings():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_variable_stops_start_up_with_its_name(name):
    result = run_python("-c", "import tendero.config.asgi", **{name: None})

    assert result.returncode == 1
    assert f"Missing environment variables: {name}" in result.stderr


@pytest.mark.parametrize(
    "command", ["manage.py migrate", "manage.py create_account", "-m celery --app tendero.config worker"]
)
def test_empty_variable_stops_each_command_with_its_name(command):
    result = run_python(*command.split(), DATA_DIRECTORY="")

    assert result.returncode != 0
    assert "Missing environment variables: DATA_DIRECTORY" in result.stderr


def test_push_gateway_requires_its_secret():
    result = run_python("manage.py", "check", PUSH_GATEWAY_URL="https://push.example.com")

    assert "Missing environment variables: PUSH_GATEWAY_SECRET" in result.stderr


def test_public_url_requires_a_scheme():
    result = run_python("manage.py", "check", PUBLIC_URL="tendero.example.com")

    assert "PUBLIC_URL must have the form https://host[:port], got 'tendero.example.com'" in result.stderr


def test_broker_verifies_the_certificate_of_a_tls_redis():
    script = "from tendero.config import celery_app; print(celery_app.connection().ssl['ssl_cert_reqs'].name)"

    assert run_python("-c", script, REDIS_URL="rediss://redis.example.com").stdout == "CERT_REQUIRED\n"


def test_server_log_has_no_token():
    script = "import logging, tendero.config.asgi; logging.getLogger('daphne').warning('/live?token=secret')"

    assert run_python("-c", script).stderr.endswith("WARNING daphne /live?token=[redacted]\n")
