from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from tendero.accounts.models import Account
from tendero.core.tenancy import bypass_row_security
from tendero_dev.demo.store import create_demo_stores


class Command(BaseCommand):
    help = "Create the demo stores and the logins of dev/accounts.json, unless the database has accounts."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("picture_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        if Account.objects.exists():
            return
        self.stdout.write("Creating the demo store...")
        with bypass_row_security():
            create_demo_stores(options["picture_directory"])
