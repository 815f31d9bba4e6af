from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wordglass.accounts.authentication import get_request_account
from wordglass.common.serializers import validate_input
from wordglass.scenes.services import get_scene
from wordglass.tutor.serializers import (
    ConversationSerializer,
    NewConversationSerializer,
    NewMessageSerializer,
    TutorTurnSerializer,
)
from wordglass.tutor.services import create_conversation, get_conversation, send_message
from wordglass.usage.throttles import AiRequestThrottle


class ConversationListView(APIView):
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="createConversation",
        request=NewConversationSerializer,
        responses={201: ConversationSerializer},
    )
    def post(self, request: Request, scene_id: UUID) -> Response:
        scene = get_scene(account=get_request_account(request), scene_id=scene_id)
        fields = validate_input(NewConversationSerializer, request.data)
        conversation = create_conversation(scene=scene, **fields)
        return Response(ConversationSerializer(conversation).data, status=status.HTTP_201_CREATED)


class ConversationView(APIView):
    @extend_schema(operation_id="getConversation", responses=ConversationSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        account = get_request_account(request)
        conversation = get_conversation(account=account, conversation_id=conversation_id)
        return Response(ConversationSerializer(conversation).data)


class MessageListView(APIView):
    throttle_classes = [AiRequestThrottle]

    @extend_schema(
        operation_id="sendMessage",
        request=NewMessageSerializer,
        responses={201: TutorTurnSerializer},
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        account = get_request_account(request)
        conversation = get_conversation(account=account, conversation_id=conversation_id)
        fields = validate_input(NewMessageSerializer, request.data)
        turn = send_message(conversation=conversation, **fields)
        return Response(TutorTurnSerializer(turn).data, status=status.HTTP_201_CREATED)
