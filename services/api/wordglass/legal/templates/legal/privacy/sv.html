{% extends "legal/document.html" %}

{% block title %}Integritet{% endblock %}

{% block content %}
  <h1>Integritet</h1>
  <p class="lead">Wordglass har ingen reklam, ingen spårning och ingen egen användningsanalys. Vi
    säljer aldrig dina uppgifter. {{ operator_name }} driver tjänsten och ansvarar för dina
    uppgifter.</p>
  <section>
    <h2>Det här sparar vi</h2>
    <ul>
      <li>Din e-postadress, tidszon, ditt abonnemang, köpreferens och dagliga användning.</li>
      <li>Varje läsarprofil: namn, åldersgrupp, språk och nivå.</li>
      <li>Sparade ord med sina meningar, skapade bilder och dina framsteg.</li>
      <li>Scenernas titlar och ord, samtal med handledaren och deras poäng samt innehåll som du
        rapporterar.</li>
    </ul>
    <p>Vi sparar detta för att kunna erbjuda tjänsten, tills du raderar det. Övriga AI-svar är
      kopplade till ditt konto i ungefär en timme, så att det är gratis att försöka igen.
      Serverloggar innehåller IP-adresser, men inga av dina texter eller foton. De här webbsidorna
      använder kakor bara för inloggning och språk.</p>
    <p>Förklaringen av ett ord som du skriver in sparas i 30 dagar, utan koppling till ditt konto,
      och visas för andra som skriver in samma ord. Vår personal läser det innehåll som du
      rapporterar.</p>
  </section>
  <section>
    <h2>Det här stannar i din telefon</h2>
    <p>Foton av sidor läses i telefonen och lämnar den aldrig. Scenfoton och föräldrakoden sparas
      bara i telefonen.</p>
    <p>Textigenkänningen använder Googles ML Kit, som skickar diagnostik till Google, till exempel
      enhetsmodell, prestandavärden och ett installations-id. Inga bilder och ingen text
      skickas.</p>
  </section>
  <section>
    <h2>Det här skickas till AI-leverantören</h2>
    <p>Bara med ditt tillstånd skickar vi följande till <strong>{{ ai_provider_name }}</strong>,
      tillsammans med profilens åldersgrupp, nivå och språk:</p>
    <ul>
      <li>Ordet du slår upp och meningen det står i.</li>
      <li>Sidans text, när du ber om förslag.</li>
      <li>Ett ord och dess betydelse, när du skapar en bild.</li>
      <li>En förminskad kopia av ett scenfoto, utan platsdata. Vår server sparar den aldrig.</li>
      <li>Dina meddelanden till handledaren och den senaste delen av samtalet.</li>
    </ul>
    <p>Vi lägger inte till ditt namn eller din e-postadress. Leverantören kan spara uppgifterna en
      begränsad tid, till exempel för att upptäcka missbruk, och behandla dem i ett annat land. Du
      kan ta tillbaka tillståndet i Inställningar; ditt bibliotek fungerar ändå.</p>
  </section>
  <section>
    <h2>Barn</h2>
    <p>Konton tillhör vuxna. En förälder eller vårdnadshavare skapar barnets profil och ger
      tillstånd för den. Profiler för personer under 18 år kan inte använda scener eller
      handledaren. Ett smeknamn räcker för en profil.</p>
  </section>
  <section>
    <h2>Dina val och rättigheter</h2>
    <p>I appen kan du exportera dina ord och ändra eller radera en profil. Du kan radera ditt konto
      i Inställningar eller <a href="{% url 'delete_account' %}">på den här webbplatsen</a>. Dina
      uppgifter tas då genast bort från våra aktiva system, och från säkerhetskopior när de löper
      ut.</p>
    <p>Skriv till <a href="mailto:{{ support_email }}">{{ support_email }}</a> om du vill få en
      kopia av dina uppgifter, rätta dem eller invända mot hur de används. Du kan också klaga hos
      din dataskyddsmyndighet.</p>
  </section>
{% endblock %}
