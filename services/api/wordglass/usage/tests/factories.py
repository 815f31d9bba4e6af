import factory
from django.utils import timezone

from wordglass.accounts.tests.factories import AccountFactory
from wordglass.usage.models import UsageCounter


class UsageCounterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UsageCounter

    account = factory.SubFactory(AccountFactory)
    day = factory.LazyFunction(timezone.localdate)
