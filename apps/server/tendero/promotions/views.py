from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.idempotency import idempotent
from tendero.core.serializers import validate_body
from tendero.promotions import selectors
from tendero.promotions.serializers import AudiencesSerializer, NewPromotionSerializer, PromotionSerializer
from tendero.promotions.services import create_promotion


class PromotionViewSet(MemberViewSet):
    required_permissions = {
        "list": [Permission.PROMOTIONS],
        "create": [Permission.PROMOTIONS],
        "get_audiences": [Permission.PROMOTIONS],
    }

    @extend_schema(responses=PromotionSerializer(many=True))
    def list(self, request: Request) -> Response:
        return self.build_page_response(selectors.list_promotions(self.business), PromotionSerializer)

    @extend_schema(request=NewPromotionSerializer, responses={201: PromotionSerializer})
    @idempotent
    def create(self, request: Request) -> Response:
        promotion = create_promotion(member=self.member, **validate_body(NewPromotionSerializer, request))
        return Response(PromotionSerializer(promotion).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses=AudiencesSerializer)
    @action(detail=False, url_path="audiences")
    def get_audiences(self, request: Request) -> Response:
        return Response(AudiencesSerializer(selectors.get_audiences(self.member)).data)
