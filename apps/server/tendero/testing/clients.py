import secrets

from rest_framework.test import APIClient

from tendero.accounts.services.sessions import create_token
from tendero.core.text import compute_digest
from tendero.testing.factories import MemberFactory
from tendero.testing.roles import use_application_role


class ApiClient(APIClient):
    """Sends requests that row security binds, as it does in production."""

    def __init__(self, token=None):
        super().__init__()
        self.token = token
        if token:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def request(self, **kwargs):
        with use_application_role():
            return super().request(**kwargs)


def create_account_client(account):
    return ApiClient(create_token(account=account))


def create_member_client(member):
    return create_account_client(member.account)


def create_staff_client(business, *permissions):
    return create_member_client(MemberFactory(business=business, permissions=list(permissions)))


def create_customer_client(customer):
    token = secrets.token_urlsafe()
    customer.token_digest = compute_digest(token)
    customer.save()
    return ApiClient(token)
