{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Page not found" %}{% endblock %}

{% block content %}
  <h1>{% translate "Page not found" %}</h1>
  <p class="lead">{% translate "Check the address, or go back to the app." %}</p>
{% endblock %}
