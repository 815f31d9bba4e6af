{% extends "legal/document.html" %}

{% block title %}Privacidad{% endblock %}

{% block content %}
  <h1>Privacidad</h1>
  <p class="lead">Wordglass no tiene anuncios, rastreo ni analíticas propias. Nunca vendemos tus
    datos. {{ operator_name }} gestiona el servicio y es responsable de tus datos.</p>
  <section>
    <h2>Qué guardamos</h2>
    <ul>
      <li>Tu correo electrónico, zona horaria, plan, referencia de compra y uso diario.</li>
      <li>Cada perfil de lectura: nombre, franja de edad, idiomas y nivel.</li>
      <li>Las palabras guardadas con su frase, las imágenes generadas y tu progreso.</li>
      <li>Los títulos y las palabras de las escenas, las conversaciones con el tutor y sus
        puntuaciones, y el contenido que denuncies.</li>
    </ul>
    <p>Conservamos estos datos para prestar el servicio hasta que los elimines. Las demás respuestas
      de la IA quedan vinculadas a tu cuenta durante una hora aproximadamente, para que reintentar
      sea gratis. Los registros del servidor contienen direcciones IP, pero no tus textos ni tus
      fotos. Estas páginas web solo usan cookies para el inicio de sesión y el idioma.</p>
    <p>La explicación de una palabra que escribes se guarda 30 días, sin vínculo con tu cuenta, y se
      muestra a quienes escriban la misma palabra. Nuestro equipo lee el contenido que
      denuncias.</p>
  </section>
  <section>
    <h2>Qué se queda en tu teléfono</h2>
    <p>Las fotos de páginas se leen en tu teléfono y nunca salen de él. Las fotos de escenas y el
      PIN parental solo se guardan en tu teléfono.</p>
    <p>El reconocimiento de texto usa ML Kit de Google, que envía a Google datos de diagnóstico como
      el modelo del dispositivo, métricas de rendimiento y un identificador de instalación. No envía
      imágenes ni texto.</p>
  </section>
  <section>
    <h2>Qué se envía al proveedor de IA</h2>
    <p>Solo con tu permiso, enviamos lo siguiente a <strong>{{ ai_provider_name }}</strong>, junto
      con la franja de edad, el nivel y los idiomas del perfil:</p>
    <ul>
      <li>La palabra que buscas y su frase.</li>
      <li>El texto de la página, cuando pides sugerencias.</li>
      <li>Una palabra y su significado, cuando generas una imagen.</li>
      <li>Una copia reducida de la foto de una escena, sin datos de ubicación. Nuestro servidor
        nunca la guarda.</li>
      <li>Tus mensajes al tutor y la conversación reciente.</li>
    </ul>
    <p>No añadimos tu nombre ni tu correo. El proveedor puede conservar lo que recibe durante un
      tiempo limitado, por ejemplo para detectar abusos, y tratarlo en otro país. Puedes retirar el
      permiso en Ajustes; tu biblioteca seguirá funcionando.</p>
  </section>
  <section>
    <h2>Menores</h2>
    <p>Las cuentas pertenecen a personas adultas. La madre, el padre o el tutor legal crea el perfil
      del menor y da permiso en su nombre. Los perfiles de menores de 18 años no pueden usar las
      escenas ni el tutor. Para un perfil basta con un apodo.</p>
  </section>
  <section>
    <h2>Tus opciones y derechos</h2>
    <p>En la app puedes exportar tus palabras y cambiar o eliminar un perfil. Puedes eliminar tu
      cuenta en Ajustes o <a href="{% url 'delete_account' %}">en este sitio web</a>. Tus datos se
      borran entonces de inmediato de nuestros sistemas activos, y de las copias de seguridad cuando
      caducan.</p>
    <p>Para obtener una copia de tus datos, corregirlos u oponerte a su uso, escribe a
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>. También puedes reclamar ante tu
      autoridad de protección de datos.</p>
  </section>
{% endblock %}
