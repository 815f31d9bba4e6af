{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your account" %}{% endblock %}

{% block content %}
  <h1>{% translate "Delete your account" %}</h1>
  {% if user.is_authenticated %}
    <p class="lead">{% blocktranslate with email=user.email %}You’re signed in as <strong>{{ email }}</strong>.{% endblocktranslate %}</p>
  {% endif %}
  <section>
    <h2>{% translate "This is deleted for good" %}</h2>
    <ul>
      <li>{% translate "Your email address and all reader profiles" %}</li>
      <li>{% translate "Saved words, their images and practice progress" %}</li>
      <li>{% translate "Scenes and tutor conversations" %}</li>
    </ul>
  </section>
  <p class="alert">{% translate "This doesn’t cancel a subscription. Cancel it in the App Store or Google Play first." %}</p>
  {% if user.is_authenticated %}
    <form method="post" novalidate>
      {% csrf_token %}
      <div>
        <label class="checkbox">{{ form.is_confirmed }}{{ form.is_confirmed.label }}</label>
        {{ form.is_confirmed.errors }}
      </div>
      <button class="button destructive">{% translate "Delete account" %}</button>
    </form>
    <form method="post" action="{% url 'account_logout' %}">
      {% csrf_token %}
      <input type="hidden" name="next" value="{% url 'delete_account' %}">
      <button class="button plain">{% translate "Keep my account and sign out" %}</button>
    </form>
  {% else %}
    <a class="button" href="{% url 'account_login' %}">{% translate "Sign in to continue" %}</a>
  {% endif %}
{% endblock %}

{% block language_links %}{% include "common/language_links.html" %}{% endblock %}
