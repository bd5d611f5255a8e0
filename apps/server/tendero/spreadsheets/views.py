from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.parsers import BoundedJSONParser
from tendero.core.serializers import validate_body, validate_query
from tendero.core.workbook_responses import WORKBOOK_RESPONSE_SCHEMA, build_workbook_response
from tendero.spreadsheets import serializers, services
from tendero.spreadsheets.exporting import build_product_workbook
from tendero.spreadsheets.models import ProductImport
from tendero.spreadsheets.serializers import ImportPreviewSerializer, ProductImportSerializer


class ProductImportViewSet(MemberViewSet):
    parser_classes = (BoundedJSONParser, MultiPartParser)
    required_permissions = {
        "create": [Permission.CATALOG],
        "retrieve": [Permission.CATALOG],
        "partial_update": [Permission.CATALOG],
        "list_problems": [Permission.CATALOG],
        "confirm_import": [Permission.CATALOG],
    }

    @extend_schema(
        request={"multipart/form-data": serializers.ImportUploadSerializer}, responses={201: ImportPreviewSerializer}
    )
    def create(self, request: Request) -> Response:
        body = validate_body(serializers.ImportUploadSerializer, request)
        preview = services.create_import(member=self.member, **body)
        return Response(ImportPreviewSerializer(preview).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses=ProductImportSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(ProductImportSerializer(self._get_own_import(pk)).data)

    @extend_schema(request={"application/json": serializers.ImportOptionsSerializer}, responses=ImportPreviewSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        options = validate_body(serializers.ImportOptionsSerializer, request)
        preview = services.update_import(product_import=self._get_own_import(pk), options=options)
        return Response(ImportPreviewSerializer(preview).data)

    @extend_schema(responses=serializers.ImportProblemSerializer(many=True))
    @action(detail=True, url_path="problems")
    def list_problems(self, request: Request, pk: UUID) -> Response:
        problems = self._get_own_import(pk).problems.order_by("row_number")
        return self.build_page_response(problems, serializers.ImportProblemSerializer)

    @extend_schema(request=None, responses=ProductImportSerializer)
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_import(self, request: Request, pk: UUID) -> Response:
        services.confirm_import(self._get_own_import(pk))
        return self.retrieve(request, pk)

    def _get_own_import(self, import_id: UUID) -> ProductImport:
        return get_object_or_404(ProductImport, business=self.business, member=self.member, id=import_id)


class ProductExportViewSet(MemberViewSet):
    required_permissions = {"download_file": [Permission.CATALOG]}

    @extend_schema(parameters=[serializers.ProductExportQuerySerializer], responses=WORKBOOK_RESPONSE_SCHEMA)
    def download_file(self, request: Request) -> HttpResponse:
        query = validate_query(serializers.ProductExportQuerySerializer, request)
        language = query.get("language", self.member.account.language)
        content = build_product_workbook(business=self.business, language=language)
        return build_workbook_response(content, f"tendero-products-{timezone.localdate()}.xlsx")
