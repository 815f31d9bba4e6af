{% extends "legal/document.html" %}

{% block title %}Terms of use{% endblock %}

{% block content %}
  <h1>Terms of use</h1>
  <p class="lead">These terms apply between you and {{ operator_name }} when you use Wordglass.</p>
  <section>
    <h2>Your account</h2>
    <p>You must be an adult to hold an account. You’re responsible for its profiles, including those
      of children in your care.</p>
  </section>
  <section>
    <h2>AI answers can be wrong</h2>
    <p>Explanations, translations, images and scores are made by AI. Don’t rely on them for
      allergies, medicines, legal documents or anything else where a mistake could cause harm. You
      can report a wrong or unsuitable answer in the app.</p>
  </section>
  <section>
    <h2>Plans</h2>
    <p>Free and Pro each have daily limits, which the app shows. A subscription is billed by the App
      Store or Google Play and renews until you cancel it there. Deleting your account doesn’t
      cancel it. When Pro ends, nothing is deleted, and profiles beyond the first become
      read-only.</p>
  </section>
  <section>
    <h2>Your content and fair use</h2>
    <p>What you scan and write stays yours. We use it only to provide the service, as the
      <a href="{% url 'privacy' %}">privacy page</a> describes. Don’t use Wordglass to break the
      law, infringe other people’s rights or get around its limits. We may suspend an account that
      does.</p>
  </section>
  <section>
    <h2>Changes and ending</h2>
    <p>We can’t promise that the service is always available, and it may change. We’ll tell you
      about important changes in advance. You can <a href="{% url 'delete_account' %}">delete your
      account</a> at any time. Nothing here limits your rights as a consumer.</p>
  </section>
  <section>
    <h2>Contact</h2>
    <p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
