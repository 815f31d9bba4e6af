from django.contrib import admin

from wordglass.vocabulary.admin import ReadOnlyAdmin
from wordglass.words.models import SavedWord, WordImage


@admin.register(SavedWord)
class SavedWordAdmin(ReadOnlyAdmin):
    fields = list_display = ("word_id", "profile", "revision", "is_deleted", "image_id")
    search_fields = ["profile__account__email__exact"]
    show_full_result_count = False

    @admin.display(boolean=True, description="Deleted")
    def is_deleted(self, word: SavedWord) -> bool:
        return word.content is None


@admin.register(WordImage)
class WordImageAdmin(ReadOnlyAdmin):
    fields = list_display = ("id", "profile", "lang", "status", "requested_at")
    list_filter = ["status", "lang"]
    search_fields = ["profile__account__email__exact"]
    ordering = ["-requested_at"]
