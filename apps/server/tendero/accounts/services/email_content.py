"""Builds the message of an OutgoingEmail from the state of its account at the time of sending."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from tendero.accounts.models import Account, EmailKind, Member, OutgoingEmail, Permission
from tendero.accounts.services.sessions import find_active_member
from tendero.accounts.texts import get_texts


@dataclass(frozen=True)
class EmailContent:
    """The values of the email templates, which omit the empty ones."""

    subject: str
    body: str
    note: str
    action_label: str = ""
    action_url: str = ""
    invite_code: str = ""
    orders: list[dict[str, Any]] = field(default_factory=list)
    unlisted_orders_label: str = ""


def build_message(email: OutgoingEmail) -> EmailMultiAlternatives | None:
    """Return None if the account was disabled or lost access to the content after `email` was queued."""
    account = email.account
    texts = get_texts(account.language)
    content = _build_content(email, texts) if account.is_active else None
    if content is None:
        return None
    context = {
        "content": content,
        "texts": texts,
        "language": account.language,
        "greeting": texts["greeting"].format(name=account.name),
    }
    message = EmailMultiAlternatives(
        # A header cannot contain a line break, and a business name can.
        subject=" ".join(content.subject.split()),
        body=render_to_string("accounts/email/message.txt", context),
        to=[account.email],
        headers={"Auto-Submitted": "auto-generated"},
    )
    message.attach_alternative(render_to_string("accounts/email/message.html", context), "text/html")
    return message


def build_password_url(account: Account) -> str:
    encoded_id = urlsafe_base64_encode(str(account.id).encode())
    path = reverse("password-form", args=[account.language, encoded_id, default_token_generator.make_token(account)])
    return f"{settings.PUBLIC_URL}{path}"


def _build_content(email: OutgoingEmail, texts: dict[str, str]) -> EmailContent | None:
    if email.kind == EmailKind.WELCOME:
        return _build_welcome_content(email, texts)
    if email.kind == EmailKind.PENDING_ORDERS:
        return _build_pending_orders_content(email, texts)
    return _build_password_content(email, texts)


def _build_password_content(email: OutgoingEmail, texts: dict[str, str]) -> EmailContent:
    return EmailContent(
        subject=texts[f"{email.kind}_subject"],
        body=texts[f"{email.kind}_body"].format(email=email.account.email),
        note=texts[f"{email.kind}_note"].format(day_count=timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days),
        action_label=texts[f"{email.kind}_action"],
        action_url=build_password_url(email.account),
    )


def _build_welcome_content(email: OutgoingEmail, texts: dict[str, str]) -> EmailContent | None:
    member = _find_recipient_member(email)
    if member is None:
        return None
    return EmailContent(
        subject=texts["welcome_subject"].format(business_name=member.business.name),
        body=texts["welcome_body"].format(business_name=member.business.name, email=email.account.email),
        note=texts["welcome_note"],
        invite_code=member.business.invite_code,
    )


def _build_pending_orders_content(email: OutgoingEmail, texts: dict[str, str]) -> EmailContent | None:
    member = _find_recipient_member(email)
    if member is None or not member.has_any_permission(Permission.ORDERS):
        return None
    order_count, orders = email.context["order_count"], email.context["orders"]
    unlisted_count = order_count - len(orders)
    plural_form = "one" if order_count == 1 else "other"
    return EmailContent(
        subject=texts[f"pending_orders_subject_{plural_form}"].format(
            order_count=order_count, business_name=member.business.name
        ),
        body=texts[f"pending_orders_body_{plural_form}"],
        note=texts["pending_orders_note"],
        orders=orders,
        unlisted_orders_label=texts["unlisted_orders"].format(order_count=unlisted_count) if unlisted_count else "",
    )


def _find_recipient_member(email: OutgoingEmail) -> Member | None:
    """Return the account's active membership if it is in the business that queued `email`."""
    member = find_active_member(email.account)
    return member if member is not None and str(member.business_id) == email.context["business_id"] else None
