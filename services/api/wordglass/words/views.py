from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.services import get_profile
from wordglass.common.serializers import validate_input
from wordglass.usage.throttles import AiRequestThrottle
from wordglass.vocabulary.requests import validate_profile_request
from wordglass.vocabulary.serializers import WordEntrySerializer
from wordglass.words.serializers import (
    ExplainSerializer,
    ImageSerializer,
    SuggestionListSerializer,
    SuggestSerializer,
    WordImageSerializer,
    WordSyncResponseSerializer,
    WordSyncSerializer,
)
from wordglass.words.services.explanations import explain_word
from wordglass.words.services.images import get_image, read_image_content, request_image
from wordglass.words.services.suggestions import suggest_words
from wordglass.words.services.sync import sync_words


class ExplainView(APIView):
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="explainWord", request=ExplainSerializer, responses=WordEntrySerializer
    )
    def post(self, request: Request) -> Response:
        entry = explain_word(**validate_profile_request(ExplainSerializer, request))
        return Response(WordEntrySerializer(entry).data)


class SuggestView(APIView):
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="suggestWords", request=SuggestSerializer, responses=SuggestionListSerializer
    )
    def post(self, request: Request) -> Response:
        result = suggest_words(**validate_profile_request(SuggestSerializer, request))
        return Response(SuggestionListSerializer(result).data)


class ImageRequestView(APIView):
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="requestImage", request=ImageSerializer, responses={202: WordImageSerializer}
    )
    def post(self, request: Request) -> Response:
        image = request_image(**validate_profile_request(ImageSerializer, request))
        return Response(WordImageSerializer(image).data, status=status.HTTP_202_ACCEPTED)


class ImageView(APIView):
    @extend_schema(operation_id="getImage", responses=WordImageSerializer)
    def get(self, request: Request, image_id: UUID) -> Response:
        image = get_image(account=get_request_account(request), image_id=image_id)
        return Response(WordImageSerializer(image).data)


class ImageContentView(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # Only errors go through the JSON renderer, so `Accept: image/jpeg` must not give 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getImageContent", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, image_id: UUID) -> HttpResponse:
        content = read_image_content(account=get_request_account(request), image_id=image_id)
        return HttpResponse(content, "image/jpeg")


class WordSyncView(APIView):
    @extend_schema(
        operation_id="syncWords", request=WordSyncSerializer, responses=WordSyncResponseSerializer
    )
    def post(self, request: Request, profile_id: UUID) -> Response:
        profile = get_profile(account=get_request_account(request), profile_id=profile_id)
        result = sync_words(profile=profile, **validate_input(WordSyncSerializer, request.data))
        return Response(WordSyncResponseSerializer(result).data)
