from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.idempotency import idempotent
from tendero.core.serializers import validate_body, validate_query
from tendero.orders import selectors, serializers
from tendero.orders.serializers import OrderDetailSerializer, OrderSerializer
from tendero.orders.services.placement import record_sale
from tendero.orders.services.status import change_order_status


class OrderViewSet(MemberViewSet):
    required_permissions = {
        "list": [Permission.ORDERS, Permission.CUSTOMERS],
        "retrieve": [Permission.ORDERS],
        "get_summary": [Permission.ORDERS],
        "create": [Permission.ORDERS],
        "change_status": [Permission.ORDERS],
    }

    @extend_schema(parameters=[serializers.OrderQuerySerializer], responses=OrderSerializer(many=True))
    def list(self, request: Request) -> Response:
        filters = validate_query(serializers.OrderQuerySerializer, request)
        # The customers permission covers only one customer's order list.
        if "customer_id" not in filters:
            self.require_permission(Permission.ORDERS)
        return self.build_page_response(selectors.list_orders(business=self.business, **filters), OrderSerializer)

    @extend_schema(responses=OrderDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        order = selectors.get_order(business=self.business, order_id=pk)
        return Response(OrderDetailSerializer(order).data)

    @extend_schema(responses=serializers.OrderSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        return Response(serializers.OrderSummarySerializer(selectors.get_order_summary(self.business)).data)

    @extend_schema(request=serializers.SaleSerializer, responses={201: OrderDetailSerializer})
    @idempotent
    def create(self, request: Request) -> Response:
        order = record_sale(member=self.member, **validate_body(serializers.SaleSerializer, request))
        return Response(OrderDetailSerializer(order).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=serializers.StatusChangeInputSerializer, responses=OrderDetailSerializer)
    @action(detail=True, methods=["post"], url_path="status")
    def change_status(self, request: Request, pk: UUID) -> Response:
        body = validate_body(serializers.StatusChangeInputSerializer, request)
        return Response(OrderDetailSerializer(change_order_status(member=self.member, order_id=pk, **body)).data)
