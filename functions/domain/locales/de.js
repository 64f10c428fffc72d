export const de = {
  deletedUser: 'Gelöschtes Konto',
  deletedOffer: 'Kitesession',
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
    certificate: 'Lizenz',
    id: 'Ausweis',
    other: 'Weitere Unterlagen',
  },
  notices: {
    booking_confirmed: {
      title: 'Deine Buchung steht',
      body: '%{providerName} erwartet dich am %{start}. Bring %{cashDueEgp} in bar mit.',
    },
    booking_received: {
      title: 'Neue Buchung',
      body: '%{riderName} hat „%{offerTitle}“ für %{start} gebucht.',
    },
    cancelled_by_rider: {
      title: 'Buchung storniert',
      body: '%{riderName} hat „%{offerTitle}“ am %{start} storniert.',
    },
    cancelled_by_provider: {
      title: 'Deine Session ist storniert',
      body: '%{providerName} hat deine Session am %{start} storniert. Du bekommst %{refundEgp} zurück.',
    },
    cancelled_for_weather: {
      title: 'Wetterbedingt abgesagt',
      body: '%{providerName} hat deine Session am %{start} abgesagt. Du bekommst %{refundEgp} zurück. Tippe, um einen anderen Tag zu buchen.',
    },
    payment_returned: {
      title: 'Wir erstatten eine Zahlung',
      body: 'Deine Zahlung von %{refundEgp} konnte für diese Buchung nicht verwendet werden. Du bekommst alles zurück.',
    },
    refund_issued: {
      title: 'Erstattung veranlasst',
      body: '%{refundEgp} sind auf dem Weg zurück auf deine Karte oder dein Wallet.',
    },
    reschedule_requested: {
      title: 'Umbuchungsanfrage',
      body: '%{riderName} möchte von %{start} auf %{newStart} umbuchen.',
    },
    reschedule_accepted: {
      title: 'Deine Session ist umgebucht',
      body: '%{providerName} hat deine Anfrage angenommen. Neuer Termin: %{start}.',
    },
    reschedule_declined: {
      title: 'Umbuchung abgelehnt',
      body: '%{providerName} kann deine Session nicht umbuchen. Sie bleibt am %{start}.',
    },
    reschedule_expired: {
      title: 'Umbuchungsanfrage abgelaufen',
      body: '%{providerName} hat nicht rechtzeitig geantwortet. Deine Session bleibt am %{start}.',
    },
    session_reminder: {
      title: 'Bald geht es aufs Wasser',
      body: '%{providerName} erwartet dich am %{start}. Bring %{cashDueEgp} in bar mit. Treffpunkt: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Als nicht erschienen eingetragen',
      body: 'Laut %{providerName} hast du deine Session am %{start} verpasst. Wenn das nicht stimmt, melde ein Problem.',
    },
    review_invitation: {
      title: 'Wie war deine Session?',
      body: 'Bewerte %{providerName} und hilf anderen Kitern bei der Wahl.',
    },
    review_received: {
      title: 'Neue Bewertung',
      body: '%{riderName} hat deine Session mit %{stars} von 5 Sternen bewertet.',
    },
    provider_returned: {
      title: '%{providerName} ist zurück',
      body: 'Du wolltest Bescheid bekommen. Sieh dir die freien Tage an und buche eine Session.',
    },
    provider_rejected: {
      title: 'Dein Coach ist nicht mehr verifiziert',
      body: 'Du kannst deine Session mit %{providerName} am %{start} behalten oder stornieren und die ganze Anzahlung zurückbekommen.',
    },
    document_approved: {
      title: 'Freigegeben: %{documentKind}',
      body: 'Unser Team hat dieses Dokument geprüft und freigegeben.',
    },
    document_rejected: {
      title: 'Nicht akzeptiert: %{documentKind}',
      body: 'Bitte lade ein neues Dokument hoch. Der Grund: %{reason}',
    },
    verification_approved: {
      title: 'Du bist verifiziert',
      body: 'Kiter können dich jetzt finden. Trag Termine in deinen Kalender ein, um gebucht zu werden.',
    },
    verification_rejected: {
      title: 'Dein Profil ist nicht verifiziert',
      body: 'Du kannst vorerst keine neuen Buchungen annehmen. Der Grund: %{reason}',
    },
    tick_granted: {
      title: 'Du hast den blauen Haken',
      body: 'Kiter sehen jetzt, dass unser Team deine Lizenz geprüft hat.',
    },
    tick_removed: {
      title: 'Dein blauer Haken wurde entfernt',
      body: 'Lade eine gültige Lizenz hoch, dann prüft unser Team sie erneut.',
    },
    certificate_expiring: {
      title: 'Deine Lizenz läuft bald ab',
      body: 'Sie ist bis %{expiresOn} gültig. Lade die Verlängerung hoch, um den blauen Haken zu behalten.',
    },
    certificate_expired: {
      title: 'Deine Lizenz ist abgelaufen',
      body: 'Deine Buchungen sind nicht betroffen. Lade die Verlängerung hoch, um den blauen Haken zu bekommen.',
    },
    report_upheld: {
      title: 'Wir haben auf deine Meldung reagiert',
      body: 'Unser Team hat sie geprüft und gehandelt. Danke für deinen Hinweis.',
    },
    report_dismissed: {
      title: 'Wir haben deine Meldung geprüft',
      body: 'Unser Team hat sie geprüft und diesmal nichts unternommen. Danke für deinen Hinweis.',
    },
  },
};
