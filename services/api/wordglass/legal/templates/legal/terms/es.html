{% extends "legal/document.html" %}

{% block title %}Condiciones de uso{% endblock %}

{% block content %}
  <h1>Condiciones de uso</h1>
  <p class="lead">Estas condiciones se aplican entre {{ operator_name }} y tú cuando usas
    Wordglass.</p>
  <section>
    <h2>Tu cuenta</h2>
    <p>Debes ser mayor de edad para tener una cuenta. Eres responsable de sus perfiles, incluidos
      los de los menores a tu cargo.</p>
  </section>
  <section>
    <h2>La IA puede equivocarse</h2>
    <p>Las explicaciones, traducciones, imágenes y puntuaciones las genera una IA. No te fíes de
      ellas en cuestiones de alergias, medicamentos, documentos legales ni nada en lo que un error
      pueda causar daño. Puedes denunciar una respuesta incorrecta o inapropiada en la app.</p>
  </section>
  <section>
    <h2>Planes</h2>
    <p>El plan gratuito y Pro tienen límites diarios, que se muestran en la app. La suscripción se
      cobra a través del App Store o Google Play y se renueva hasta que la canceles allí. Eliminar
      tu cuenta no la cancela. Cuando Pro termina, no se borra nada; todos los perfiles salvo el
      primero pasan a ser de solo lectura.</p>
  </section>
  <section>
    <h2>Tu contenido y el uso adecuado</h2>
    <p>Lo que escaneas y escribes sigue siendo tuyo. Solo lo usamos para prestar el servicio, como
      explica la <a href="{% url 'privacy' %}">página de privacidad</a>. No uses Wordglass para
      infringir la ley, vulnerar derechos ajenos o saltarte sus límites. Podemos suspender la cuenta
      que lo haga.</p>
  </section>
  <section>
    <h2>Cambios y baja</h2>
    <p>No podemos garantizar que el servicio esté siempre disponible, y puede cambiar. Te avisaremos
      con antelación de los cambios importantes. Puedes
      <a href="{% url 'delete_account' %}">eliminar tu cuenta</a> cuando quieras. Nada de lo
      anterior limita tus derechos como consumidor.</p>
  </section>
  <section>
    <h2>Contacto</h2>
    <p>Escribe a <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
