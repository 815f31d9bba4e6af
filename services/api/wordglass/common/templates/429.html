{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Too many attempts" %}{% endblock %}

{% block content %}
  <h1>{% translate "Too many attempts" %}</h1>
  <p class="lead">{% translate "Wait a minute, then try again." %}</p>
{% endblock %}
