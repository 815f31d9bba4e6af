{% extends "legal/document.html" %}

{% block title %}Conditions d’utilisation{% endblock %}

{% block content %}
  <h1>Conditions d’utilisation</h1>
  <p class="lead">Ces conditions s’appliquent entre toi et {{ operator_name }} quand tu utilises
    Wordglass.</p>
  <section>
    <h2>Ton compte</h2>
    <p>Il faut être adulte pour avoir un compte. Tu es responsable de ses profils, y compris ceux
      des enfants à ta charge.</p>
  </section>
  <section>
    <h2>L’IA peut se tromper</h2>
    <p>Les explications, traductions, images et notes sont produites par une IA. Ne t’y fie pas pour
      les allergies, les médicaments, les documents juridiques ou tout ce où une erreur pourrait
      nuire. Tu peux signaler une réponse fausse ou inappropriée dans l’app.</p>
  </section>
  <section>
    <h2>Formules</h2>
    <p>La formule gratuite et Pro ont des limites quotidiennes, indiquées dans l’app. L’abonnement
      est facturé par l’App Store ou Google Play et se renouvelle jusqu’à ce que tu l’y résilies.
      Supprimer ton compte ne le résilie pas. À la fin de Pro, rien n’est supprimé ; tous les
      profils sauf le premier passent en lecture seule.</p>
  </section>
  <section>
    <h2>Tes contenus et le bon usage</h2>
    <p>Ce que tu scannes et écris reste à toi. Nous l’utilisons seulement pour fournir le service,
      comme l’explique la <a href="{% url 'privacy' %}">page de confidentialité</a>. N’utilise pas
      Wordglass pour enfreindre la loi, porter atteinte aux droits d’autrui ou contourner ses
      limites. Nous pouvons suspendre un compte qui le fait.</p>
  </section>
  <section>
    <h2>Modifications et résiliation</h2>
    <p>Nous ne pouvons pas garantir que le service soit toujours disponible, et il peut évoluer.
      Nous te préviendrons des changements importants. Tu peux
      <a href="{% url 'delete_account' %}">supprimer ton compte</a> à tout moment. Rien ici ne
      limite tes droits de consommateur.</p>
  </section>
  <section>
    <h2>Contact</h2>
    <p>Écris à <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
