from django.urls import path

from wordglass.accounts import views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/revoke", views.RevokeView.as_view()),
    path("account", views.AccountView.as_view()),
    path("profiles", views.ProfileListView.as_view()),
    path("profiles/<uuid:profile_id>", views.ProfileView.as_view()),
]
