"""The permission matrix: a valid request for each route and method, and the callers who may send it."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from string import Template

from tendero.accounts.models import Member, Permission, Role
from tendero.testing.clients import ApiClient, create_account_client, create_customer_client, create_member_client
from tendero.testing.factories import FACTORY_PASSWORD, AccountFactory, CustomerFactory, MemberFactory
from tendero.testing.store import create_import_file, create_photo_file
from tendero.testing.transactions import roll_back_changes

# A permission's name stands for a staff member with only that permission. "other" callers belong to another business.
OWNERS = frozenset({"owner", "other_owner"})
CATALOG = OWNERS | {"catalog"}
STOCK = OWNERS | {"stock"}
ORDERS = OWNERS | {"orders"}
CUSTOMERS = OWNERS | {"customers"}
PROMOTIONS = OWNERS | {"promotions"}
REPORTS = OWNERS | {"reports"}
ACCOUNTS = OWNERS | {"unlinked", "removed_owner", "no_permission", *Permission.values}
STOREFRONT = frozenset({"customer", "other_customer"})
ALL_CALLERS = ACCOUNTS | STOREFRONT | {"anonymous"}
OTHER_BUSINESS_CALLERS = frozenset({"other_owner", "other_customer"})


@dataclass(frozen=True)
class Route:
    """`$name` in `request_line` or `body` is replaced with that entry of Store.values."""

    request_line: str
    allowed_callers: frozenset[str]
    success_status: int = 200
    body: dict = field(default_factory=dict)
    file_factories: dict[str, Callable] = field(default_factory=dict)

    def __str__(self):
        return self.request_line

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def url(self):
        return self.request_line.split()[1]

    @property
    def path(self):
        return self.url.partition("?")[0]


ORDER_BODY = {"items": [{"product_id": "$product_id", "qty": 1}]}

ROUTES = [
    Route("GET /health", ALL_CALLERS),
    Route("GET /live", ALL_CALLERS, 426),
    Route("POST /auth/login", ALL_CALLERS, 200, {"email": "$email", "password": FACTORY_PASSWORD}),
    Route("POST /auth/password-reset", ALL_CALLERS, 204, {"email": "$email"}),
    Route("POST /auth/logout", ACCOUNTS, 204),
    Route("GET /auth/me", ACCOUNTS),
    Route("PATCH /auth/me", ACCOUNTS, 200, {"language": "es"}),
    Route("POST /auth/password", ACCOUNTS, 204, {"current_password": FACTORY_PASSWORD, "new_password": "ripe kiwi 42"}),
    Route("GET /business/invite-code", OWNERS),
    Route("POST /business/invite-code", OWNERS),
    Route("GET /members", OWNERS),
    Route("POST /members", OWNERS, 201, {"email": "$email", "permissions": []}),
    Route("GET /members/$member_id", OWNERS),
    Route("PATCH /members/$member_id", OWNERS, 200, {"role": "staff"}),
    Route("DELETE /members/$member_id", OWNERS, 204),
    Route("GET /categories", CATALOG | STOCK | ORDERS),
    Route("POST /categories", CATALOG, 201, {"name": "Drinks"}),
    Route("POST /categories/reorder", CATALOG, 200, {"ids": ["$category_id"]}),
    Route("PATCH /categories/$category_id", CATALOG, 200, {"name": "Drinks"}),
    Route("DELETE /categories/$category_id", CATALOG, 204),
    Route("GET /products", CATALOG | STOCK | ORDERS),
    Route("POST /products", CATALOG, 201, {"name": "Cola", "sale_price": "1.00", "category_id": "$category_id"}),
    Route("POST /products", CATALOG, 201, {"name": "Cola", "sale_price": "1.00", "stock": 5}),
    Route("GET /products/summary", CATALOG | STOCK),
    Route("GET /products/$product_id", CATALOG | STOCK | ORDERS),
    Route("PATCH /products/$product_id", CATALOG, 200, {"name": "Cola"}),
    # Changing the stock in the product form needs two permissions.
    Route("PATCH /products/$product_id", CATALOG & STOCK, 200, {"stock": 20}),
    Route("DELETE /products/$product_id", CATALOG),
    Route("POST /products/$product_id/photos", CATALOG, 201, file_factories={"photo": create_photo_file}),
    Route("DELETE /products/$product_id/photos?path=$path", CATALOG),
    Route("POST /products/$product_id/cover", CATALOG, 200, {"path": "$path"}),
    Route("GET /product-export", CATALOG),
    Route("POST /product-imports", CATALOG, 201, file_factories={"file": create_import_file}),
    Route("GET /product-imports/$import_id", CATALOG),
    Route("PATCH /product-imports/$import_id", CATALOG),
    Route("GET /product-imports/$import_id/problems", CATALOG),
    Route("POST /product-imports/$import_id/confirm", CATALOG),
    Route("GET /stock-movements?product_id=$product_id", STOCK),
    Route("POST /stock-movements", STOCK, 201, {"product_id": "$product_id", "delta": 1}),
    Route("GET /stock-alerts", STOCK),
    Route("GET /stock-alerts/recent?since=2020-01-01T00:00Z", STOCK),
    Route("GET /orders", ORDERS),
    Route("GET /orders?customer_id=$customer_id", ORDERS | CUSTOMERS),
    Route("POST /orders", ORDERS, 201, ORDER_BODY),
    Route("GET /orders/summary", ORDERS),
    Route("GET /orders/$order_id", ORDERS),
    Route("POST /orders/$order_id/status", ORDERS, 200, {"expected_status": "in_transit", "status": "delivered"}),
    Route("GET /customers", CUSTOMERS),
    Route("GET /customers/names", ORDERS),
    Route("GET /customers/summary", CUSTOMERS),
    Route("GET /customers/$customer_id", CUSTOMERS),
    Route("GET /promotions", PROMOTIONS),
    Route("POST /promotions", PROMOTIONS, 201, {"body": "Fresh bread"}),
    Route("GET /promotions/audiences", PROMOTIONS),
    Route("GET /reports/sales", REPORTS),
    Route("GET /reports/top-products", REPORTS),
    Route("GET /reports/inventory", REPORTS),
    Route("GET /reports/below-cost", REPORTS),
    Route("POST /reports/exports", REPORTS, 201),
    Route("GET /reports/exports/$export_id", REPORTS),
    Route("GET /reports/exports/$export_id/file", REPORTS),
    Route("POST /storefront/join", ALL_CALLERS, 201, {"invite_code": "$invite_code", "full_name": "Lucía"}),
    Route("GET /storefront/me", STOREFRONT),
    Route("PATCH /storefront/me", STOREFRONT, 200, {"city": "Quito"}),
    Route("GET /storefront/categories", STOREFRONT),
    Route("GET /storefront/products", STOREFRONT),
    Route("GET /storefront/orders", STOREFRONT),
    Route("POST /storefront/orders", STOREFRONT, 201, ORDER_BODY),
]


def substitute_values(text, store):
    return Template(text).substitute(store.values)


def send_request(route, caller, store):
    """Send `route` as `caller`, and leave the database unchanged."""
    url = substitute_values(route.url, store)
    with roll_back_changes():
        client = create_client(caller, store)
        if route.file_factories:
            files = {name: create_file() for name, create_file in route.file_factories.items()}
            return client.post(url, files, format="multipart")
        return client.generic(route.method, url, substitute_values(json.dumps(route.body), store), "application/json")


def create_client(caller, store):
    match caller:
        case "anonymous":
            return ApiClient()
        case "unlinked":
            return create_account_client(AccountFactory())
        case "customer":
            return create_customer_client(store.customer)
        case "other_customer":
            return create_customer_client(CustomerFactory())
        case "other_owner":
            promotion_recipient = CustomerFactory(push_token="push-token")
            return create_member_client(MemberFactory(business=promotion_recipient.business, role=Role.OWNER))
        case "owner":
            return create_member_client(store.owner)
        case "removed_owner":
            return _create_changed_member_client(store, active=False)
        case "no_permission":
            return _create_changed_member_client(store, role=Role.STAFF)
        case permission:
            return _create_changed_member_client(store, role=Role.STAFF, permissions=[Permission(permission)])


def _create_changed_member_client(store, **changes):
    """Reuse one member for every caller, because an export or import is visible only to the member who created it."""
    Member.objects.filter(id=store.owner.id).update(**changes)
    return create_member_client(store.owner)
