from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from wordglass.reports.serializers import ReportSerializer
from wordglass.reports.services import create_report
from wordglass.vocabulary.requests import validate_profile_request


class ReportView(APIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "reports"

    @extend_schema(
        operation_id="createReport", request=ReportSerializer, responses={201: ReportSerializer}
    )
    def post(self, request: Request) -> Response:
        """Report an explanation, an image or a tutor message to staff."""
        fields = validate_profile_request(ReportSerializer, request)
        report = create_report(profile=fields.pop("profile"), fields=fields)
        return Response(ReportSerializer(report).data, status=status.HTTP_201_CREATED)
