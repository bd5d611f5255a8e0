"""Matches column headers to fields."""

import fnmatch
import re
from collections.abc import Sequence

from tendero.core.text import normalize_text

ColumnMapping = dict[str, int | None]

# The fields whose column the member can choose.
PRODUCT_FIELDS = (
    "id",
    "name",
    "variant",
    "category",
    "barcode",
    "cost_price",
    "sale_price",
    "stock",
    "low_stock_threshold",
    "active",
)

# Comma-separated, best match first: WooCommerce's "Sale price" is a discount, so "Regular price" precedes it.
# An asterisk stands for the location name that Square appends.
HEADER_NAMES = {
    "id": "tendero id, id de tendero",
    "name": (
        "product name, nombre del producto, item name, nombre del artículo, name, nombre, product, producto, "
        "products, productos, title, título, description, descripción, item, artículo, detalle"
    ),
    "variant": "variant, variante, variation name, nombre de la variante, option 1 value, opción 1 valor",
    "category": (
        "category, categoría, categories, categorías, reporting category, department, departamento, familia, rubro, "
        "group, grupo, product type, tipo de producto, type, tipo, product category"
    ),
    "barcode": (
        "barcode, código de barras, código de barra, cód barras, variant barcode, gtin, ean, ean 13, upc, "
        "gtin upc ean or isbn, gtin upc ean o isbn, código"
    ),
    "cost_price": (
        "cost price, precio de costo, precio de coste, cost, costo, coste, unit cost, costo unitario, "
        "default unit cost, cost per item, costo por artículo, cost of goods, purchase price, precio de compra"
    ),
    "sale_price": (
        "selling price, precio de venta, regular price, precio normal, variant price, retail price, pvp, "
        "precio al público, price, precio, default price, precio por defecto, unit price, precio unitario, "
        "sale price, sales price"
    ),
    "stock": (
        "stock, existencias, existencia, stock actual, stock quantity, inventory, inventario, in stock, en stock, "
        "en inventario, variant inventory qty, inventory quantity, current quantity*, cantidad actual*, on hand, "
        "quantity, cantidad, qty, cant, unidades"
    ),
    "low_stock_threshold": (
        "low stock threshold, umbral de stock bajo, low stock, stock bajo, low stock amount, existencias bajas, "
        "inventario bajo, cantidad de bajo inventario, stock alert count*, minimum stock, min stock, stock mínimo, "
        "inventario mínimo, inv mínimo, mínimo, reorder point"
    ),
    "active": (
        "active, activo, available for sale, disponible para la venta, status, estado, published, publicado, "
        "archived, archivado"
    ),
    # The remaining columns relate a variant's row to its product's row.
    "variant_2": "option 2 value, opción 2 valor",
    "variant_3": "option 3 value, opción 3 valor",
    "handle": "handle, url handle",
    "row_type": "type, tipo",
    "parent": "parent, superior",
    "sku": "sku",
    "source_id": "id",
}
NEGATED_ACTIVE_HEADERS = {"archived", "archivado"}
CATEGORY_LIST_HEADERS = {"categories", "categorias"}


def normalize_header(header: str) -> str:
    """Drop case, accents, punctuation, spaces, "de", and a bracketed store name or unit as in "Price [Shop]"."""
    return re.sub(r"\[.*?\]|\(.*?\)|\bdel?\b|\W", "", normalize_text(header).replace("_", " "))


HEADER_PATTERNS = {
    field_name: ["*".join(map(normalize_header, name.split("*"))) for name in names.split(",")]
    for field_name, names in HEADER_NAMES.items()
}


def match_headers(headers: Sequence[str]) -> ColumnMapping:
    """Return the column index, or None, of each field in HEADER_NAMES."""
    normalized_headers = [normalize_header(header) for header in headers]
    mapping = {name: _find_column(normalized_headers, patterns) for name, patterns in HEADER_PATTERNS.items()}
    # "Type" is a category in Shopify, but "simple" or "variation" in WooCommerce, which has a parent column.
    if mapping["parent"] is not None and mapping["category"] == mapping["row_type"]:
        mapping["category"] = None
    return mapping


def _find_column(normalized_headers: list[str], patterns: list[str]) -> int | None:
    for pattern in patterns:
        if matching_headers := fnmatch.filter(normalized_headers, pattern):
            return normalized_headers.index(matching_headers[0])
    return None
