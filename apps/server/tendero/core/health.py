from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.core.serializers import HealthSerializer
from tendero.core.views import PublicView


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": True, "redis": _is_redis_reachable()})


def _is_redis_reachable() -> bool:
    try:
        cache.get("health")
    except RedisError:
        return False
    return True
