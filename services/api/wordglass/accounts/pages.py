"""The hosted pages: sign-in with an emailed code, and account deletion."""

import logging
from typing import Any
from urllib.parse import urlencode

from allauth.account.views import ConfirmLoginCodeView, RequestLoginCodeView
from django.contrib import auth, messages
from django.contrib.auth.decorators import login_required
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.translation import gettext as _
from django.views.generic import FormView

from wordglass.accounts.authentication import get_request_account
from wordglass.accounts.forms import (
    AccountDeletionForm,
    AuthorizationRequestForm,
    CodeForm,
    EmailForm,
)
from wordglass.accounts.services import delete_account
from wordglass.accounts.tokens import create_authorization_code
from wordglass.common.pages import RequestedLanguageMixin

logger = logging.getLogger(__name__)

# allauth drops `?next=` when a code expires, so the purpose of a sign-in is kept in the session.
AUTHORIZATION_SESSION_KEY = "authorization_request"
DELETION_SESSION_KEY = "is_deleting_account"
EMAIL_SESSION_KEY = "sign_in_email"


class AppRedirect(HttpResponseRedirect):
    allowed_schemes = [*HttpResponseRedirect.allowed_schemes, "wordglass"]


class AuthorizeView(RequestedLanguageMixin):
    language_parameter = "ui_locales"

    def get(self, request: HttpRequest) -> HttpResponse:
        form = AuthorizationRequestForm(request.GET)
        if not form.is_valid():
            logger.warning("Authorization request has invalid parameters: %s", list(form.errors))
            return render(request, "account/restart_sign_in.html", status=400)
        # Each authorization needs a new emailed code, because one resets the parent PIN.
        auth.logout(request)
        request.session[EMAIL_SESSION_KEY] = form.cleaned_data.pop("login_hint")
        request.session[AUTHORIZATION_SESSION_KEY] = form.cleaned_data
        return redirect("account_login")


class EmailView(RequestLoginCodeView):
    form_class = EmailForm

    def get_initial(self) -> dict[str, Any]:
        return {"email": self.request.session.get(EMAIL_SESSION_KEY)}

    def form_valid(self, form: EmailForm) -> HttpResponse:
        self.request.session[EMAIL_SESSION_KEY] = form.cleaned_data["email"]
        try:
            return super().form_valid(form)
        except OSError as error:  # Includes SMTPException, whose message holds the address.
            logger.error("Sending a sign-in code failed: %s", type(error).__name__)
            form.add_error("email", _("We couldn’t send the email. Try again in a moment."))
            return self.form_invalid(form)


class CodeView(ConfirmLoginCodeView):
    form_class = CodeForm

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        response = super().dispatch(request, *args, **kwargs)
        # allauth returns to the email form, without a reason, when a code can no longer be used.
        if request.method == "POST" and response.get("Location") == reverse("account_login"):
            messages.error(request, _("That code no longer works. Send yourself a new one."))
        return response


@login_required
def complete_sign_in(request: HttpRequest) -> HttpResponse:
    """Continue whatever the sign-in was started for."""
    account = get_request_account(request)
    if authorization := request.session.get(AUTHORIZATION_SESSION_KEY):
        code = create_authorization_code(
            account=account,
            code_challenge=authorization["code_challenge"],
            redirect_uri=authorization["redirect_uri"],
        )
        auth.logout(request)
        query = urlencode({"code": code, "state": authorization["state"]})
        return AppRedirect(f"{authorization['redirect_uri']}?{query}")
    if request.session.pop(DELETION_SESSION_KEY, False):
        return redirect("delete_account")
    if account.is_staff:
        return redirect("admin:index")
    auth.logout(request)
    return render(request, "account/restart_sign_in.html", status=400)


class AccountDeletionView(RequestedLanguageMixin, FormView[AccountDeletionForm]):
    form_class = AccountDeletionForm
    template_name = "account/delete_account.html"

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        request.session.pop(AUTHORIZATION_SESSION_KEY, None)
        request.session[DELETION_SESSION_KEY] = True
        return super().get(request, *args, **kwargs)

    def form_valid(self, form: AccountDeletionForm) -> HttpResponse:
        if not self.request.user.is_authenticated:
            return redirect("delete_account")
        delete_account(account=get_request_account(self.request))
        auth.logout(self.request)
        return render(self.request, "account/account_deleted.html")
