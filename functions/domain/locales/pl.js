export const pl = {
  deletedUser: 'Usunięty użytkownik',
  deletedOffer: 'Sesja kite',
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
    certificate: 'Certyfikat',
    id: 'Dokument tożsamości',
    other: 'Inny dokument',
  },
  notices: {
    booking_confirmed: {
      title: 'Masz rezerwację',
      body: '%{providerName} czeka na Ciebie: %{start}. Weź %{cashDueEgp} w gotówce.',
    },
    booking_received: {
      title: 'Nowa rezerwacja',
      body: '%{riderName} rezerwuje lekcję „%{offerTitle}”: %{start}.',
    },
    cancelled_by_rider: {
      title: 'Rezerwacja anulowana',
      body: '%{riderName} anuluje lekcję „%{offerTitle}” (%{start}).',
    },
    cancelled_by_provider: {
      title: 'Twoja sesja jest odwołana',
      body: '%{providerName} odwołuje Twoją sesję (%{start}). Odzyskasz %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Odwołano z powodu pogody',
      body: '%{providerName} odwołuje Twoją sesję (%{start}). Odzyskasz %{refundEgp}. Dotknij, aby wybrać inny dzień.',
    },
    payment_returned: {
      title: 'Zwracamy płatność',
      body: 'Płatności %{refundEgp} nie udało się zaliczyć na tę rezerwację, więc zwracamy całość.',
    },
    refund_issued: {
      title: 'Zwrot wysłany',
      body: 'Kwota %{refundEgp} wraca na Twoją kartę lub do portfela.',
    },
    reschedule_requested: {
      title: 'Prośba o zmianę terminu',
      body: '%{riderName} prosi o nowy termin: %{newStart} (obecny: %{start}).',
    },
    reschedule_accepted: {
      title: 'Termin sesji zmieniony',
      body: '%{providerName} zgadza się na zmianę. Nowy termin: %{start}.',
    },
    reschedule_declined: {
      title: 'Zmiana terminu odrzucona',
      body: '%{providerName} nie może przełożyć sesji. Termin bez zmian: %{start}.',
    },
    reschedule_expired: {
      title: 'Prośba o zmianę terminu wygasła',
      body: 'Trener (%{providerName}) nie odpowiedział na czas. Termin bez zmian: %{start}.',
    },
    session_reminder: {
      title: 'Twoja sesja już wkrótce',
      body: '%{providerName} czeka na Ciebie: %{start}. Weź %{cashDueEgp} w gotówce. Miejsce spotkania: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Zapisano niestawienie się',
      body: '%{providerName} informuje, że nie było Cię na sesji (%{start}). Jeśli to pomyłka, zgłoś problem.',
    },
    review_invitation: {
      title: 'Jak było na sesji?',
      body: '%{providerName} czeka na Twoją opinię. Pomóż innym riderom w wyborze.',
    },
    review_received: {
      title: 'Nowa opinia',
      body: '%{riderName} ocenia sesję na %{stars} z 5.',
    },
    provider_returned: {
      title: '%{providerName} znów szkoli',
      body: 'Zgodnie z Twoją prośbą dajemy znać. Sprawdź wolne dni i zarezerwuj sesję.',
    },
    provider_rejected: {
      title: 'Twój trener nie jest już zweryfikowany',
      body: 'Możesz zachować sesję (%{providerName}, %{start}) albo ją anulować i odzyskać całą zaliczkę.',
    },
    document_approved: {
      title: 'Zatwierdzono: %{documentKind}',
      body: 'Sprawdziliśmy i zatwierdziliśmy ten dokument.',
    },
    document_rejected: {
      title: 'Nie przyjęto: %{documentKind}',
      body: 'Dodaj nowy dokument. Powód: %{reason}',
    },
    verification_approved: {
      title: 'Profil zweryfikowany',
      body: 'Riderzy mogą Cię już znaleźć. Dodaj terminy w kalendarzu, aby przyjmować rezerwacje.',
    },
    verification_rejected: {
      title: 'Profil nie jest zweryfikowany',
      body: 'Na razie nie możesz przyjmować nowych rezerwacji. Powód: %{reason}',
    },
    tick_granted: {
      title: 'Masz niebieski znaczek',
      body: 'Riderzy widzą teraz, że sprawdziliśmy Twój certyfikat.',
    },
    tick_removed: {
      title: 'Niebieski znaczek został odebrany',
      body: 'Dodaj aktualny certyfikat, a sprawdzimy go ponownie.',
    },
    certificate_expiring: {
      title: 'Twój certyfikat wkrótce wygaśnie',
      body: 'Jest ważny do %{expiresOn}. Dodaj nowy, aby zachować niebieski znaczek.',
    },
    certificate_expired: {
      title: 'Twój certyfikat wygasł',
      body: 'Nie wpływa to na rezerwacje. Dodaj nowy, aby dostać niebieski znaczek.',
    },
    report_upheld: {
      title: 'Zareagowaliśmy na Twoje zgłoszenie',
      body: 'Sprawdziliśmy sprawę i podjęliśmy działania. Dziękujemy za zgłoszenie.',
    },
    report_dismissed: {
      title: 'Rozpatrzyliśmy Twoje zgłoszenie',
      body: 'Sprawdziliśmy sprawę i tym razem nie podjęliśmy działań. Dziękujemy za zgłoszenie.',
    },
  },
};
