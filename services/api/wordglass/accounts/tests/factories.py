import factory
from django.conf import settings
from django.utils import timezone

from wordglass.accounts.models import Account, Profile


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    class Params:
        is_pro = factory.Trait(plan="pro")

    email = factory.Sequence(lambda index: f"reader{index}@example.com")
    ai_consent_provider = factory.LazyFunction(lambda: settings.AI_PROVIDER_NAME)
    last_login = factory.LazyFunction(timezone.now)


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    account = factory.SubFactory(AccountFactory)
    name = "Maya"
    age_band = "adult"
    reading_lang = "de"
    explain_lang = "en"
    level = "B1"
