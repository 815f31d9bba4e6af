{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "This page has expired" %}{% endblock %}

{% block content %}
  <h1>{% translate "This page has expired" %}</h1>
  <p class="lead">{% translate "Go back, reload the page and try again. Cookies must be turned on." %}</p>
{% endblock %}
