export const cs = {
  deletedUser: 'Smazaný uživatel',
  deletedOffer: 'Lekce kitingu',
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
    certificate: 'Certifikát',
    id: 'Doklad totožnosti',
    other: 'Jiný dokument',
  },
  notices: {
    booking_confirmed: {
      title: 'Máte rezervováno',
      body: '%{providerName} vás čeká: %{start}. Vezměte si %{cashDueEgp} v hotovosti.',
    },
    booking_received: {
      title: 'Nová rezervace',
      body: '%{riderName} rezervuje lekci „%{offerTitle}“: %{start}.',
    },
    cancelled_by_rider: {
      title: 'Rezervace zrušena',
      body: '%{riderName} ruší lekci „%{offerTitle}“ (%{start}).',
    },
    cancelled_by_provider: {
      title: 'Vaše lekce je zrušená',
      body: '%{providerName} ruší vaši lekci (%{start}). Dostanete zpět %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Zrušeno kvůli počasí',
      body: '%{providerName} ruší vaši lekci (%{start}). Dostanete zpět %{refundEgp}. Klepnutím vyberete jiný den.',
    },
    payment_returned: {
      title: 'Vracíme platbu',
      body: 'Platbu %{refundEgp} nešlo na tuto rezervaci použít, proto vám ji celou vracíme.',
    },
    refund_issued: {
      title: 'Peníze vráceny',
      body: 'Částka %{refundEgp} je na cestě zpět na vaši kartu nebo do peněženky.',
    },
    reschedule_requested: {
      title: 'Žádost o přesun lekce',
      body: '%{riderName} žádá o nový termín: %{newStart} (původně %{start}).',
    },
    reschedule_accepted: {
      title: 'Vaše lekce je přesunutá',
      body: '%{providerName} s přesunem souhlasí. Nový termín: %{start}.',
    },
    reschedule_declined: {
      title: 'Přesun odmítnut',
      body: '%{providerName} nemůže lekci přesunout. Termín zůstává: %{start}.',
    },
    reschedule_expired: {
      title: 'Žádost o přesun vypršela',
      body: 'Trenér (%{providerName}) neodpověděl včas. Termín zůstává: %{start}.',
    },
    session_reminder: {
      title: 'Vaše lekce se blíží',
      body: '%{providerName} vás čeká: %{start}. Vezměte si %{cashDueEgp} v hotovosti. Místo srazu: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Zapsána neúčast',
      body: '%{providerName} hlásí vaši neúčast na lekci (%{start}). Pokud je to omyl, nahlaste problém.',
    },
    review_invitation: {
      title: 'Jaká byla lekce?',
      body: '%{providerName} čeká na vaši recenzi. Pomozte dalším jezdcům s výběrem.',
    },
    review_received: {
      title: 'Nová recenze',
      body: '%{riderName} dává vaší lekci %{stars} z 5.',
    },
    provider_returned: {
      title: '%{providerName} je zpět',
      body: 'Jak jsme slíbili, dáváme vědět. Podívejte se na volné dny a rezervujte si lekci.',
    },
    provider_rejected: {
      title: 'Váš trenér už není ověřený',
      body: 'Lekci (%{providerName}, %{start}) si můžete nechat, nebo ji zrušit a dostat zpět celou zálohu.',
    },
    document_approved: {
      title: 'Schváleno: %{documentKind}',
      body: 'Tento dokument jsme zkontrolovali a schválili.',
    },
    document_rejected: {
      title: 'Nepřijato: %{documentKind}',
      body: 'Nahrajte prosím nový. Důvod: %{reason}',
    },
    verification_approved: {
      title: 'Váš profil je ověřený',
      body: 'Jezdci vás teď najdou. Přidejte termíny do kalendáře a přijímejte rezervace.',
    },
    verification_rejected: {
      title: 'Váš profil není ověřený',
      body: 'Zatím nemůžete přijímat nové rezervace. Důvod: %{reason}',
    },
    tick_granted: {
      title: 'Máte modrou fajfku',
      body: 'Jezdci teď vidí, že jsme váš certifikát ověřili.',
    },
    tick_removed: {
      title: 'Modrá fajfka byla odebrána',
      body: 'Nahrajte platný certifikát a my ho znovu ověříme.',
    },
    certificate_expiring: {
      title: 'Váš certifikát brzy vyprší',
      body: 'Platí do %{expiresOn}. Nahrajte nový, ať vám modrá fajfka zůstane.',
    },
    certificate_expired: {
      title: 'Váš certifikát vypršel',
      body: 'Na rezervace to nemá vliv. Nahrajte nový a získejte modrou fajfku.',
    },
    report_upheld: {
      title: 'Na vaše hlášení jsme zareagovali',
      body: 'Věc jsme prověřili a zasáhli. Děkujeme za nahlášení.',
    },
    report_dismissed: {
      title: 'Vaše hlášení jsme posoudili',
      body: 'Věc jsme prověřili a tentokrát nezasáhli. Děkujeme za nahlášení.',
    },
  },
};
