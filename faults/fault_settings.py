"""The production settings, without the redirect to the TLS that nginx provides."""

from tendero.config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False
