from uuid import UUID

from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.services import get_profile
from wordglass.common.serializers import validate_input
from wordglass.scenes.serializers import (
    SceneAnalysisSerializer,
    SceneQuerySerializer,
    SceneSerializer,
    SceneUpdateSerializer,
)
from wordglass.scenes.services import (
    analyse_scene,
    delete_scene,
    get_scene,
    list_scenes,
    update_scene,
)
from wordglass.tutor.services import start_conversation
from wordglass.usage.throttles import AiRequestThrottle
from wordglass.vocabulary.requests import validate_profile_request


class SceneAnalysisView(APIView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="analyseScene",
        request=SceneAnalysisSerializer,
        responses={201: SceneSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_profile_request(SceneAnalysisSerializer, request)
        scene = analyse_scene(**fields, start_conversation=start_conversation)
        return Response(SceneSerializer(scene).data, status=status.HTTP_201_CREATED)


class SceneListView(APIView):
    @extend_schema(
        operation_id="listScenes",
        parameters=[SceneQuerySerializer],
        responses=SceneSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SceneQuerySerializer, request.query_params)
        profile = get_profile(account=get_request_account(request), **query)
        return Response(SceneSerializer(list_scenes(profile=profile), many=True).data)


class SceneView(APIView):
    @extend_schema(operation_id="getScene", responses=SceneSerializer)
    def get(self, request: Request, scene_id: UUID) -> Response:
        scene = get_scene(account=get_request_account(request), scene_id=scene_id)
        return Response(SceneSerializer(scene).data)

    @extend_schema(
        operation_id="updateScene", request=SceneUpdateSerializer, responses=SceneSerializer
    )
    def patch(self, request: Request, scene_id: UUID) -> Response:
        scene = get_scene(account=get_request_account(request), scene_id=scene_id)
        scene = update_scene(scene=scene, **validate_input(SceneUpdateSerializer, request.data))
        return Response(SceneSerializer(scene).data)

    @extend_schema(operation_id="deleteScene", responses={204: None})
    def delete(self, request: Request, scene_id: UUID) -> Response:
        delete_scene(scene=get_scene(account=get_request_account(request), scene_id=scene_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
