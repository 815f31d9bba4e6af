from rest_framework import serializers


class PurchaseSerializer(serializers.Serializer[None]):
    purchase_token = serializers.CharField(max_length=20_000)
