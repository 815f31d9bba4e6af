from django.contrib import admin

from wordglass.scenes.models import Scene
from wordglass.vocabulary.admin import ReadOnlyAdmin


@admin.register(Scene)
class SceneAdmin(ReadOnlyAdmin):
    fields = list_display = ("id", "profile", "lang", "created_at", "updated_at")
    list_filter = ["lang"]
    search_fields = ["profile__account__email__exact"]
    ordering = ["-created_at"]
