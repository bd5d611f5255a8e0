from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.serializers import validate_body, validate_query
from tendero.core.workbook_responses import WORKBOOK_RESPONSE_SCHEMA, build_workbook_response
from tendero.reports import serializers, services
from tendero.reports.models import ReportExport
from tendero.reports.periods import Period
from tendero.reports.selectors import inventory, sales


class ReportViewSet(MemberViewSet):
    required_permissions = {
        "get_sales": [Permission.REPORTS],
        "get_top_products": [Permission.REPORTS],
        "get_inventory": [Permission.REPORTS],
        "list_below_cost": [Permission.REPORTS],
    }

    @extend_schema(parameters=[serializers.PeriodSerializer], responses=serializers.SalesReportSerializer)
    @action(detail=False, url_path="sales")
    def get_sales(self, request: Request) -> Response:
        period = Period(**validate_query(serializers.PeriodSerializer, request))
        return Response(serializers.SalesReportSerializer(sales.get_sales_report(self.business, period)).data)

    @extend_schema(parameters=[serializers.PeriodSerializer], responses=serializers.TopProductsSerializer)
    @action(detail=False, url_path="top-products")
    def get_top_products(self, request: Request) -> Response:
        period = Period(**validate_query(serializers.PeriodSerializer, request))
        return Response(serializers.TopProductsSerializer(sales.get_top_products(self.business, period)).data)

    @extend_schema(responses=serializers.InventoryReportSerializer)
    @action(detail=False, url_path="inventory")
    def get_inventory(self, request: Request) -> Response:
        return Response(serializers.InventoryReportSerializer(inventory.get_inventory_report(self.business)).data)

    @extend_schema(responses=serializers.BelowCostProductSerializer(many=True))
    @action(detail=False, url_path="below-cost")
    def list_below_cost(self, request: Request) -> Response:
        products = inventory.list_below_cost_products(self.business)
        return self.build_page_response(products, serializers.BelowCostProductSerializer)


class ReportExportViewSet(MemberViewSet):
    required_permissions = {
        "create": [Permission.REPORTS],
        "retrieve": [Permission.REPORTS],
        "download_file": [Permission.REPORTS],
    }

    @extend_schema(request=serializers.NewReportExportSerializer, responses={201: serializers.ReportExportSerializer})
    def create(self, request: Request) -> Response:
        body = validate_body(serializers.NewReportExportSerializer, request)
        export = services.request_export(member=self.member, **body)
        return Response(serializers.ReportExportSerializer(export).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses=serializers.ReportExportSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(serializers.ReportExportSerializer(self._get_own_export(pk)).data)

    @extend_schema(responses=WORKBOOK_RESPONSE_SCHEMA)
    @action(detail=True, url_path="file")
    def download_file(self, request: Request, pk: UUID) -> HttpResponse:
        export = self._get_own_export(pk)
        with services.open_export_file(member=self.member, export=export) as file:
            return build_workbook_response(file.read(), export.file_name)

    def _get_own_export(self, export_id: UUID) -> ReportExport:
        return get_object_or_404(ReportExport, business=self.business, member=self.member, id=export_id)
