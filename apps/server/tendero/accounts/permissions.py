from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from tendero.accounts.models import Permission
from tendero.accounts.services.sessions import Session
from tendero.core.errors import ForbiddenError

OWNER_ONLY: list[Permission] = []


class HasRequiredPermission(BasePermission):
    """Requires any of `view.required_permissions[view.action]`. An action that is not listed is for owners only."""

    message = ForbiddenError.default_detail

    def has_permission(self, request: Request, view: Any) -> bool:
        session = request.auth
        if not isinstance(session, Session) or session.member is None:
            return False
        return session.member.has_any_permission(*view.required_permissions.get(view.action, OWNER_ONLY))
