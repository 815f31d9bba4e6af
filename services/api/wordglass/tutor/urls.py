from django.urls import path

from wordglass.tutor import views

urlpatterns = [
    path("scenes/<uuid:scene_id>/conversations", views.ConversationListView.as_view()),
    path("conversations/<uuid:conversation_id>", views.ConversationView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", views.MessageListView.as_view()),
]
