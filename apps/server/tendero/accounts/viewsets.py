from collections.abc import Mapping
from typing import cast

from drf_spectacular.authentication import TokenScheme

from tendero.accounts.models import Business, Member, Permission
from tendero.accounts.services.sessions import Session
from tendero.core.errors import ForbiddenError
from tendero.core.views import BaseViewSet


class MemberViewSet(BaseViewSet):
    """Base class of the routes that a business's members call; see HasRequiredPermission."""

    required_permissions: Mapping[str, list[Permission]] = {}

    @property
    def member(self) -> Member:
        return cast(Member, cast(Session, self.request.auth).member)

    @property
    def business(self) -> Business:
        return self.member.business

    def get_visibility_context(self) -> dict[str, bool]:
        return {"can_see_costs": self.member.can_see_costs}

    def require_permission(self, permission: Permission) -> None:
        """Check a permission that depends on the request's input."""
        if not self.member.has_any_permission(permission):
            raise ForbiddenError


class DeviceTokenScheme(TokenScheme):
    target_class = "tendero.accounts.authentication.DeviceTokenAuthentication"
    name = "memberToken"
    priority = 0
