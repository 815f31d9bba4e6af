{% extends "legal/document.html" %}

{% block title %}Kullanım koşulları{% endblock %}

{% block content %}
  <h1>Kullanım koşulları</h1>
  <p class="lead">Wordglass’ı kullandığında bu koşullar seninle {{ operator_name }} arasında
    geçerlidir.</p>
  <section>
    <h2>Hesabın</h2>
    <p>Hesap sahibi olmak için yetişkin olmalısın. Bakımını üstlendiğin çocuklarınkiler dâhil,
      hesaptaki profillerden sen sorumlusun.</p>
  </section>
  <section>
    <h2>Yapay zekâ yanılabilir</h2>
    <p>Açıklamaları, çevirileri, görselleri ve puanları yapay zekâ üretir. Alerjiler, ilaçlar,
      hukuki belgeler ya da bir hatanın zarar verebileceği başka konularda bunlara güvenme. Yanlış
      ya da uygunsuz bir yanıtı uygulamadan bildirebilirsin.</p>
  </section>
  <section>
    <h2>Planlar</h2>
    <p>Ücretsiz planın ve Pro’nun uygulamada gösterilen günlük sınırları vardır. Abonelik App Store
      ya da Google Play üzerinden ücretlendirilir ve oradan iptal edene kadar yenilenir. Hesabını
      silmek aboneliği iptal etmez. Pro sona erdiğinde hiçbir şey silinmez; ilki dışındaki profiller
      salt okunur olur.</p>
  </section>
  <section>
    <h2>İçeriğin ve adil kullanım</h2>
    <p>Taradıkların ve yazdıkların sana ait kalır. Bunları <a href="{% url 'privacy' %}">gizlilik
      sayfasında</a> anlatıldığı gibi yalnızca hizmeti sunmak için kullanırız. Wordglass’ı yasaları
      çiğnemek, başkalarının haklarını ihlal etmek ya da sınırları aşmak için kullanma. Bunu yapan
      hesapları askıya alabiliriz.</p>
  </section>
  <section>
    <h2>Değişiklikler ve sona erme</h2>
    <p>Hizmetin her zaman erişilebilir olacağına söz veremeyiz; hizmet değişebilir. Önemli
      değişiklikleri önceden bildiririz. İstediğin zaman
      <a href="{% url 'delete_account' %}">hesabını silebilirsin</a>. Buradaki hiçbir şey tüketici
      haklarını kısıtlamaz.</p>
  </section>
  <section>
    <h2>İletişim</h2>
    <p><a href="mailto:{{ support_email }}">{{ support_email }}</a> adresine yaz.</p>
  </section>
{% endblock %}
