from django.db import models

from tendero.core.models import Job, TenantModel


class DecimalMark(models.TextChoices):
    POINT = "."
    COMMA = ","


class ProblemCode(models.TextChoices):
    """Why a row is not imported. The app chooses its text by this code."""

    MISSING_NAME = "missing_name"
    MISSING_PRICE = "missing_price"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NEGATIVE_NUMBER = "negative_number"
    NUMBER_TOO_LARGE = "number_too_large"
    TOO_MANY_DECIMALS = "too_many_decimals"
    NOT_AN_INTEGER = "not_an_integer"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_ID = "invalid_id"
    ROUNDED_BARCODE = "rounded_barcode"
    FORMULA_ERROR = "formula_error"
    EXTRA_CELLS = "extra_cells"
    AMBIGUOUS_MATCH = "ambiguous_match"
    CONFLICTING_ROWS = "conflicting_rows"
    DUPLICATE_ROW = "duplicate_row"
    NO_PRODUCT_DATA = "no_product_data"
    VARIANT_PARENT = "variant_parent"
    ABOVE_HEADER = "above_header"


# These rows need no correction, so they count as skipped and not as errors.
SKIP_CODES = {
    ProblemCode.DUPLICATE_ROW,
    ProblemCode.NO_PRODUCT_DATA,
    ProblemCode.VARIANT_PARENT,
    ProblemCode.ABOVE_HEADER,
}


class ProductImport(Job):
    file_name = models.TextField()
    sheet_name = models.TextField(null=True)
    # Product field name to column index or null.
    mapping = models.JSONField(default=dict)
    # The member's answer about ambiguous numbers.
    decimal_mark = models.CharField(max_length=1, choices=DecimalMark.choices, null=True)
    # Rows per outcome: those of the last preview, then those that the job applied.
    counts = models.JSONField(default=dict)

    @property
    def file_path(self) -> str:
        """The uploaded file's path in the private storage."""
        return f"imports/{self.id}"


class ImportProblem(TenantModel):
    """A row that is skipped or in error."""

    product_import = models.ForeignKey(
        ProductImport, on_delete=models.CASCADE, related_name="problems", db_constraint=False, db_index=False
    )
    row_number = models.IntegerField()
    problem_code = models.CharField(max_length=32, choices=ProblemCode.choices)
    cell = models.TextField(null=True)
    value = models.TextField(default="")
    product_name = models.TextField(default="")

    class Meta:
        constraints = (models.UniqueConstraint(fields=["product_import", "row_number"], name="problem_once_per_row"),)

    @property
    def is_skipped(self) -> bool:
        return self.problem_code in SKIP_CODES
