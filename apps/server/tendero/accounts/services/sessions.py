"""Sign-in and per-device tokens."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.contrib.auth import authenticate
from django.db.models import FilteredRelation, Q
from django.utils import timezone

from tendero.accounts.models import Account, Business, DeviceToken, Member, normalize_email
from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.events import publish_access_change
from tendero.core.rate_limits import RateLimit
from tendero.core.tenancy import bypass_row_security
from tendero.core.text import compute_digest

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
TOKEN_USAGE_RESOLUTION = timedelta(hours=1)
ACCOUNT_SIGN_IN_LIMIT = RateLimit("failed sign-ins per account", max_count=10, window=timedelta(minutes=5))
ADDRESS_SIGN_IN_LIMIT = RateLimit("failed sign-ins per address", max_count=50, window=timedelta(minutes=5))

TOKEN_QUERY = CompiledQuery[Any](
    DeviceToken.objects.filter(digest=Parameter("digest")).annotate(
        member=FilteredRelation("account__memberships", condition=Q(account__memberships__active=True))
    ),
    related_models={"account": Account, "member": Member, "member__business": Business},
)


@dataclass(frozen=True)
class Session:
    token_digest: str
    account: Account
    member: Member | None


def verify_credentials(*, email: str, password: str, client_address: str) -> Account | None:
    """Return the matching enabled account. On None, the caller must commit so that the failure is counted."""
    email = normalize_email(email)
    ACCOUNT_SIGN_IN_LIMIT.check_subject(email)
    ADDRESS_SIGN_IN_LIMIT.check_subject(client_address)
    account = authenticate(username=email, password=password)
    if account is None:
        ACCOUNT_SIGN_IN_LIMIT.record_attempt(email)
        ADDRESS_SIGN_IN_LIMIT.record_attempt(client_address)
    return account


def create_token(*, account: Account) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(digest=compute_digest(token), account=account)
    return token


def revoke_token(*, session: Session) -> None:
    DeviceToken.objects.filter(digest=session.token_digest).delete()
    publish_access_change(session.account.id)


def revoke_account_tokens(*, account: Account, kept_digest: str = "") -> None:
    account.device_tokens.exclude(digest=kept_digest).delete()
    publish_access_change(account.id)


def find_session(token: str) -> Session | None:
    """Return the session of `token`, or None if it is unknown or expired or its account is disabled."""
    now = timezone.now()
    with bypass_row_security():
        device_tokens = TOKEN_QUERY.fetch_instances(digest=compute_digest(token))
    if not device_tokens:
        return None
    device_token = device_tokens[0]
    idle_time = now - device_token.last_used_at
    if idle_time > TOKEN_IDLE_TIMEOUT or not device_token.account.is_active:
        return None
    if idle_time > TOKEN_USAGE_RESOLUTION:
        DeviceToken.objects.filter(digest=device_token.digest).update(last_used_at=now)
    if device_token.member is not None:
        device_token.member.account = device_token.account
    return Session(device_token.digest, device_token.account, device_token.member)


def find_active_member(account: Account) -> Member | None:
    with bypass_row_security():
        return account.memberships.select_related("business").filter(active=True).first()
