"""What a socket's token currently entitles it to receive."""

from dataclasses import dataclass

from django.utils import timezone

from tendero.accounts.models import Member, Permission
from tendero.accounts.serializers import MembershipSerializer
from tendero.accounts.services.sessions import find_session
from tendero.catalog.permissions import PRODUCT_READ_PERMISSIONS
from tendero.core.events import Audience, EventType, encode_event, get_account_channel, get_audience_channel


@dataclass(frozen=True)
class SocketAccess:
    channel_names: frozenset[str]
    membership_event: str


def find_socket_access(token: str) -> SocketAccess | None:
    session = find_session(token)
    if session is None or session.member is None:
        return None
    member = session.member
    audience_channels = [get_audience_channel(member.business_id, audience) for audience in _get_audiences(member)]
    with timezone.override(member.business.timezone):
        membership_event = encode_event(EventType.MEMBER_UPDATED, MembershipSerializer(member).data)
    return SocketAccess(frozenset([get_account_channel(member.account_id), *audience_channels]), membership_event)


def _get_audiences(member: Member) -> list[Audience]:
    """Mirror the REST permissions: a member receives only rows that it could also request."""
    audiences = []
    if member.has_any_permission(Permission.ORDERS):
        audiences.append(Audience.ORDERS)
    if member.has_any_permission(*PRODUCT_READ_PERMISSIONS):
        audiences.append(Audience.PRODUCTS_WITH_COSTS if member.can_see_costs else Audience.PRODUCTS)
    return audiences
