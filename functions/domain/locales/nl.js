export const nl = {
  deletedUser: 'Verwijderde gebruiker',
  deletedOffer: 'Kitesessie',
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
    certificate: 'Certificaat',
    id: 'ID-bewijs',
    other: 'Overige papieren',
  },
  notices: {
    booking_confirmed: {
      title: 'Je boeking is rond',
      body: '%{providerName} verwacht je op %{start}. Neem %{cashDueEgp} contant mee.',
    },
    booking_received: {
      title: 'Nieuwe boeking',
      body: '%{riderName} heeft ‘%{offerTitle}’ geboekt voor %{start}.',
    },
    cancelled_by_rider: {
      title: 'Boeking geannuleerd',
      body: '%{riderName} heeft ‘%{offerTitle}’ op %{start} geannuleerd.',
    },
    cancelled_by_provider: {
      title: 'Je sessie is geannuleerd',
      body: '%{providerName} heeft je sessie op %{start} geannuleerd. Je krijgt %{refundEgp} terug.',
    },
    cancelled_for_weather: {
      title: 'Afgelast vanwege het weer',
      body: '%{providerName} heeft je sessie op %{start} afgelast. Je krijgt %{refundEgp} terug. Tik om een andere dag te boeken.',
    },
    payment_returned: {
      title: 'We storten een betaling terug',
      body: 'Je betaling van %{refundEgp} kon niet voor deze boeking worden gebruikt, dus je krijgt alles terug.',
    },
    refund_issued: {
      title: 'Terugbetaling onderweg',
      body: '%{refundEgp} is onderweg naar je kaart of wallet.',
    },
    reschedule_requested: {
      title: 'Verzoek om een sessie te verzetten',
      body: '%{riderName} wil de sessie verzetten van %{start} naar %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Je sessie is verzet',
      body: '%{providerName} heeft je verzoek geaccepteerd. De nieuwe tijd is %{start}.',
    },
    reschedule_declined: {
      title: 'Verzetten geweigerd',
      body: '%{providerName} kan je sessie niet verzetten. Die blijft op %{start}.',
    },
    reschedule_expired: {
      title: 'Verzoek om te verzetten verlopen',
      body: '%{providerName} heeft niet op tijd gereageerd. Je sessie blijft op %{start}.',
    },
    session_reminder: {
      title: 'Je sessie komt eraan',
      body: '%{providerName} verwacht je op %{start}. Neem %{cashDueEgp} contant mee. Trefpunt: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Genoteerd als no-show',
      body: 'Volgens %{providerName} heb je je sessie op %{start} gemist. Klopt dat niet? Meld dan een probleem.',
    },
    review_invitation: {
      title: 'Hoe was je sessie?',
      body: 'Schrijf een review over %{providerName} en help andere kiters kiezen.',
    },
    review_received: {
      title: 'Nieuwe review',
      body: '%{riderName} gaf je sessie %{stars} van de 5 sterren.',
    },
    provider_returned: {
      title: '%{providerName} is terug',
      body: 'Je wilde een seintje. Bekijk de beschikbare dagen en boek een sessie.',
    },
    provider_rejected: {
      title: 'Je coach is niet meer geverifieerd',
      body: 'Je kunt je sessie met %{providerName} op %{start} houden, of annuleren en je hele aanbetaling terugkrijgen.',
    },
    document_approved: {
      title: 'Goedgekeurd: %{documentKind}',
      body: 'Ons team heeft dit document gecontroleerd en goedgekeurd.',
    },
    document_rejected: {
      title: 'Niet geaccepteerd: %{documentKind}',
      body: 'Upload een nieuw document. De reden: %{reason}',
    },
    verification_approved: {
      title: 'Je bent geverifieerd',
      body: 'Kiters kunnen je nu vinden. Zet tijden in je agenda om boekingen te krijgen.',
    },
    verification_rejected: {
      title: 'Je profiel is niet geverifieerd',
      body: 'Je kunt voorlopig geen nieuwe boekingen aannemen. De reden: %{reason}',
    },
    tick_granted: {
      title: 'Je hebt het blauwe vinkje',
      body: 'Kiters zien nu dat ons team je certificaat heeft gecontroleerd.',
    },
    tick_removed: {
      title: 'Je blauwe vinkje is verwijderd',
      body: 'Upload een geldig certificaat, dan controleert ons team het opnieuw.',
    },
    certificate_expiring: {
      title: 'Je certificaat verloopt binnenkort',
      body: 'Het is geldig t/m %{expiresOn}. Upload de verlenging om je blauwe vinkje te houden.',
    },
    certificate_expired: {
      title: 'Je certificaat is verlopen',
      body: 'Je boekingen lopen gewoon door. Upload de verlenging om het blauwe vinkje te krijgen.',
    },
    report_upheld: {
      title: 'We hebben ingegrepen na je melding',
      body: 'Ons team heeft het uitgezocht en actie ondernomen. Bedankt voor je melding.',
    },
    report_dismissed: {
      title: 'We hebben je melding bekeken',
      body: 'Ons team heeft het uitgezocht en dit keer geen actie ondernomen. Bedankt voor je melding.',
    },
  },
};
