from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.catalog import selectors, serializers
from tendero.catalog.services.stock import adjust_stock
from tendero.core.idempotency import idempotent
from tendero.core.serializers import validate_body, validate_query


class StockMovementViewSet(MemberViewSet):
    required_permissions = {"list": [Permission.STOCK], "create": [Permission.STOCK]}

    @extend_schema(
        parameters=[serializers.StockMovementQuerySerializer], responses=serializers.StockMovementSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        filters = validate_query(serializers.StockMovementQuerySerializer, request)
        movements = selectors.list_stock_movements(business=self.business, **filters)
        return self.build_page_response(movements, serializers.StockMovementSerializer)

    @extend_schema(request=serializers.StockAdjustmentSerializer, responses={201: serializers.StockMovementSerializer})
    @idempotent
    def create(self, request: Request) -> Response:
        movement = adjust_stock(member=self.member, **validate_body(serializers.StockAdjustmentSerializer, request))
        return Response(serializers.StockMovementSerializer(movement).data, status=status.HTTP_201_CREATED)


class StockAlertViewSet(MemberViewSet):
    required_permissions = {"list": [Permission.STOCK], "get_recent": [Permission.STOCK]}

    @extend_schema(responses=serializers.StockAlertSerializer(many=True))
    def list(self, request: Request) -> Response:
        return self.build_page_response(selectors.list_stock_alerts(self.business), serializers.StockAlertSerializer)

    @extend_schema(
        parameters=[serializers.RecentStockAlertsQuerySerializer], responses=serializers.RecentStockAlertsSerializer
    )
    @action(detail=False, url_path="recent")
    def get_recent(self, request: Request) -> Response:
        query = validate_query(serializers.RecentStockAlertsQuerySerializer, request)
        alerts = selectors.get_recent_stock_alerts(business=self.business, **query)
        return Response(serializers.RecentStockAlertsSerializer(alerts).data)
