from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from tendero.accounts.models import Account, Business
from tendero.accounts.services.sessions import Session, find_session
from tendero.core.tenancy import set_tenant


def activate_business(business: Business) -> None:
    """Scope the rest of the request to the rows and the time zone of `business`."""
    set_tenant(business.id)
    timezone.activate(business.timezone)


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, Session]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed("The token is unknown, expired or revoked")
        if session.member is not None:
            activate_business(session.member.business)
        return session.account, session
