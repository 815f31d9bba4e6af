{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Sign in" %}{% endblock %}

{% block content %}
  <h1>{% translate "Sign in" %}</h1>
  <p class="lead">{% translate "We’ll email you a code. No password needed." %}</p>
  {% for message in messages %}<p class="alert" role="alert">{{ message }}</p>{% endfor %}
  <form method="post" action="{% url 'account_request_login_code' %}" novalidate>
    {% csrf_token %}{{ redirect_field }}
    {% include "common/field.html" with field=form.email %}
    <button class="button">{% translate "Send code" %}</button>
  </form>
  <p class="note">{% translate "New here? The same code creates your account. You must be an adult; children get a profile in your account." %}</p>
{% endblock %}
