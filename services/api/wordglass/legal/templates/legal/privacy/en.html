{% extends "legal/document.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
  <h1>Privacy</h1>
  <p class="lead">Wordglass has no ads, no tracking and no analytics of its own. We never sell your
    data. {{ operator_name }} runs the service and is responsible for your data.</p>
  <section>
    <h2>What we store</h2>
    <ul>
      <li>Your email address, time zone, plan, purchase reference and daily usage counts.</li>
      <li>Each reader profile: name, age band, languages and level.</li>
      <li>Saved words with their sentences, generated images and practice progress.</li>
      <li>Scene titles and words, tutor conversations and scores, and content that you report.</li>
    </ul>
    <p>We keep these to provide the service until you delete them. Other AI answers are linked to
      your account for about an hour, so that trying again is free. Server logs hold IP addresses,
      but none of your text or photos. These web pages use cookies only for sign-in and
      language.</p>
    <p>The explanation of a word that you type is kept for 30 days, with no link to your account,
      and shown to other readers who type the same word. Our staff read the content that you
      report.</p>
  </section>
  <section>
    <h2>What stays on your phone</h2>
    <p>Photos of pages are read on your phone and never leave it. Scene photos are stored only on
      your phone, as is the parent PIN.</p>
    <p>Text recognition uses Google’s ML Kit, which sends diagnostics such as device model,
      performance figures and an installation identifier to Google. It sends no image and no
      text.</p>
  </section>
  <section>
    <h2>What goes to the AI provider</h2>
    <p>Only with your permission, we send the following to <strong>{{ ai_provider_name }}</strong>,
      along with the profile’s age band, level and languages:</p>
    <ul>
      <li>The word you look up and its sentence.</li>
      <li>The page’s text, when you ask for suggestions.</li>
      <li>A word and its meaning, when you generate an image.</li>
      <li>A reduced copy of a scene photo, without location data. Our server never stores it.</li>
      <li>Your messages to the tutor and the recent conversation.</li>
    </ul>
    <p>We don’t add your name or email address. The provider may keep what it receives for a limited
      time, for example to detect abuse, and may process it in another country. You can withdraw
      permission in Settings; your Library keeps working.</p>
  </section>
  <section>
    <h2>Children</h2>
    <p>Accounts belong to adults. A parent or guardian creates a child’s profile and gives
      permission for it. Profiles of under-18s can’t use scenes or the tutor. A nickname is enough
      for a profile.</p>
  </section>
  <section>
    <h2>Your choices and rights</h2>
    <p>You can export your words, and change or delete a profile, in the app. You can delete your
      account in Settings or <a href="{% url 'delete_account' %}">on this website</a>. Your data is
      then removed from our live systems at once, and from backups when they expire.</p>
    <p>To get a copy of your data, correct it or object to its use, write to
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also complain to your
      data protection authority.</p>
  </section>
{% endblock %}
