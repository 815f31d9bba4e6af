{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "This sign-in link has expired" %}{% endblock %}

{% block content %}
  <h1>{% translate "This sign-in link has expired" %}</h1>
  <p class="lead">{% translate "Go back to the Wordglass app and sign in again." %}</p>
{% endblock %}
