{% extends "common/page.html" %}

{% block body_class %}document{% endblock %}

{% block language_links %}{% include "common/language_links.html" %}{% endblock %}
