{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Your account has been deleted" %}{% endblock %}

{% block content %}
  <h1>{% translate "Your account has been deleted" %}</h1>
  <p class="lead">{% translate "To remove the scene photos from your phone as well, uninstall the app." %}</p>
{% endblock %}
