from typing import Any

from rest_framework import serializers

from tendero.accounts.models import Language
from tendero.core.jobs import get_job_progress
from tendero.core.models import JobStatus
from tendero.core.serializers import MoneyField, Serializer
from tendero.spreadsheets.headers import PRODUCT_FIELDS
from tendero.spreadsheets.models import DecimalMark, ProblemCode, ProductImport


class ImportUploadSerializer(Serializer):
    file = serializers.FileField(
        help_text=(
            "A .csv or .xlsx file of at most 10 MB (else 413). Error codes: empty, unsupported_file, malformed_csv, "
            "too_many_rows, too_many_columns, workbook_too_large."
        )
    )


class ImportMappingSerializer(Serializer):
    """The column index, or null, of each product field. `variant` is appended to the name."""

    are_fields_required = True

    def get_fields(self) -> dict[str, Any]:
        return {
            field_name: serializers.IntegerField(min_value=0, allow_null=True, required=self.are_fields_required)
            for field_name in PRODUCT_FIELDS
        }


class ImportMappingChangeSerializer(ImportMappingSerializer):
    """An omitted field keeps its column."""

    are_fields_required = False


class ImportOptionsSerializer(Serializer):
    mapping = ImportMappingChangeSerializer()
    decimal_mark = serializers.ChoiceField(DecimalMark.choices)
    sheet_name = serializers.CharField(
        trim_whitespace=False, max_length=200, help_text="Choosing another sheet resets mapping and decimal_mark."
    )


class ImportCountsSerializer(Serializer):
    new = serializers.IntegerField()
    changed = serializers.IntegerField()
    unchanged = serializers.IntegerField()
    skipped = serializers.IntegerField()
    error = serializers.IntegerField()


class ImportColumnSerializer(Serializer):
    index = serializers.IntegerField()
    letter = serializers.CharField()
    header = serializers.CharField(help_text="Empty if the column has no header.")
    sample_values = serializers.ListField(child=serializers.CharField())


class ImportProblemSerializer(Serializer):
    row_number = serializers.IntegerField()
    cell = serializers.CharField(allow_null=True, help_text='Such as "D7". Null if no single cell is the cause.')
    value = serializers.CharField()
    product_name = serializers.CharField()
    problem_code = serializers.ChoiceField(ProblemCode.choices)
    is_skipped = serializers.BooleanField(help_text="True for a skipped row, false for a row in error.")


class ImportValuesSerializer(Serializer):
    name = serializers.CharField()
    category = serializers.CharField(help_text="The category's name, or empty.")
    barcode = serializers.CharField()
    cost_price = MoneyField()
    sale_price = MoneyField()
    stock = serializers.IntegerField()
    low_stock_threshold = serializers.IntegerField()
    active = serializers.BooleanField()


class ImportSampleRowSerializer(Serializer):
    row_number = serializers.IntegerField()
    old_values = ImportValuesSerializer(allow_null=True, help_text="Null for a new product.")
    new_values = ImportValuesSerializer()


class NumberReadingSerializer(Serializer):
    decimal_mark = serializers.ChoiceField(DecimalMark.choices)
    number = serializers.CharField(help_text='With a decimal point and no grouping, such as "12.5" or "12500".')


class NumberQuestionSerializer(Serializer):
    cell = serializers.CharField()
    value = serializers.CharField()
    product_name = serializers.CharField()
    readings = NumberReadingSerializer(many=True)


class BaseImportSerializer(Serializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(JobStatus.choices)
    file_name = serializers.CharField()
    counts = ImportCountsSerializer()


class ProductImportSerializer(BaseImportSerializer):
    progress_percent = serializers.SerializerMethodField()

    def get_progress_percent(self, product_import: ProductImport) -> int:
        return get_job_progress(product_import)


class ImportPreviewSerializer(BaseImportSerializer):
    sheet_name = serializers.CharField(allow_null=True, help_text="The one sheet that is read. Null for a .csv file.")
    sheet_names = serializers.ListField(
        child=serializers.CharField(), help_text="The sheets with content. If there are several, offer the choice."
    )
    columns = ImportColumnSerializer(many=True)
    mapping = ImportMappingSerializer()
    decimal_mark = serializers.ChoiceField(DecimalMark.choices, allow_null=True, help_text="The member's answer.")
    number_question = NumberQuestionSerializer(
        allow_null=True, help_text="Blocks confirmation until decimal_mark is set to that of one of its readings."
    )
    problems = ImportProblemSerializer(many=True, help_text="The first 50; the problems route lists them all.")
    sample_rows = ImportSampleRowSerializer(many=True, help_text="Up to 5 new products, then up to 5 changed ones.")
    new_category_names = serializers.ListField(child=serializers.CharField())
    ignored_stock_count = serializers.IntegerField(
        help_text="Existing products whose stock differs from the file's. An import sets only opening stock."
    )


class ProductExportQuerySerializer(Serializer):
    language = serializers.ChoiceField(Language.choices, required=False)
