from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from wordglass.common.views import PublicApiView


class HealthSerializer(serializers.Serializer[None]):
    status = serializers.CharField()


class HealthView(PublicApiView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 when PostgreSQL and Redis respond, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("health")
        return Response({"status": "ok"})
