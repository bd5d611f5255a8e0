"""Production settings. Each required variable is documented in docs/configuration.md."""

import ssl
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

from tendero.core.tenancy import APPLICATION_ROLE

django_stubs_ext.monkeypatch()
env = environ.Env()

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATA_DIRECTORY",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    *(["PUSH_GATEWAY_SECRET"] if env.str("PUSH_GATEWAY_URL", default="") else []),
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_variables)}")

SECRET_KEY: str = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
if not urlsplit(PUBLIC_URL).hostname or urlsplit(PUBLIC_URL).path:
    raise ImproperlyConfigured(f"PUBLIC_URL must have the form https://host[:port], got {PUBLIC_URL!r}")
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY"))
REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="tendero")
REDIS_TIMEOUT_SECONDS = 1.0
REDIS_SOCKET_OPTIONS: dict[str, Any] = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}

PUSH_SENDER_CLASS = "tendero.promotions.push.GatewayPushSender"
PUSH_GATEWAY_URL: str = env.str("PUSH_GATEWAY_URL", default="")
PUSH_GATEWAY_SECRET: str = env.str("PUSH_GATEWAY_SECRET", default="")
PUSH_GATEWAY_TIMEOUT_SECONDS: float = env.float("PUSH_GATEWAY_TIMEOUT_SECONDS", default=10)
STOREFRONT_ORDERS_PER_MINUTE: int = env.int("STOREFRONT_ORDERS_PER_MINUTE", default=120)
JOB_RECOVERY_INTERVAL_SECONDS: int = env.int("JOB_RECOVERY_INTERVAL_SECONDS", default=30)

DEBUG = False
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
ROOT_URLCONF = "tendero.config.urls"
ASGI_APPLICATION = "tendero.config.asgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "tendero.core",
    "tendero.accounts",
    "tendero.catalog",
    "tendero.customers",
    "tendero.orders",
    "tendero.promotions",
    "tendero.reports",
    "tendero.spreadsheets",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "tendero.core.middleware.DatabaseOutageMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "tendero.core.middleware.forbid_response_caching",
    "tendero.core.middleware.bypass_row_security_for_admin",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# The default page cost assumes spinning disks, and makes a search sort a whole table instead of reading its index.
PLANNER_OPTIONS = "-c jit=off -c random_page_cost=1.1"
database: dict[str, Any] = env.db_url("DATABASE_URL")
DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **database,
        "ENGINE": "tendero.core.postgresql",
        "ATOMIC_REQUESTS": True,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 2,
            "tcp_user_timeout": 5000,
            **database.get("OPTIONS", {}),
            # Django's assume_role option deadlocks with the pool, so the role is a connection parameter.
            "options": f"-c role={APPLICATION_ROLE} {PLANNER_OPTIONS}",
            # Applies only to tendero.core.prepared_statements.
            "prepare_threshold": 0,
            "pool": {
                "min_size": 2,
                "max_size": env.int("DATABASE_POOL_SIZE", default=16),
                # The interval at which a queued request checks for an outage; see tendero.core.postgresql.
                "timeout": 1,
                # No backoff: the next request reconnects, so service resumes as soon as PostgreSQL does.
                "reconnect_timeout": 0,
            },
        },
    },
}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": REDIS_SOCKET_OPTIONS,
    },
}

CELERY_BROKER_URL = REDIS_URL
# Celery does not verify the certificate of a rediss:// server by default.
CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED} if urlsplit(REDIS_URL).scheme == "rediss" else False
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_SOCKET_OPTIONS, "max_retries": 0, "global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "beat-schedule")
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval_seconds, "options": {"expires": interval_seconds}}
    for task_name, interval_seconds in {
        "tendero.accounts.tasks.recover_emails": JOB_RECOVERY_INTERVAL_SECONDS,
        "tendero.promotions.tasks.recover_promotions": JOB_RECOVERY_INTERVAL_SECONDS,
        "tendero.reports.tasks.recover_exports": JOB_RECOVERY_INTERVAL_SECONDS,
        "tendero.spreadsheets.tasks.recover_imports": JOB_RECOVERY_INTERVAL_SECONDS,
        "tendero.orders.tasks.send_pending_order_reminders": 60,
        "tendero.core.tasks.delete_expired_records": 3600,
        "tendero.accounts.tasks.delete_expired_tokens": 3600,
        "tendero.reports.tasks.delete_expired_exports": 3600,
        "tendero.spreadsheets.tasks.delete_expired_imports": 3600,
        "tendero.catalog.tasks.delete_orphaned_photos": 24 * 3600,
    }.items()
}

AUTH_USER_MODEL = "accounts.Account"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

email: dict[str, Any] = env.email_url("EMAIL_URL")
EMAIL_BACKEND = email["EMAIL_BACKEND"]
EMAIL_HOST = email["EMAIL_HOST"]
EMAIL_PORT = email["EMAIL_PORT"]
EMAIL_HOST_USER = email["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = email["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = email.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = email.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

STATIC_URL = "/static/"
STATIC_ROOT = DATA_DIRECTORY / "static"
MEDIA_URL = "/media/"
MEDIA_ROOT = DATA_DIRECTORY / "media"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "private", "file_permissions_mode": 0o600},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["tendero.accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["tendero.accounts.permissions.HasRequiredPermission"],
    "DEFAULT_PARSER_CLASSES": ["tendero.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "tendero.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "tendero.core.schema.SchemaWithErrors",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "tendero.core.error_responses.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
    # Error details echo input, and a lone surrogate has no UTF-8 encoding.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tendero API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "tendero.core.errors.ErrorCode",
        "JobStatus": "tendero.core.models.JobStatus",
        "Permission": "tendero.accounts.models.Permission",
        "StockState": "tendero.catalog.models.StockState",
        "StockMovementReason": "tendero.catalog.models.StockMovementReason",
        "OrderStatus": "tendero.orders.models.OrderStatus",
        "SaleStatus": "tendero.orders.serializers.SALE_STATUSES",
        "PromotionStatus": "tendero.promotions.models.PromotionStatus",
        "OrderEventType": "tendero.realtime.serializers.ORDER_EVENT_TYPES",
        "ProductEventType": "tendero.realtime.serializers.PRODUCT_EVENT_TYPES",
        "MemberEventType": "tendero.realtime.serializers.MEMBER_EVENT_TYPES",
        "SignalEventType": "tendero.realtime.serializers.SIGNAL_EVENT_TYPES",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "tendero.core.log_formatting.RedactingFormatter",
            "format": "{asctime} {levelname} {name} {message}",
            "style": "{",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
