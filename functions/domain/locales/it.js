export const it = {
  deletedUser: 'Utente eliminato',
  deletedOffer: 'Sessione di kite',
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
    certificate: 'Brevetto',
    id: 'Doc. d’identità',
    other: 'Altro documento',
  },
  notices: {
    booking_confirmed: {
      title: 'Prenotazione confermata',
      body: '%{providerName} ti aspetta %{start}. Porta %{cashDueEgp} in contanti.',
    },
    booking_received: {
      title: 'Nuova prenotazione',
      body: '%{riderName} ha prenotato “%{offerTitle}” per %{start}.',
    },
    cancelled_by_rider: {
      title: 'Prenotazione annullata',
      body: '%{riderName} ha annullato “%{offerTitle}” di %{start}.',
    },
    cancelled_by_provider: {
      title: 'La tua sessione è annullata',
      body: '%{providerName} ha annullato la tua sessione di %{start}. Ti rimborsiamo %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Annullata per il meteo',
      body: '%{providerName} ha annullato la tua sessione di %{start}. Ti rimborsiamo %{refundEgp}. Tocca per prenotare un altro giorno.',
    },
    payment_returned: {
      title: 'Ti restituiamo un pagamento',
      body: 'Non abbiamo potuto usare il tuo pagamento di %{refundEgp} per questa prenotazione, quindi lo rimborsiamo per intero.',
    },
    refund_issued: {
      title: 'Rimborso emesso',
      body: 'Il rimborso di %{refundEgp} è in arrivo sulla tua carta o sul tuo wallet.',
    },
    reschedule_requested: {
      title: 'Richiesta di spostamento',
      body: '%{riderName} chiede di spostare la sessione da %{start} a %{newStart}.',
    },
    reschedule_accepted: {
      title: 'La tua sessione è stata spostata',
      body: '%{providerName} ha accettato la richiesta. Nuovo orario: %{start}.',
    },
    reschedule_declined: {
      title: 'Spostamento rifiutato',
      body: '%{providerName} non può spostare la tua sessione. Resta fissata per %{start}.',
    },
    reschedule_expired: {
      title: 'Richiesta di spostamento scaduta',
      body: '%{providerName} non ha risposto in tempo. La sessione resta fissata per %{start}.',
    },
    session_reminder: {
      title: 'La tua sessione si avvicina',
      body: '%{providerName} ti aspetta %{start}. Porta %{cashDueEgp} in contanti. Punto di ritrovo: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Risulti assente',
      body: '%{providerName} ha indicato che hai saltato la sessione di %{start}. Se è un errore, segnala un problema.',
    },
    review_invitation: {
      title: 'Com’è andata la sessione?',
      body: 'Recensisci %{providerName} e aiuta gli altri rider a scegliere.',
    },
    review_received: {
      title: 'Nuova recensione',
      body: '%{riderName} ha dato %{stars} su 5 alla tua sessione.',
    },
    provider_returned: {
      title: '%{providerName} è di nuovo disponibile',
      body: 'Ci avevi chiesto di avvisarti. Guarda i giorni liberi e prenota una sessione.',
    },
    provider_rejected: {
      title: 'Il tuo coach non è più verificato',
      body: 'Puoi tenere la sessione di %{start} con %{providerName}, oppure annullare e riavere tutto l’acconto.',
    },
    document_approved: {
      title: 'Approvato: %{documentKind}',
      body: 'Il nostro team ha controllato e approvato questo documento.',
    },
    document_rejected: {
      title: 'Non accettato: %{documentKind}',
      body: 'Caricane uno nuovo. Motivo: %{reason}',
    },
    verification_approved: {
      title: 'Il tuo profilo è verificato',
      body: 'Ora i rider possono trovarti. Aggiungi orari in agenda per ricevere prenotazioni.',
    },
    verification_rejected: {
      title: 'Il tuo profilo non è verificato',
      body: 'Per ora non puoi ricevere nuove prenotazioni. Motivo: %{reason}',
    },
    tick_granted: {
      title: 'Hai la spunta blu',
      body: 'Ora i rider vedono che il nostro team ha controllato il tuo brevetto.',
    },
    tick_removed: {
      title: 'La tua spunta blu è stata rimossa',
      body: 'Carica un brevetto valido e il nostro team lo controllerà di nuovo.',
    },
    certificate_expiring: {
      title: 'Il tuo brevetto sta per scadere',
      body: 'Scadenza: %{expiresOn}. Carica il rinnovo per mantenere la spunta blu.',
    },
    certificate_expired: {
      title: 'Il tuo brevetto è scaduto',
      body: 'Le tue prenotazioni non cambiano. Carica il rinnovo per avere la spunta blu.',
    },
    report_upheld: {
      title: 'Abbiamo accolto la tua segnalazione',
      body: 'Il nostro team l’ha esaminata e ha preso provvedimenti. Grazie per avercelo detto.',
    },
    report_dismissed: {
      title: 'Abbiamo esaminato la tua segnalazione',
      body: 'Questa volta il nostro team non ha preso provvedimenti. Grazie per avercelo detto.',
    },
  },
};
