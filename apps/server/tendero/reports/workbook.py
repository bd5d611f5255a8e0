"""The sheets of a report export."""

from collections.abc import Iterator, Sequence
from typing import IO, Any

from django.db.models import F, QuerySet
from django.utils import timezone

from tendero.catalog.selectors import list_products
from tendero.core.jobs import set_job_progress
from tendero.core.workbooks import CellFormat, Column, create_workbook, write_sheet
from tendero.orders.models import OrderItem
from tendero.reports.labels import get_label
from tendero.reports.models import ReportExport
from tendero.reports.periods import Period
from tendero.reports.selectors.inventory import get_inventory_report
from tendero.reports.selectors.sales import get_sales_report, list_period_orders

CHUNK_ROW_COUNT = 2000

# Each dictionary maps a query field to its column, whose title is a key of get_label.
ORDER_COLUMNS = {
    "number": Column("order", CellFormat.INTEGER, width=10),
    "created_at": Column("date", CellFormat.DATETIME, width=18),
    "status": Column("status"),
    "channel": Column("channel", width=20),
    "total": Column("total", CellFormat.MONEY),
    "total_cost": Column("cost", CellFormat.MONEY),
}
CUSTOMER_COLUMNS = {
    "customer__full_name": Column("customer", width=28),
    "customer__phone": Column("phone"),
    "delivery_address": Column("address", width=40),
}
LINE_COLUMNS = {
    "order__number": Column("order", CellFormat.INTEGER, width=10),
    "order__created_at": Column("date", CellFormat.DATETIME, width=18),
    "order__status": Column("status"),
    "name_snapshot": Column("product", width=36),
    "qty": Column("quantity", CellFormat.INTEGER, width=10),
    "unit_price": Column("sale_price", CellFormat.MONEY),
    "unit_cost": Column("cost_price", CellFormat.MONEY),
    "amount": Column("total", CellFormat.MONEY),
}
INVENTORY_COLUMNS = {
    "name": Column("product", width=36),
    "category__name": Column("category", width=20),
    "barcode": Column("barcode"),
    "stock": Column("stock", CellFormat.INTEGER, width=10),
    "cost_price": Column("cost_price", CellFormat.MONEY),
    "sale_price": Column("sale_price", CellFormat.MONEY),
}
SUMMARY_COLUMNS = [
    Column("business", width=28),
    Column("currency", width=10),
    Column("date_from", CellFormat.DATE),
    Column("date_to", CellFormat.DATE),
    Column("total_sales", CellFormat.MONEY),
    Column("profit", CellFormat.MONEY),
    Column("order_count", CellFormat.INTEGER, width=10),
    Column("customer_count", CellFormat.INTEGER, width=10),
    Column("product_count", CellFormat.INTEGER, width=10),
    Column("cost_value", CellFormat.MONEY),
    Column("sale_value", CellFormat.MONEY),
    Column("margin", CellFormat.MONEY),
]


def write_report_workbook(file: IO[bytes], export: ReportExport) -> None:
    period = Period(export.date_from, export.date_to)
    orders = list_period_orders(export.business, period)
    lines = OrderItem.objects.filter(order__in=orders).annotate(amount=F("qty") * F("unit_price"))
    order_columns = ORDER_COLUMNS | CUSTOMER_COLUMNS if export.has_customer_details else ORDER_COLUMNS
    sheets: list[tuple[str, dict[str, Column], QuerySet[Any]]] = [
        ("orders", order_columns, orders.order_by("number")),
        ("lines", LINE_COLUMNS, lines.order_by("order__number", "line_number")),
        ("inventory", INVENTORY_COLUMNS, list_products(business=export.business, active=True)),
    ]
    reader = RowReader(export, total_row_count=sum(queryset.count() for _, _, queryset in sheets))
    with create_workbook(file) as workbook:
        summary_columns = _translate_columns(SUMMARY_COLUMNS, export.language)
        write_sheet(workbook, get_label("summary", export.language), summary_columns, [_build_summary(export, period)])
        for title, columns, queryset in sheets:
            sheet_columns = _translate_columns(list(columns.values()), export.language)
            write_sheet(workbook, get_label(title, export.language), sheet_columns, reader.read_rows(queryset, columns))


class RowReader:
    """Streams querysets as cell values and reports the export's progress."""

    def __init__(self, export: ReportExport, total_row_count: int) -> None:
        self.export = export
        self.total_row_count = max(total_row_count, 1)
        self.read_row_count = 0
        self.business_timezone = timezone.get_current_timezone()

    def read_rows(self, queryset: QuerySet[Any], columns: dict[str, Column]) -> Iterator[Sequence[object]]:
        for row in queryset.values_list(*columns).iterator(CHUNK_ROW_COUNT):
            yield [self._convert_value(value, column) for value, column in zip(row, columns.values(), strict=True)]
            self.read_row_count += 1
            if self.read_row_count % CHUNK_ROW_COUNT == 0:
                set_job_progress(self.export, min(99, 100 * self.read_row_count // self.total_row_count))

    def _convert_value(self, value: Any, column: Column) -> object:
        if column.cell_format == CellFormat.DATETIME:
            return value.astimezone(self.business_timezone)
        if column.title in ("status", "channel"):
            return get_label(value, self.export.language)
        return value


def _build_summary(export: ReportExport, period: Period) -> list[object]:
    figures = {
        "business": export.business.name,
        "currency": export.business.currency,
        "date_from": period.date_from,
        "date_to": period.date_to,
        **get_sales_report(export.business, period),
        **get_inventory_report(export.business),
    }
    return [figures[column.title] for column in SUMMARY_COLUMNS]


def _translate_columns(columns: list[Column], language: str) -> list[Column]:
    return [Column(get_label(column.title, language), column.cell_format, column.width) for column in columns]
