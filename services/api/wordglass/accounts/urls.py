from allauth.account.views import account_inactive, logout
from django.urls import path
from django.views.decorators.http import require_POST

from wordglass.accounts import pages, views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/revoke", views.RevokeView.as_view()),
    path("account", views.AccountView.as_view()),
    path("profiles", views.ProfileListView.as_view()),
    path("profiles/<uuid:profile_id>", views.ProfileView.as_view()),
    # Hosted pages. allauth reverses the account_* names; its password views are not routed.
    path("auth/authorize", pages.AuthorizeView.as_view()),
    path("auth/sign-in", pages.EmailView.as_view(), name="account_login"),
    path("auth/sign-in", pages.EmailView.as_view(), name="account_request_login_code"),
    path("auth/code", pages.CodeView.as_view(), name="account_confirm_login_code"),
    path("auth/complete", pages.complete_sign_in, name="complete_sign_in"),
    path("auth/sign-out", require_POST(logout), name="account_logout"),
    path("auth/inactive", account_inactive, name="account_inactive"),
    path("account/delete", pages.AccountDeletionView.as_view(), name="delete_account"),
]
