"""Team management."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from tendero.accounts.models import Account, Business, EmailKind, Member, Role, normalize_email
from tendero.accounts.services.emails import queue_email
from tendero.accounts.services.sessions import find_active_member
from tendero.core.errors import ConflictError, ErrorCode, FieldError
from tendero.core.events import publish_access_change
from tendero.core.locks import acquire_lock


def list_active_members(business: Business) -> QuerySet[Member]:
    return Member.objects.filter(business=business, active=True).select_related("account")


def add_member(*, business: Business, email: str, permissions: list[str], role: str = Role.STAFF) -> Member:
    """Link the account with `email` to `business`. A former member's row is reactivated, which keeps its history."""
    account = _lock_unlinked_account(business, normalize_email(email))
    member, _ = Member.objects.update_or_create(
        business=business,
        account=account,
        defaults={"display_name": account.name, "role": role, "permissions": sorted(set(permissions)), "active": True},
    )
    queue_email(account=account, kind=EmailKind.WELCOME, context={"business_id": str(business.id)})
    return member


def update_member(
    *, business: Business, member_id: UUID, role: str | None = None, permissions: list[str] | None = None
) -> Member:
    member = _lock_member(business, member_id)
    if role == Role.STAFF:
        _check_not_last_owner(member)
    if role is not None:
        member.role = role
    if permissions is not None:
        member.permissions = sorted(set(permissions))
    member.save(update_fields=["role", "permissions"])
    publish_access_change(member.account_id)
    return member


def remove_member(*, business: Business, member_id: UUID) -> None:
    member = _lock_member(business, member_id)
    _check_not_last_owner(member)
    member.active = False
    member.save(update_fields=["active"])
    publish_access_change(member.account_id)


def _lock_unlinked_account(business: Business, email: str) -> Account:
    account = Account.objects.select_for_update(no_key=True).filter(email=email, is_active=True, is_staff=False).first()
    current_member = find_active_member(account) if account else None
    if current_member is not None and current_member.business_id == business.id:
        raise FieldError("email", "already_member", "the account is already a member of this business")
    if account is None or current_member is not None:
        # One message for both causes, so that an owner cannot discover other businesses' accounts.
        raise FieldError("email", "account_unavailable", "no account with this email is available to add")
    return account


def _lock_member(business: Business, member_id: UUID) -> Member:
    """Lock the whole team, because the last-owner rule spans its rows."""
    acquire_lock("team", business.id)
    return get_object_or_404(list_active_members(business), id=member_id)


def _check_not_last_owner(member: Member) -> None:
    other_owners = list_active_members(member.business).filter(role=Role.OWNER, account__is_active=True)
    if member.is_owner and not other_owners.exclude(id=member.id).exists():
        raise ConflictError(ErrorCode.LAST_OWNER, f"{member.display_name} is the last active owner of the business")
