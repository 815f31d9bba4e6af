{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Check your email" %}{% endblock %}

{% block content %}
  <h1>{% translate "Check your email" %}</h1>
  <p class="lead">{% blocktranslate %}We sent a code to <strong>{{ email }}</strong>. It works for 10 minutes.{% endblocktranslate %}</p>
  <form method="post" action="{% url 'account_confirm_login_code' %}" novalidate>
    {% csrf_token %}{{ redirect_field }}
    {% include "common/field.html" with field=form.code %}
    <button class="button">{% translate "Sign in" %}</button>
  </form>
  <form method="post" action="{% url 'account_logout' %}">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ login_url }}">
    <button class="button plain">{% translate "Change address or get a new code" %}</button>
  </form>
  <p class="note">{% translate "No email? Look in your spam folder." %}</p>
{% endblock %}
