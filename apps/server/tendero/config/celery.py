import os

from celery import Celery
from celery.signals import worker_init
from django.db import connection

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "tendero.config.settings")

app = Celery("tendero")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@worker_init.connect
def disable_connection_pool(**_: object) -> None:
    """The pool's threads do not survive a fork, and a prefork child needs only one connection."""
    connection.settings_dict["OPTIONS"]["pool"] = False
