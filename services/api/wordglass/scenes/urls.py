from django.urls import path

from wordglass.scenes import views

urlpatterns = [
    path("scenes", views.SceneListView.as_view()),
    path("scenes/analyse", views.SceneAnalysisView.as_view()),
    path("scenes/<uuid:scene_id>", views.SceneView.as_view()),
]
