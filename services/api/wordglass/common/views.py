from rest_framework.views import APIView


class PublicApiView(APIView):
    """An endpoint that needs no access token and ignores an expired one."""

    authentication_classes = ()
    permission_classes = ()
