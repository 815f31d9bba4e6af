{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Something went wrong" %}{% endblock %}

{% block content %}
  <h1>{% translate "Something went wrong" %}</h1>
  <p class="lead">{% translate "Please try again in a moment." %}</p>
{% endblock %}
