from django.db import models

from wordglass.accounts.models import Account


class Purchase(models.Model):
    """Binds one store subscription to the first account that submitted it."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="purchases")
    transaction_id = models.CharField(max_length=512, unique=True)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Purchase {self.pk}"
