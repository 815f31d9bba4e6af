{% load i18n static %}{% get_current_language as LANGUAGE_CODE %}<!doctype html>
<html lang="{{ LANGUAGE_CODE }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#e3f2fd">
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#173455">
    <title>{% block title %}{% endblock %} · Wordglass</title>
    <link rel="icon" href="{% static 'common/mark.svg' %}">
    <link rel="stylesheet" href="{% static 'common/pages.css' %}">
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header><img src="{% static 'common/mark.svg' %}" alt="" width="44" height="44">Wordglass</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% block language_links %}{% endblock %}
      <nav aria-label="{% translate 'Legal' %}">
        <a href="{% url 'terms' %}">{% translate "Terms" %}</a>
        <a href="{% url 'privacy' %}">{% translate "Privacy" %}</a>
      </nav>
    </footer>
  </body>
</html>
