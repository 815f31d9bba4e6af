from django.urls import path

from wordglass.words import views

urlpatterns = [
    path("explain", views.ExplainView.as_view()),
    path("suggest", views.SuggestView.as_view()),
    path("image", views.ImageRequestView.as_view()),
    path("images/<uuid:image_id>", views.ImageView.as_view()),
    path("images/<uuid:image_id>/content", views.ImageContentView.as_view()),
    path("profiles/<uuid:profile_id>/words/sync", views.WordSyncView.as_view()),
]
