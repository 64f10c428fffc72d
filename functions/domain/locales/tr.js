export const tr = {
  deletedUser: 'Silinmiş kullanıcı',
  deletedOffer: 'Kite seansı',
  spots: {
    'el-gouna': 'El Gouna',
    'hurghada-magawish': 'Hurghada-Magawish',
    'soma-bay': 'Soma Bay',
    'abu-soma-bay': 'Abu Soma Bay',
    'ras-soma-bay': 'Ras Soma Bay',
    safaga: 'Safaga',
    dahab: 'Dahab',
    'marsa-alam-tulip': 'Marsa Alam Tulip',
    'marsa-alam-el-naaba': 'Marsa Alam El Naaba',
    'lahami-bay': 'Lahami Bay',
  },
  documentKinds: {
    certificate: 'Sertifika',
    id: 'Kimlik',
    other: 'Diğer belgeler',
  },
  notices: {
    booking_confirmed: {
      title: 'Rezervasyonun tamam',
      body: '%{providerName} seni bekliyor: %{start}. Yanında %{cashDueEgp} nakit getir.',
    },
    booking_received: {
      title: 'Yeni rezervasyon',
      body: '%{riderName} rezervasyon yaptı: %{offerTitle}, %{start}.',
    },
    cancelled_by_rider: {
      title: 'Rezervasyon iptal edildi',
      body: '%{riderName} rezervasyonunu iptal etti: %{offerTitle}, %{start}.',
    },
    cancelled_by_provider: {
      title: 'Seansın iptal edildi',
      body: '%{providerName}, seansını (%{start}) iptal etti. %{refundEgp} iade alacaksın.',
    },
    cancelled_for_weather: {
      title: 'Hava nedeniyle iptal edildi',
      body: '%{providerName}, seansını (%{start}) iptal etti. %{refundEgp} iade alacaksın. Başka gün ayırtmak için dokun.',
    },
    payment_returned: {
      title: 'Ödemeni iade ediyoruz',
      body: '%{refundEgp} tutarındaki ödemen bu rezervasyon için kullanılamadı, tamamını geri alacaksın.',
    },
    refund_issued: {
      title: 'İade yapıldı',
      body: '%{refundEgp} kartına veya cüzdanına geri gönderildi.',
    },
    reschedule_requested: {
      title: 'Tarih değişikliği talebi',
      body: '%{riderName}, %{start} yerine şu tarihi istiyor: %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Seansının tarihi değişti',
      body: '%{providerName} talebini kabul etti. Yeni tarih: %{start}.',
    },
    reschedule_declined: {
      title: 'Tarih değişikliği reddedildi',
      body: '%{providerName}, seansının tarihini değiştiremiyor. Geçerli tarih: %{start}.',
    },
    reschedule_expired: {
      title: 'Değişiklik talebinin süresi doldu',
      body: '%{providerName} zamanında yanıt vermedi. Seansının tarihi aynı: %{start}.',
    },
    session_reminder: {
      title: 'Seansın yaklaşıyor',
      body: '%{providerName} seni bekliyor: %{start}. Yanında %{cashDueEgp} nakit getir. Buluşma noktası: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Gelmedi olarak işaretlendin',
      body: '%{providerName}, seansına (%{start}) gelmediğini kaydetti. Bu doğru değilse sorun bildir.',
    },
    review_invitation: {
      title: 'Seansın nasıldı?',
      body: '%{providerName} için yorum yaz, diğer öğrencilerin seçimine yardımcı ol.',
    },
    review_received: {
      title: 'Yeni yorum',
      body: '%{riderName}, seansına 5 üzerinden %{stars} puan verdi.',
    },
    provider_returned: {
      title: '%{providerName} döndü',
      body: 'Haber vermemizi istemiştin. Müsait günlere bak ve bir seans ayırt.',
    },
    provider_rejected: {
      title: 'Eğitmeninin doğrulaması kaldırıldı',
      body: '%{providerName} ile seansına (%{start}) katılabilir ya da iptal edip kaporanın tamamını geri alabilirsin.',
    },
    document_approved: {
      title: 'Onaylandı: %{documentKind}',
      body: 'Ekibimiz bu belgeyi inceleyip onayladı.',
    },
    document_rejected: {
      title: 'Kabul edilmedi: %{documentKind}',
      body: 'Lütfen yenisini yükle. Nedeni: %{reason}',
    },
    verification_approved: {
      title: 'Hesabın doğrulandı',
      body: 'Öğrenciler artık seni bulabilir. Rezervasyon almak için takvimine saat ekle.',
    },
    verification_rejected: {
      title: 'Profilin doğrulanmadı',
      body: 'Şimdilik yeni rezervasyon alamazsın. Nedeni: %{reason}',
    },
    tick_granted: {
      title: 'Mavi tikini aldın',
      body: 'Öğrenciler artık ekibimizin sertifikanı kontrol ettiğini görüyor.',
    },
    tick_removed: {
      title: 'Mavi tikin kaldırıldı',
      body: 'Güncel bir sertifika yükle, ekibimiz yeniden incelesin.',
    },
    certificate_expiring: {
      title: 'Sertifikanın süresi yakında doluyor',
      body: '%{expiresOn} tarihine kadar geçerli. Mavi tikini korumak için yenisini yükle.',
    },
    certificate_expired: {
      title: 'Sertifikanın süresi doldu',
      body: 'Rezervasyonların etkilenmez. Mavi tik için yenisini yükle.',
    },
    report_upheld: {
      title: 'Şikâyetinle ilgili işlem yaptık',
      body: 'Ekibimiz inceledi ve gereken işlemi yaptı. Bildirdiğin için teşekkürler.',
    },
    report_dismissed: {
      title: 'Şikâyetini inceledik',
      body: 'Ekibimiz inceledi ve bu kez işlem yapmadı. Bildirdiğin için teşekkürler.',
    },
  },
};
