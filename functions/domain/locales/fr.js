export const fr = {
  deletedUser: 'Compte supprimé',
  deletedOffer: 'Session de kite',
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
    certificate: 'Certificat',
    id: 'Pièce d’identité',
    other: 'Autre document',
  },
  notices: {
    booking_confirmed: {
      title: 'C’est réservé',
      body: '%{providerName} t’attend le %{start}. Prévois %{cashDueEgp} en espèces.',
    },
    booking_received: {
      title: 'Nouvelle réservation',
      body: '%{riderName} a réservé « %{offerTitle} » pour le %{start}.',
    },
    cancelled_by_rider: {
      title: 'Réservation annulée',
      body: '%{riderName} a annulé « %{offerTitle} » du %{start}.',
    },
    cancelled_by_provider: {
      title: 'Ta session est annulée',
      body: '%{providerName} a annulé ta session du %{start}. Tu récupères %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Annulation météo',
      body: '%{providerName} a annulé ta session du %{start}. Tu récupères %{refundEgp}. Touche ici pour réserver un autre jour.',
    },
    payment_returned: {
      title: 'Nous te remboursons un paiement',
      body: 'Ton paiement de %{refundEgp} n’a pas pu servir à cette réservation : tu le récupères en totalité.',
    },
    refund_issued: {
      title: 'Remboursement effectué',
      body: 'Ton remboursement de %{refundEgp} est en route vers ta carte ou ton portefeuille.',
    },
    reschedule_requested: {
      title: 'Demande de report',
      body: '%{riderName} demande à reporter sa session du %{start} au %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Ta session est reportée',
      body: '%{providerName} a accepté ta demande. Nouveau créneau : %{start}.',
    },
    reschedule_declined: {
      title: 'Report refusé',
      body: '%{providerName} ne peut pas reporter ta session. Elle reste fixée au %{start}.',
    },
    reschedule_expired: {
      title: 'Demande de report expirée',
      body: '%{providerName} n’a pas répondu à temps. Ta session reste fixée au %{start}.',
    },
    session_reminder: {
      title: 'Ta session approche',
      body: '%{providerName} t’attend le %{start}. Prévois %{cashDueEgp} en espèces. Point de rendez-vous : %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Absence enregistrée',
      body: '%{providerName} a indiqué que tu as manqué ta session du %{start}. Si c’est une erreur, signale un problème.',
    },
    review_invitation: {
      title: 'Alors, cette session ?',
      body: 'Laisse un avis sur %{providerName} pour aider les autres riders à choisir.',
    },
    review_received: {
      title: 'Nouvel avis',
      body: '%{riderName} a noté ta session %{stars} sur 5.',
    },
    provider_returned: {
      title: '%{providerName} est de retour',
      body: 'Comme promis, on te prévient. Regarde les dates libres et réserve une session.',
    },
    provider_rejected: {
      title: 'Ton coach n’est plus vérifié',
      body: 'Tu peux garder ta session du %{start} avec %{providerName}, ou annuler et récupérer tout ton acompte.',
    },
    document_approved: {
      title: 'Approuvé : %{documentKind}',
      body: 'Notre équipe a examiné et approuvé ce document.',
    },
    document_rejected: {
      title: 'Refusé : %{documentKind}',
      body: 'Ajoute un nouveau document. Motif : %{reason}',
    },
    verification_approved: {
      title: 'Ton profil est vérifié',
      body: 'Les riders peuvent maintenant te trouver. Ajoute des créneaux à ton agenda pour recevoir des réservations.',
    },
    verification_rejected: {
      title: 'Ton profil n’est pas vérifié',
      body: 'Tu ne peux pas recevoir de nouvelles réservations pour l’instant. Motif : %{reason}',
    },
    tick_granted: {
      title: 'Tu as le badge bleu',
      body: 'Les riders voient maintenant que notre équipe a contrôlé ton certificat.',
    },
    tick_removed: {
      title: 'Ton badge bleu a été retiré',
      body: 'Ajoute un certificat en cours de validité et notre équipe refera le contrôle.',
    },
    certificate_expiring: {
      title: 'Ton certificat expire bientôt',
      body: 'Il est valide jusqu’au %{expiresOn}. Ajoute le nouveau pour garder ton badge bleu.',
    },
    certificate_expired: {
      title: 'Ton certificat a expiré',
      body: 'Tes réservations ne changent pas. Ajoute le nouveau certificat pour obtenir le badge bleu.',
    },
    report_upheld: {
      title: 'Nous avons donné suite à ton signalement',
      body: 'Notre équipe l’a examiné et a pris des mesures. Merci de nous avoir prévenus.',
    },
    report_dismissed: {
      title: 'Nous avons examiné ton signalement',
      body: 'Notre équipe n’a pas pris de mesure cette fois-ci. Merci de nous avoir prévenus.',
    },
  },
};
