from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.serializers import AccountSerializer
from wordglass.billing.serializers import PurchaseSerializer
from wordglass.billing.services import apply_purchase
from wordglass.common.serializers import validate_input
from wordglass.usage.services.summary import get_account_summary


class PurchaseView(APIView):
    @extend_schema(
        operation_id="createPurchase", request=PurchaseSerializer, responses=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        """Verify a store purchase and grant Pro."""
        fields = validate_input(PurchaseSerializer, request.data)
        account = apply_purchase(account=get_request_account(request), **fields)
        return Response(AccountSerializer(get_account_summary(account=account)).data)
