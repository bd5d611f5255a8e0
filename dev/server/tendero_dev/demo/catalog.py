import csv
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO
from pathlib import Path
from uuid import UUID

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from tendero.accounts.models import Member
from tendero.catalog.services.categories import create_category
from tendero.catalog.services.photos import add_photo
from tendero.catalog.services.products import create_product

PRODUCTS_PATH = Path(__file__).with_name("products.tsv")


@dataclass(frozen=True)
class DemoProduct:
    id: UUID
    final_stock: int
    popularity: int


def create_demo_products(owner: Member, picture_directory: Path) -> list[DemoProduct]:
    rows = list(csv.DictReader(PRODUCTS_PATH.read_text("utf-8").splitlines(), delimiter="\t"))
    category_names = dict.fromkeys(row["category"] for row in rows)
    categories = {name: create_category(business=owner.business, name=name) for name in category_names}
    demo_products = []
    for index, row in enumerate(rows):
        values = {
            "name": row["name"],
            "category_id": categories[row["category"]].id,
            "barcode": _build_ean_13(f"7861000{10042 + index}"),
            "cost_price": Decimal(row["cost_price"]),
            "sale_price": Decimal(row["sale_price"]),
        }
        product = create_product(member=owner, values=values)
        photo = _read_as_jpeg(picture_directory / f"{row['icon']}.png")
        add_photo(business=owner.business, product_id=product.id, photo=photo)
        demo_products.append(DemoProduct(product.id, int(row["stock"]), int(row["popularity"])))
    return demo_products


def _build_ean_13(digits: str) -> str:
    weighted_sum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-weighted_sum % 10}"


def _read_as_jpeg(picture_path: Path) -> SimpleUploadedFile:
    buffer = BytesIO()
    with Image.open(picture_path) as picture:
        picture.convert("RGB").save(buffer, "JPEG", quality=95)
    return SimpleUploadedFile("photo.jpg", buffer.getvalue())
