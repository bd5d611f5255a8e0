import sys
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from tendero.accounts.management.errors import build_command_error
from tendero.accounts.models import Language
from tendero.accounts.services.accounts import create_account


class Command(BaseCommand):
    help = "Issue an account. Without --password-stdin, its holder gets a set-password link by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", required=True)
        parser.add_argument("--language", choices=Language.values, default=Language.ENGLISH)
        parser.add_argument("--password-stdin", action="store_true", help="Read the password from standard input.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        password = sys.stdin.readline().rstrip("\r\n") if options["password_stdin"] else None
        try:
            account = create_account(
                email=options["email"], name=options["name"], password=password, language=options["language"]
            )
        except ValidationError as error:
            raise build_command_error(error) from error
        self.stdout.write(f"Created account {account.email}")
