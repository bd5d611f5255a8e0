from typing import Any

from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from tendero.accounts.authentication import activate_business
from tendero.customers.models import Customer
from tendero.customers.services import find_customer_by_token


class CustomerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Customer, None]:
        customer = find_customer_by_token(key)
        if customer is None:
            raise AuthenticationFailed("The customer token is unknown")
        activate_business(customer.business)
        return customer, None


class IsCustomer(BasePermission):
    def has_permission(self, request: Request, view: Any) -> bool:
        return isinstance(request.successful_authenticator, CustomerTokenAuthentication)


class CustomerTokenScheme(TokenScheme):
    target_class = "tendero.storefront.authentication.CustomerTokenAuthentication"
    name = "customerToken"
    priority = 0
