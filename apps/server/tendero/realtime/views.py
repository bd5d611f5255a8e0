from django.http import JsonResponse
from drf_spectacular.utils import OpenApiParameter, PolymorphicProxySerializer, extend_schema
from rest_framework import status
from rest_framework.request import Request

from tendero.core.error_responses import build_json_error
from tendero.core.errors import ErrorCode
from tendero.core.views import PublicView
from tendero.realtime import serializers

live_event_serializer = PolymorphicProxySerializer(
    component_name="LiveEvent",
    serializers=[
        serializers.OrderEventSerializer,
        serializers.ProductEventSerializer,
        serializers.MemberEventSerializer,
        serializers.SignalEventSerializer,
    ],
    resource_type_field_name=None,
)


class UpgradeRequiredView(PublicView):
    """Answers a request for /live that lost its Upgrade header, usually in a proxy."""

    @extend_schema(
        description="WebSocket. Send the member token as a bearer header or in `token`. Any message gets a `pong`.",
        parameters=[OpenApiParameter("token", str)],
        responses={101: live_event_serializer},
    )
    def get(self, request: Request) -> JsonResponse:
        return build_json_error(status.HTTP_426_UPGRADE_REQUIRED, ErrorCode.UPGRADE_REQUIRED, "/live is a WebSocket")
