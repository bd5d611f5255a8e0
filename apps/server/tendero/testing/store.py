"""A business with a row in every tenant table, for tests that cover the whole API or database."""

from dataclasses import dataclass
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from tendero.accounts.models import Member, Role
from tendero.customers.models import Customer
from tendero.reports.models import ReportExport
from tendero.reports.tasks import build_export
from tendero.testing.clients import create_customer_client, create_member_client
from tendero.testing.factories import AccountFactory, CategoryFactory, CustomerFactory, MemberFactory, ProductFactory
from tendero.testing.requests import change_status, place_order
from tendero.testing.roles import run_task

COST_PRICE = "731.29"


@dataclass(frozen=True)
class Store:
    owner: Member
    customer: Customer
    # Strings that a request can contain, by field name.
    values: dict[str, str]


def create_photo_file():
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return SimpleUploadedFile("photo.jpg", content.getvalue())


def create_import_file():
    """The second product has an invalid price, so the import has a problem row."""
    return SimpleUploadedFile("products.csv", b"Name,Price\nCola,1.50\nWater,free\n")


def create_store():
    owner = MemberFactory(role=Role.OWNER)
    business = owner.business
    second_owner = MemberFactory(business=business, role=Role.OWNER)
    client = create_member_client(second_owner)
    customer = CustomerFactory(business=business, push_token=f"push-{business.id}")
    # Low in stock and below cost, so that every product list has a row.
    product = ProductFactory(business=business, stock=6, cost_price=COST_PRICE)
    photo_response = client.post(f"/products/{product.id}/photos", {"photo": create_photo_file()}, format="multipart")
    order = place_order(create_customer_client(customer), (product, 1), headers={"Idempotency-Key": "key"}).json()
    change_status(client, order["id"], "pending", "in_transit")
    values = {
        "business_id": business.id,
        "invite_code": business.invite_code,
        "email": AccountFactory().email,
        "member_id": second_owner.id,
        "category_id": CategoryFactory(business=business).id,
        "product_id": product.id,
        "path": photo_response.json()["photos"][0]["path"],
        "customer_id": customer.id,
        "order_id": order["id"],
        "promotion_id": client.post("/promotions", {"body": "Fresh bread"}).json()["id"],
        "export_id": _create_export(owner).id,
        "import_id": _upload_import(owner)["id"],
    }
    return Store(owner, customer, {name: str(value) for name, value in values.items()})


def _create_export(member):
    export = ReportExport.objects.create(
        business=member.business,
        member=member,
        date_from="2026-01-01",
        date_to="2026-01-31",
        language="en",
        has_customer_details=False,
    )
    run_task(build_export, member.business_id, export.id)
    return export


def _upload_import(member):
    client = create_member_client(member)
    return client.post("/product-imports", {"file": create_import_file()}, format="multipart").json()
