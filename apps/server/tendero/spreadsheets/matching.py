"""Finds the stored product that a row describes, and the fields in which they differ."""

from collections import defaultdict
from collections.abc import Callable
from typing import Any

from tendero.accounts.models import Business
from tendero.catalog.barcodes import normalize_barcode
from tendero.catalog.models import Category, Product
from tendero.core.text import normalize_text
from tendero.spreadsheets.reading.tables import clean_text

NORMALIZERS: dict[str, Callable[[str], str]] = {
    "name": normalize_text,
    "category": normalize_text,
    "barcode": normalize_barcode,
}


def normalize_values(values: dict[str, Any]) -> dict[str, Any]:
    """Return `values` in a form in which the spellings of one name, category or barcode are equal."""
    return {name: NORMALIZERS[name](value) if name in NORMALIZERS else value for name, value in values.items()}


class CatalogIndex:
    """A business's products and categories, loaded in two queries."""

    def __init__(self, business: Business) -> None:
        self.products_by_id = {product.id: product for product in Product.objects.filter(business=business)}
        self.category_names = dict(Category.objects.filter(business=business).values_list("id", "name"))
        self._products_by_name: dict[str, list[Product]] = defaultdict(list)
        self._products_by_barcode: dict[str, list[Product]] = defaultdict(list)
        self._products_by_name_and_barcode: dict[tuple[str, str], list[Product]] = defaultdict(list)
        for product in self.products_by_id.values():
            self._products_by_name[product.normalized_name].append(product)
            self._products_by_barcode[product.normalized_barcode].append(product)
            self._products_by_name_and_barcode[product.normalized_name, product.normalized_barcode].append(product)

    def find_products(self, values: dict[str, Any]) -> list[Product]:
        """Match by id, else by name and barcode. An empty cell or stored barcode contradicts nothing."""
        if values.get("id") in self.products_by_id:
            return [self.products_by_id[values["id"]]]
        name, barcode = get_match_key(values)
        if not name:
            return self._products_by_barcode.get(barcode, []) if barcode else []
        if exact_matches := self._products_by_name_and_barcode.get((name, barcode)):
            return exact_matches
        if barcode:
            return self._products_by_name_and_barcode.get((name, ""), [])
        return self._products_by_name.get(name, [])

    def get_values(self, product: Product) -> dict[str, Any]:
        """Return the fields of `product` as a spreadsheet has them, with the category by name."""
        return {
            "name": product.name,
            "category": self.category_names.get(product.category_id, "") if product.category_id else "",
            "barcode": product.barcode,
            "cost_price": product.cost_price,
            "sale_price": product.sale_price,
            "stock": product.stock,
            "low_stock_threshold": product.low_stock_threshold,
            "active": product.active,
        }

    def get_changes(self, product: Product, values: dict[str, Any]) -> dict[str, Any]:
        """Return the `values` that would change `product`. Stock never does, and only a match by id renames."""
        changes = {
            name: values[name]
            for name, stored_value in self.get_values(product).items()
            if name in values and name not in ("name", "stock") and not _is_equivalent(name, values[name], stored_value)
        }
        if values.get("id") == product.id and "name" in values and values["name"] != clean_text(product.name):
            changes["name"] = values["name"]
        return changes


def get_match_key(values: dict[str, Any]) -> tuple[str, str]:
    return normalize_text(values.get("name", "")), normalize_barcode(values.get("barcode", ""))


def _is_equivalent(field_name: str, value: Any, stored_value: Any) -> bool:
    if value == stored_value:
        return True
    normalize = NORMALIZERS.get(field_name)
    return normalize is not None and normalize(value) == normalize(clean_text(stored_value))
