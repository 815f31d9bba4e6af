{% extends "legal/document.html" %}

{% block title %}Datenschutz{% endblock %}

{% block content %}
  <h1>Datenschutz</h1>
  <p class="lead">Wordglass hat keine Werbung, kein Tracking und keine eigene Nutzungsanalyse. Wir
    verkaufen deine Daten nie. {{ operator_name }} betreibt den Dienst und ist für deine Daten
    verantwortlich.</p>
  <section>
    <h2>Was wir speichern</h2>
    <ul>
      <li>Deine E-Mail-Adresse, Zeitzone, deinen Tarif, die Kaufreferenz und die tägliche
        Nutzung.</li>
      <li>Jedes Leseprofil: Name, Altersgruppe, Sprachen und Niveau.</li>
      <li>Gespeicherte Wörter mit ihren Sätzen, erzeugte Bilder und den Übungsfortschritt.</li>
      <li>Titel und Wörter deiner Szenen, Gespräche mit dem Tutor samt Bewertungen und Inhalte, die
        du meldest.</li>
    </ul>
    <p>Wir bewahren diese Daten für den Dienst auf, bis du sie löschst. Andere KI-Antworten bleiben
      etwa eine Stunde mit deinem Konto verknüpft, damit ein erneuter Versuch nichts kostet.
      Serverprotokolle enthalten IP-Adressen, aber keine Texte oder Fotos von dir. Diese Webseiten
      nutzen Cookies nur für Anmeldung und Sprache.</p>
    <p>Die Erklärung zu einem Wort, das du eintippst, bleibt 30 Tage ohne Bezug zu deinem Konto
      gespeichert und wird anderen angezeigt, die dasselbe Wort eintippen. Inhalte, die du meldest,
      liest unser Team.</p>
  </section>
  <section>
    <h2>Was auf deinem Handy bleibt</h2>
    <p>Fotos von Seiten werden auf deinem Handy gelesen und verlassen es nie. Szenenfotos und die
      Eltern-PIN werden nur auf deinem Handy gespeichert.</p>
    <p>Die Texterkennung nutzt Googles ML Kit. Es sendet Diagnosedaten wie Gerätemodell,
      Leistungswerte und eine Installationskennung an Google, aber weder Bilder noch Text.</p>
  </section>
  <section>
    <h2>Was an den KI-Anbieter geht</h2>
    <p>Nur mit deiner Erlaubnis senden wir Folgendes an <strong>{{ ai_provider_name }}</strong>,
      zusammen mit Altersgruppe, Niveau und Sprachen des Profils:</p>
    <ul>
      <li>Das Wort, das du nachschlägst, und seinen Satz.</li>
      <li>Den Text der Seite, wenn du Vorschläge anforderst.</li>
      <li>Ein Wort und seine Bedeutung, wenn du ein Bild erzeugst.</li>
      <li>Eine verkleinerte Kopie eines Szenenfotos ohne Standortdaten. Unser Server speichert sie
        nie.</li>
      <li>Deine Nachrichten an den Tutor und den jüngsten Gesprächsverlauf.</li>
    </ul>
    <p>Deinen Namen und deine E-Mail-Adresse fügen wir nicht hinzu. Der Anbieter kann die Daten für
      begrenzte Zeit aufbewahren, etwa um Missbrauch zu erkennen, und sie in einem anderen Land
      verarbeiten. Du kannst die Erlaubnis in den Einstellungen widerrufen; deine Bibliothek
      funktioniert weiter.</p>
  </section>
  <section>
    <h2>Kinder</h2>
    <p>Konten gehören Erwachsenen. Ein Elternteil oder eine erziehungsberechtigte Person legt das
      Profil eines Kindes an und erteilt die Erlaubnis dafür. Profile von Minderjährigen können
      weder Szenen noch den Tutor nutzen. Für ein Profil genügt ein Spitzname.</p>
  </section>
  <section>
    <h2>Deine Möglichkeiten und Rechte</h2>
    <p>In der App kannst du deine Wörter exportieren und Profile ändern oder löschen. Dein Konto
      kannst du in den Einstellungen oder <a href="{% url 'delete_account' %}">auf dieser
      Website</a> löschen. Deine Daten werden dann sofort aus unseren laufenden Systemen entfernt
      und aus Sicherungen, sobald diese ablaufen.</p>
    <p>Wenn du eine Kopie deiner Daten möchtest, sie berichtigen oder ihrer Nutzung widersprechen
      willst, schreib an <a href="mailto:{{ support_email }}">{{ support_email }}</a>. Du kannst
      dich auch bei deiner Datenschutzbehörde beschweren.</p>
  </section>
{% endblock %}
