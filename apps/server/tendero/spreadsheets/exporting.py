"""Writes the catalog as a workbook that the importer reads back."""

from io import BytesIO

from tendero.accounts.models import Business, Language
from tendero.catalog.selectors import list_products
from tendero.core.workbooks import CellFormat, Column, create_workbook, write_sheet

# Product lookup, English and Spanish headers (both must be in HEADER_NAMES), cell format and width.
EXPORT_COLUMNS = (
    ("name", ("Name", "Nombre"), CellFormat.TEXT, 40),
    ("category__name", ("Category", "Categoría"), CellFormat.TEXT, 22),
    ("barcode", ("Barcode", "Código de barras"), CellFormat.TEXT, 18),
    ("cost_price", ("Cost price", "Precio de costo"), CellFormat.MONEY, 16),
    ("sale_price", ("Selling price", "Precio de venta"), CellFormat.MONEY, 16),
    ("stock", ("Stock", "Existencias"), CellFormat.INTEGER, 12),
    ("low_stock_threshold", ("Low-stock threshold", "Stock mínimo"), CellFormat.INTEGER, 12),
    ("active", ("Active", "Activo"), CellFormat.TEXT, 10),
    ("id", ("Tendero ID", "ID de Tendero"), CellFormat.TEXT, 38),
)
LANGUAGES: list[str] = [Language.ENGLISH, Language.SPANISH]
SHEET_TITLES = ("Products", "Productos")
BOOLEAN_LABELS = {True: ("Yes", "Sí"), False: ("No", "No")}


def build_product_workbook(*, business: Business, language: str) -> bytes:
    language_index = LANGUAGES.index(language)
    columns = [Column(titles[language_index], cell_format, width) for _, titles, cell_format, width in EXPORT_COLUMNS]
    products = list_products(business=business)
    rows = (
        [*values, BOOLEAN_LABELS[active][language_index], str(product_id)]
        for *values, active, product_id in products.values_list(*(column[0] for column in EXPORT_COLUMNS)).iterator()
    )
    file = BytesIO()
    with create_workbook(file) as workbook:
        write_sheet(workbook, SHEET_TITLES[language_index], columns, rows)
    return file.getvalue()
