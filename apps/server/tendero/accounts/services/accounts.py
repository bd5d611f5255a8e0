"""Issuing accounts, and changes to an account's profile and password."""

from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import serializers
from rest_framework.fields import get_error_detail

from tendero.accounts.models import Account, EmailKind, Language, normalize_email
from tendero.accounts.services.emails import queue_email
from tendero.accounts.services.sessions import Session, revoke_account_tokens
from tendero.core.events import publish_access_change
from tendero.core.locks import acquire_lock
from tendero.core.rate_limits import RateLimit
from tendero.core.tenancy import bypass_row_security

RESET_EMAIL_LIMIT = RateLimit("reset emails per account", max_count=5, window=timedelta(hours=1))


def create_account(*, email: str, name: str, password: str | None = None, language: str = Language.ENGLISH) -> Account:
    """Issue an account. Without `password`, the holder gets a set-password link by email."""
    account = Account(email=normalize_email(email), name=name.strip(), language=language)
    if password is not None:
        validate_password(password, account)
    account.set_password(password)
    _validate_account(account)
    account.save()
    if password is None:
        queue_email(account=account, kind=EmailKind.SET_PASSWORD)
    return account


def update_account(*, account: Account, email: str, name: str, language: str, is_active: bool) -> Account:
    """Apply the provider's corrections. A new `email` invalidates the password links sent to the previous one."""
    account.email = normalize_email(email)
    account.name = name.strip()
    account.language = language
    _validate_account(account)
    account.save(update_fields=["email", "name", "language"])
    with bypass_row_security():
        account.memberships.filter(active=True).update(display_name=account.name)
    set_account_enabled(account=account, is_enabled=is_active)
    publish_access_change(account.id)
    return account


def send_password_link(*, account: Account) -> None:
    if not account.is_active:
        raise ValidationError(f"The account {account.email} is disabled.")
    kind = EmailKind.RESET_PASSWORD if account.has_usable_password() else EmailKind.SET_PASSWORD
    queue_email(account=account, kind=kind)


def set_account_enabled(*, account: Account, is_enabled: bool) -> None:
    account.is_active = is_enabled
    account.save(update_fields=["is_active"])
    if not is_enabled:
        revoke_account_tokens(account=account)


def set_language(*, account: Account, language: str) -> None:
    account.language = language
    account.save(update_fields=["language"])


def update_profile(
    *,
    session: Session,
    display_name: str | None = None,
    language: str | None = None,
    order_reminders_enabled: bool | None = None,
) -> None:
    account, member = session.account, session.member
    if language is not None:
        set_language(account=account, language=language)
    if display_name is not None:
        account.name = display_name
        account.save(update_fields=["name"])
    if member is not None and display_name is not None:
        member.display_name = display_name
        member.save(update_fields=["display_name"])
    if member is not None and order_reminders_enabled is not None:
        member.order_reminder_preference = order_reminders_enabled
        member.save(update_fields=["order_reminder_preference"])
    publish_access_change(account.id)


def set_password(*, account: Account, new_password: str, kept_token_digest: str = "") -> None:
    """Store `new_password` and sign out every device except the one with `kept_token_digest`."""
    try:
        validate_password(new_password, account)
    except ValidationError as error:
        raise serializers.ValidationError({"new_password": get_error_detail(error)}) from error
    account.set_password(new_password)
    account.save(update_fields=["password"])
    revoke_account_tokens(account=account, kept_digest=kept_token_digest)


def request_password_reset(*, email: str) -> None:
    """Known and unknown emails share one outcome and one limit, so the response does not reveal accounts."""
    email = normalize_email(email)
    RESET_EMAIL_LIMIT.check_subject(email)
    RESET_EMAIL_LIMIT.record_attempt(email)
    if account := Account.objects.filter(email=email, is_active=True).first():
        queue_email(account=account, kind=EmailKind.RESET_PASSWORD)


def _validate_account(account: Account) -> None:
    # Without the lock, two concurrent requests with one email would both pass the uniqueness check.
    acquire_lock("account_email", account.email)
    account.full_clean()
