from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from tendero.accounts.management.errors import build_command_error
from tendero.accounts.services.businesses import create_business
from tendero.core.errors import FieldError


class Command(BaseCommand):
    help = "Create a business owned by an existing account."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--currency", required=True, help="ISO 4217 code, such as USD.")
        parser.add_argument("--country", required=True, help="ISO 3166 code, such as EC.")
        parser.add_argument("--timezone", required=True, help="IANA name, such as America/Guayaquil.")
        parser.add_argument("--owner-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            business = create_business(
                name=options["name"],
                currency=options["currency"],
                country=options["country"],
                timezone=options["timezone"],
                owner_email=options["owner_email"],
            )
        except ValidationError as error:
            raise build_command_error(error) from error
        except FieldError as error:
            raise CommandError(f"--owner-email {options['owner_email']}: {error.message}") from error
        self.stdout.write(f"Created business {business.name} with invitation code {business.invite_code}")
