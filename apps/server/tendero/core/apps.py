from django.apps import AppConfig
from django.core import checks


class CoreConfig(AppConfig):
    name = "tendero.core"

    def ready(self) -> None:
        from tendero.core.checks import check_row_security

        checks.register(check_row_security, checks.Tags.database)
