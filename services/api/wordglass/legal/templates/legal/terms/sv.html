{% extends "legal/document.html" %}

{% block title %}Användarvillkor{% endblock %}

{% block content %}
  <h1>Användarvillkor</h1>
  <p class="lead">De här villkoren gäller mellan dig och {{ operator_name }} när du använder
    Wordglass.</p>
  <section>
    <h2>Ditt konto</h2>
    <p>Du måste vara vuxen för att ha ett konto. Du ansvarar för kontots profiler, även för barn som
      du har hand om.</p>
  </section>
  <section>
    <h2>AI kan ha fel</h2>
    <p>Förklaringar, översättningar, bilder och poäng skapas av AI. Lita inte på dem när det gäller
      allergier, läkemedel, juridiska dokument eller annat där ett fel kan orsaka skada. Du kan
      rapportera ett felaktigt eller olämpligt svar i appen.</p>
  </section>
  <section>
    <h2>Abonnemang</h2>
    <p>Både Gratis och Pro har dagliga gränser, som visas i appen. En prenumeration debiteras via
      App Store eller Google Play och förnyas tills du säger upp den där. Den sägs inte upp när du
      raderar ditt konto. När Pro upphör raderas ingenting, men alla profiler utom den första blir
      skrivskyddade.</p>
  </section>
  <section>
    <h2>Ditt innehåll och tillåten användning</h2>
    <p>Det du skannar och skriver förblir ditt. Vi använder det bara för att erbjuda tjänsten, så
      som <a href="{% url 'privacy' %}">integritetssidan</a> beskriver. Använd inte Wordglass för
      att bryta mot lagen, kränka andras rättigheter eller kringgå gränserna. Vi kan stänga av ett
      konto som gör det.</p>
  </section>
  <section>
    <h2>Ändringar och avslut</h2>
    <p>Vi kan inte lova att tjänsten alltid är tillgänglig, och den kan ändras. Vi berättar om
      viktiga ändringar i förväg. Du kan <a href="{% url 'delete_account' %}">radera ditt konto</a>
      när som helst. Inget här begränsar dina rättigheter som konsument.</p>
  </section>
  <section>
    <h2>Kontakt</h2>
    <p>Skriv till <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
