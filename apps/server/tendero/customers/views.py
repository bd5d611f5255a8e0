from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.serializers import SearchQuerySerializer, validate_query
from tendero.customers import selectors, serializers


class CustomerViewSet(MemberViewSet):
    required_permissions = {
        "list": [Permission.CUSTOMERS],
        "retrieve": [Permission.CUSTOMERS],
        "get_summary": [Permission.CUSTOMERS],
        "list_names": [Permission.ORDERS],
    }

    @extend_schema(parameters=[SearchQuerySerializer], responses=serializers.CustomerSerializer(many=True))
    def list(self, request: Request) -> Response:
        customers = selectors.list_customers(business=self.business, **validate_query(SearchQuerySerializer, request))
        return self.build_page_response(customers, serializers.CustomerSerializer)

    @extend_schema(responses=serializers.CustomerDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        customer = selectors.get_customer_with_totals(business=self.business, customer_id=pk)
        return Response(serializers.CustomerDetailSerializer(customer).data)

    @extend_schema(responses=serializers.CustomerSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        customer_count = selectors.list_customers(business=self.business).count()
        return Response(serializers.CustomerSummarySerializer({"customer_count": customer_count}).data)

    @extend_schema(parameters=[SearchQuerySerializer], responses=serializers.CustomerNameSerializer(many=True))
    @action(detail=False, url_path="names")
    def list_names(self, request: Request) -> Response:
        query = validate_query(SearchQuerySerializer, request)
        customers = selectors.list_customers_by_name(business=self.business, **query)
        return self.build_page_response(customers, serializers.CustomerNameSerializer)
