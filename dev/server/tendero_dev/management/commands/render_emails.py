from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tendero.accounts.models import Account, EmailKind, Language, OutgoingEmail
from tendero.accounts.services.email_content import build_message
from tendero.accounts.services.sessions import find_active_member

SAMPLE_ORDERS = [{"number": 1041, "customer_name": "Inés Carrión"}, {"number": 1042, "customer_name": "José Muñoz"}]
SAMPLE_ORDER_COUNT = 5


class Command(BaseCommand):
    help = "Write the HTML part of each kind of email to <output_directory>/<kind>.html, addressed to an owner."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("owner_email")
        parser.add_argument("language", choices=Language.values)
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        account = Account.objects.get(email=options["owner_email"])
        account.language = options["language"]
        member = find_active_member(account)
        if member is None:
            raise CommandError(f"{account.email} has no active membership")
        context = {"business_id": str(member.business_id), "order_count": SAMPLE_ORDER_COUNT, "orders": SAMPLE_ORDERS}
        options["output_directory"].mkdir(parents=True, exist_ok=True)
        for kind in EmailKind:
            message = build_message(OutgoingEmail(account=account, kind=kind, context=context))
            if message is None:
                raise CommandError(f"{account.email} cannot receive the {kind} email")
            [(html, _)] = message.alternatives
            (options["output_directory"] / f"{kind}.html").write_text(html, encoding="utf-8")
