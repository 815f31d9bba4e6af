{% load i18n %}{% get_available_languages as languages %}
<nav aria-label="{% translate 'Language' %}">
  {% for code, name in languages %}
    <a href="?lang={{ code }}" lang="{{ code }}"{% if code == LANGUAGE_CODE %} aria-current="true"{% endif %}>{{ code|language_name_local|capfirst }}</a>
  {% endfor %}
</nav>
