{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "This account is suspended" %}{% endblock %}

{% block content %}
  <h1>{% translate "This account is suspended" %}</h1>
  <p class="lead">{% translate "You can find our contact address in the terms." %}</p>
{% endblock %}
