{% extends "legal/document.html" %}

{% block title %}Gizlilik{% endblock %}

{% block content %}
  <h1>Gizlilik</h1>
  <p class="lead">Wordglass’ta reklam, izleme ya da bize ait kullanım analizi yoktur. Verilerini
    asla satmayız. Hizmeti {{ operator_name }} işletir ve verilerinden sorumludur.</p>
  <section>
    <h2>Neleri saklıyoruz</h2>
    <ul>
      <li>E-posta adresin, saat dilimin, planın, satın alma referansın ve günlük kullanımın.</li>
      <li>Her okur profili: ad, yaş grubu, diller ve seviye.</li>
      <li>Kaydedilen kelimeler ve cümleleri, oluşturulan görseller ve alıştırma ilerlemen.</li>
      <li>Sahne başlıkları ve kelimeleri, eğitmenle sohbetler ve puanları, bildirdiğin
        içerikler.</li>
    </ul>
    <p>Bunları hizmeti sunmak için, sen silene kadar saklarız. Diğer yapay zekâ yanıtları, yeniden
      denemek ücretsiz olsun diye yaklaşık bir saat hesabına bağlı kalır. Sunucu kayıtlarında IP
      adresleri bulunur; metinlerin ve fotoğrafların bulunmaz. Bu web sayfaları çerezleri yalnızca
      giriş ve dil için kullanır.</p>
    <p>Yazdığın bir kelimenin açıklaması, hesabınla ilişkilendirilmeden 30 gün saklanır ve aynı
      kelimeyi yazan diğer okurlara gösterilir. Bildirdiğin içerikleri ekibimiz okur.</p>
  </section>
  <section>
    <h2>Neler telefonunda kalır</h2>
    <p>Sayfa fotoğrafları telefonunda okunur ve telefonundan hiç çıkmaz. Sahne fotoğrafları ve
      ebeveyn PIN’i yalnızca telefonunda saklanır.</p>
    <p>Metin tanıma için Google ML Kit kullanılır. ML Kit, Google’a cihaz modeli, performans
      ölçümleri ve kurulum kimliği gibi tanılama verileri gönderir; görsel ya da metin
      göndermez.</p>
  </section>
  <section>
    <h2>Yapay zekâ sağlayıcısına neler gider</h2>
    <p>Yalnızca izin verirsen, profilin yaş grubu, seviyesi ve dilleriyle birlikte şunları
      <strong>{{ ai_provider_name }}</strong> adlı sağlayıcıya göndeririz:</p>
    <ul>
      <li>Aradığın kelime ve geçtiği cümle.</li>
      <li>Öneri istediğinde sayfanın metni.</li>
      <li>Görsel oluşturduğunda kelime ve anlamı.</li>
      <li>Sahne fotoğrafının konum bilgisi içermeyen küçültülmüş bir kopyası. Sunucumuz bunu asla
        saklamaz.</li>
      <li>Eğitmene yazdığın mesajlar ve sohbetin son bölümü.</li>
    </ul>
    <p>Adını ya da e-posta adresini eklemeyiz. Sağlayıcı, aldığı verileri örneğin kötüye kullanımı
      saptamak için sınırlı bir süre saklayabilir ve başka bir ülkede işleyebilir. İznini
      Ayarlar’dan geri çekebilirsin; kitaplığın çalışmaya devam eder.</p>
  </section>
  <section>
    <h2>Çocuklar</h2>
    <p>Hesaplar yetişkinlere aittir. Çocuğun profilini ebeveyni ya da velisi oluşturur ve onun adına
      izin verir. 18 yaşından küçüklerin profilleri sahneleri ve eğitmeni kullanamaz. Profil için
      bir takma ad yeterlidir.</p>
  </section>
  <section>
    <h2>Seçeneklerin ve hakların</h2>
    <p>Uygulamada kelimelerini dışa aktarabilir, bir profili değiştirebilir ya da silebilirsin.
      Hesabını Ayarlar’dan ya da <a href="{% url 'delete_account' %}">bu web sitesinden</a>
      silebilirsin. Verilerin etkin sistemlerimizden hemen, yedeklerden ise süreleri dolduğunda
      kaldırılır.</p>
    <p>Verilerinin bir kopyasını almak, onları düzeltmek ya da kullanılmasına itiraz etmek için
      <a href="mailto:{{ support_email }}">{{ support_email }}</a> adresine yaz. Veri koruma
      kurumuna şikâyette de bulunabilirsin.</p>
  </section>
{% endblock %}
