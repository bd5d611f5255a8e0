import json
import secrets
import sys
from typing import Any

from django.contrib.auth.hashers import make_password
from django.core.management.base import BaseCommand
from django.db import transaction

from tendero.accounts.models import Account
from tendero.accounts.services.businesses import create_business
from tendero.accounts.services.sessions import create_token


class Command(BaseCommand):
    help = (
        'For each JSON line {"name", "business"?} on standard input, create an account that owns that business, '
        'and print a JSON line {"email", "password", "token"}.'
    )

    def handle(self, *args: Any, **options: Any) -> None:
        password = secrets.token_urlsafe()
        # Hashing is slow by design, so the accounts of one run share a hash.
        password_hash = make_password(password)
        for line in sys.stdin:
            account = _create_account(password_hash=password_hash, **json.loads(line))
            token = create_token(account=account)
            self.stdout.write(json.dumps({"email": account.email, "password": password, "token": token}))


@transaction.atomic
def _create_account(*, password_hash: str, name: str, business: dict[str, str] | None = None) -> Account:
    account = Account.objects.create(email=f"{secrets.token_hex(4)}@example.com", name=name, password=password_hash)
    if business is not None:
        create_business(**business, owner_email=account.email)
    return account
