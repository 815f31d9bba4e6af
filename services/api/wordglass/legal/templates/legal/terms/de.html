{% extends "legal/document.html" %}

{% block title %}Nutzungsbedingungen{% endblock %}

{% block content %}
  <h1>Nutzungs&shy;bedingungen</h1>
  <p class="lead">Diese Bedingungen gelten zwischen dir und {{ operator_name }}, wenn du Wordglass
    nutzt.</p>
  <section>
    <h2>Dein Konto</h2>
    <p>Für ein Konto musst du volljährig sein. Du bist für seine Profile verantwortlich, auch für
      die von Kindern in deiner Obhut.</p>
  </section>
  <section>
    <h2>KI-Antworten können falsch sein</h2>
    <p>Erklärungen, Übersetzungen, Bilder und Bewertungen stammen von einer KI. Verlass dich nicht
      darauf, wenn es um Allergien, Medikamente, Rechtstexte oder anderes geht, bei dem ein Fehler
      schaden kann. Falsche oder unpassende Antworten kannst du in der App melden.</p>
  </section>
  <section>
    <h2>Tarife</h2>
    <p>Der kostenlose Tarif und Pro haben Tageslimits, die du in der App siehst. Ein Abo wird über
      den App Store oder Google Play abgerechnet und verlängert sich, bis du es dort kündigst. Das
      Löschen deines Kontos beendet es nicht. Wenn Pro endet, wird nichts gelöscht; alle Profile
      außer dem ersten sind dann schreibgeschützt.</p>
  </section>
  <section>
    <h2>Deine Inhalte und faire Nutzung</h2>
    <p>Was du scannst und schreibst, bleibt deins. Wir nutzen es nur für den Dienst, wie auf der
      <a href="{% url 'privacy' %}">Datenschutzseite</a> beschrieben. Nutze Wordglass nicht, um
      gegen Gesetze zu verstoßen, Rechte anderer zu verletzen oder Limits zu umgehen. Sonst können
      wir das Konto sperren.</p>
  </section>
  <section>
    <h2>Änderungen und Beendigung</h2>
    <p>Wir können nicht versprechen, dass der Dienst immer verfügbar ist, und er kann sich ändern.
      Über wichtige Änderungen informieren wir dich vorab. Du kannst jederzeit
      <a href="{% url 'delete_account' %}">dein Konto löschen</a>. Deine Verbraucherrechte bleiben
      unberührt.</p>
  </section>
  <section>
    <h2>Kontakt</h2>
    <p>Schreib an <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
