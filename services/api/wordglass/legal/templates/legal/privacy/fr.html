{% extends "legal/document.html" %}

{% block title %}Confidentialité{% endblock %}

{% block content %}
  <h1>Confidentialité</h1>
  <p class="lead">Wordglass ne contient ni publicité, ni pistage, ni mesure d’audience propre. Nous
    ne vendons jamais tes données. {{ operator_name }} exploite le service et est responsable de tes
    données.</p>
  <section>
    <h2>Ce que nous conservons</h2>
    <ul>
      <li>Ton adresse e-mail, ton fuseau horaire, ta formule, la référence d’achat et ton
        utilisation quotidienne.</li>
      <li>Chaque profil de lecture : nom, tranche d’âge, langues et niveau.</li>
      <li>Les mots enregistrés avec leur phrase, les images générées et ta progression.</li>
      <li>Les titres et les mots des scènes, les conversations avec le tuteur et leurs notes, ainsi
        que les contenus que tu signales.</li>
    </ul>
    <p>Nous gardons ces données pour fournir le service, jusqu’à ce que tu les supprimes. Les autres
      réponses de l’IA restent liées à ton compte environ une heure, pour qu’un nouvel essai soit
      gratuit. Les journaux du serveur contiennent des adresses IP, mais ni tes textes ni tes
      photos. Ces pages web n’utilisent des cookies que pour la connexion et la langue.</p>
    <p>L’explication d’un mot que tu saisis est conservée 30 jours, sans lien avec ton compte, et
      montrée aux personnes qui saisissent le même mot. Notre équipe lit les contenus que tu
      signales.</p>
  </section>
  <section>
    <h2>Ce qui reste sur ton téléphone</h2>
    <p>Les photos de pages sont lues sur ton téléphone et ne le quittent jamais. Les photos de
      scènes et le code parental ne sont enregistrés que sur ton téléphone.</p>
    <p>La reconnaissance de texte utilise ML Kit de Google, qui envoie à Google des données de
      diagnostic comme le modèle de l’appareil, des mesures de performance et un identifiant
      d’installation. Aucune image et aucun texte ne sont envoyés.</p>
  </section>
  <section>
    <h2>Ce qui est envoyé au fournisseur d’IA</h2>
    <p>Uniquement avec ton accord, nous envoyons à <strong>{{ ai_provider_name }}</strong> la
      tranche d’âge, le niveau et les langues du profil, ainsi que :</p>
    <ul>
      <li>Le mot que tu cherches et sa phrase.</li>
      <li>Le texte de la page, quand tu demandes des suggestions.</li>
      <li>Un mot et son sens, quand tu génères une image.</li>
      <li>Une copie réduite d’une photo de scène, sans données de localisation. Notre serveur ne
        l’enregistre jamais.</li>
      <li>Tes messages au tuteur et les derniers échanges.</li>
    </ul>
    <p>Nous n’ajoutons ni ton nom ni ton adresse e-mail. Le fournisseur peut conserver ce qu’il
      reçoit pendant une durée limitée, par exemple pour détecter les abus, et le traiter dans un
      autre pays. Tu peux retirer ton accord dans les réglages ; ta bibliothèque continue de
      fonctionner.</p>
  </section>
  <section>
    <h2>Enfants</h2>
    <p>Les comptes appartiennent à des adultes. Un parent ou un représentant légal crée le profil
      d’un enfant et donne son accord pour lui. Les profils de mineurs n’ont accès ni aux scènes ni
      au tuteur. Un surnom suffit pour un profil.</p>
  </section>
  <section>
    <h2>Tes choix et tes droits</h2>
    <p>Dans l’app, tu peux exporter tes mots et modifier ou supprimer un profil. Tu peux supprimer
      ton compte dans les réglages ou <a href="{% url 'delete_account' %}">sur ce site</a>. Tes
      données sont alors aussitôt effacées de nos systèmes en service, puis des sauvegardes à leur
      expiration.</p>
    <p>Pour obtenir une copie de tes données, les rectifier ou t’opposer à leur utilisation, écris à
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>. Tu peux aussi saisir ton
      autorité de protection des données.</p>
  </section>
{% endblock %}
