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
from tendero.core.rate_limits import RateLimit

RESET_EMAIL_LIMIT = RateLimit("reset emails per account", max_count=5, window=timedelta(hours=1))


def create_account(*, email: str, name: str, password: str | None = None, language: str = Language.ENGLISH) -> Account:
    """Issue an account. Without `password`, the holder gets a set-password link by email."""
    account = Account(email=normalize_email(email), name=name.strip(), language=language)
    if password is not None:
        validate_password(password, account)
    account.set_password(password)
    account.full_clean()
    account.save()
    if password is None:
        queue_email(account=account, kind=EmailKind.SET_PASSWORD)
    return account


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
