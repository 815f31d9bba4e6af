from django.contrib import admin

from wordglass.tutor.models import Conversation
from wordglass.vocabulary.admin import ReadOnlyAdmin


@admin.register(Conversation)
class ConversationAdmin(ReadOnlyAdmin):
    fields = list_display = ("id", "scene", "status", "turn_count", "created_at")
    list_filter = ["status"]
    search_fields = ["scene__profile__account__email__exact"]
