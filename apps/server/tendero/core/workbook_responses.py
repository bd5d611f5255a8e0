from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes

from tendero.core.workbooks import XLSX_CONTENT_TYPE

WORKBOOK_RESPONSE_SCHEMA = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}


def build_workbook_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}
    return HttpResponse(content, content_type=XLSX_CONTENT_TYPE, headers=headers)
