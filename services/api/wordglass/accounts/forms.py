import re
from typing import Any

from allauth.account.forms import ConfirmLoginCodeForm, RequestLoginCodeForm
from django import forms
from django.conf import settings
from django.utils.translation import gettext_lazy as _

from wordglass.accounts.models import Account

EMAIL_ERROR = _("Enter an email address such as name@example.com.")


class AuthorizationRequestForm(forms.Form):
    """The query of an OAuth 2.0 authorization request with PKCE."""

    redirect_uri = forms.CharField()
    code_challenge = forms.RegexField(r"^[A-Za-z0-9_-]{43}\Z")
    code_challenge_method = forms.ChoiceField(choices=[("S256", "S256")])
    state = forms.CharField(max_length=512)
    login_hint = forms.CharField(required=False, max_length=254)

    def clean_redirect_uri(self) -> str:
        redirect_uri: str = self.cleaned_data["redirect_uri"]
        if not any(
            re.fullmatch(pattern, redirect_uri) for pattern in settings.REDIRECT_URI_PATTERNS
        ):
            raise forms.ValidationError("redirect_uri does not match REDIRECT_URI_PATTERNS.")
        return redirect_uri


class EmailForm(RequestLoginCodeForm):
    """Sends a code to any address. allauth's form sends none to an address without an account."""

    email = forms.EmailField(  # type: ignore[assignment]  # allauth declares its own subclass
        label=_("Email address"),
        max_length=254,
        error_messages={"required": EMAIL_ERROR, "invalid": EMAIL_ERROR, "max_length": EMAIL_ERROR},
        widget=forms.EmailInput(attrs={"autocomplete": "email", "autofocus": True}),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, label_suffix="", **kwargs)

    def clean_email(self) -> str:
        # The superclass applies the rate limit, so a rejected request creates no account.
        self._user = Account.objects.get_or_create_by_email(super().clean_email())
        return self._user.email


class CodeForm(ConfirmLoginCodeForm):
    code = forms.CharField(
        label=_("Code"),
        error_messages={"required": _("Enter the code from the email.")},
        widget=forms.TextInput(
            attrs={
                "autocapitalize": "characters",
                "autocomplete": "one-time-code",
                "autocorrect": "off",
                "autofocus": True,
                "spellcheck": "false",
            }
        ),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, label_suffix="", **kwargs)


class AccountDeletionForm(forms.Form):
    is_confirmed = forms.BooleanField(
        label=_("I understand that this can’t be undone."),
        error_messages={"required": _("Tick the box to confirm.")},
    )
