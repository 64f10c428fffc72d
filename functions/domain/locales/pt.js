export const pt = {
  deletedUser: 'Utilizador eliminado',
  deletedOffer: 'Sessão de kite',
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
    certificate: 'Certificado',
    id: 'Identificação',
    other: 'Outro documento',
  },
  notices: {
    booking_confirmed: {
      title: 'Reserva confirmada',
      body: '%{providerName} espera por ti: %{start}. Leva %{cashDueEgp} em dinheiro.',
    },
    booking_received: {
      title: 'Nova reserva',
      body: '%{riderName} reservou «%{offerTitle}» para %{start}.',
    },
    cancelled_by_rider: {
      title: 'Reserva cancelada',
      body: '%{riderName} cancelou «%{offerTitle}» de %{start}.',
    },
    cancelled_by_provider: {
      title: 'A tua sessão foi cancelada',
      body: '%{providerName} cancelou a tua sessão de %{start}. Recuperas %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Cancelada por mau tempo',
      body: '%{providerName} cancelou a tua sessão de %{start}. Recuperas %{refundEgp}. Toca para reservar outro dia.',
    },
    payment_returned: {
      title: 'Vamos devolver-te um pagamento',
      body: 'Não foi possível usar o teu pagamento de %{refundEgp} nesta reserva, por isso devolvemos tudo.',
    },
    refund_issued: {
      title: 'Reembolso emitido',
      body: 'O reembolso de %{refundEgp} vai a caminho do teu cartão ou da tua carteira.',
    },
    reschedule_requested: {
      title: 'Pedido de remarcação',
      body: '%{riderName} pede para remarcar de %{start} para %{newStart}.',
    },
    reschedule_accepted: {
      title: 'A tua sessão foi remarcada',
      body: '%{providerName} aceitou o teu pedido. Novo horário: %{start}.',
    },
    reschedule_declined: {
      title: 'Remarcação recusada',
      body: '%{providerName} não pode remarcar a tua sessão. Continua marcada para %{start}.',
    },
    reschedule_expired: {
      title: 'O pedido de remarcação expirou',
      body: '%{providerName} não respondeu a tempo. A tua sessão continua marcada para %{start}.',
    },
    session_reminder: {
      title: 'A tua sessão está a chegar',
      body: '%{providerName} espera por ti: %{start}. Leva %{cashDueEgp} em dinheiro. Ponto de encontro: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Falta registada',
      body: '%{providerName} registou que faltaste à sessão de %{start}. Se for engano, reporta um problema.',
    },
    review_invitation: {
      title: 'Como correu a sessão?',
      body: 'Avalia %{providerName} e ajuda outros riders a escolher.',
    },
    review_received: {
      title: 'Nova avaliação',
      body: '%{riderName} deu %{stars} em 5 à tua sessão.',
    },
    provider_returned: {
      title: '%{providerName} está de volta',
      body: 'Pediste para te avisarmos. Vê os dias livres e reserva uma sessão.',
    },
    provider_rejected: {
      title: 'O teu coach já não está verificado',
      body: 'Podes manter a sessão de %{start} com %{providerName}, ou cancelar e recuperar todo o sinal.',
    },
    document_approved: {
      title: 'Aprovado: %{documentKind}',
      body: 'A nossa equipa analisou e aprovou este documento.',
    },
    document_rejected: {
      title: 'Não aceite: %{documentKind}',
      body: 'Carrega um novo documento. Motivo: %{reason}',
    },
    verification_approved: {
      title: 'O teu perfil está verificado',
      body: 'Os riders já te podem encontrar. Adiciona horários à agenda para receber reservas.',
    },
    verification_rejected: {
      title: 'O teu perfil não está verificado',
      body: 'Por agora, não podes receber novas reservas. Motivo: %{reason}',
    },
    tick_granted: {
      title: 'Tens o selo azul',
      body: 'Os riders já veem que a nossa equipa confirmou o teu certificado.',
    },
    tick_removed: {
      title: 'O teu selo azul foi retirado',
      body: 'Carrega um certificado válido e a nossa equipa volta a analisá-lo.',
    },
    certificate_expiring: {
      title: 'O teu certificado expira em breve',
      body: 'É válido até %{expiresOn}. Carrega a renovação para manteres o selo azul.',
    },
    certificate_expired: {
      title: 'O teu certificado expirou',
      body: 'As tuas reservas não são afetadas. Carrega a renovação para teres o selo azul.',
    },
    report_upheld: {
      title: 'Demos seguimento à tua denúncia',
      body: 'A nossa equipa analisou o caso e tomou medidas. Agradecemos o aviso.',
    },
    report_dismissed: {
      title: 'Analisámos a tua denúncia',
      body: 'A nossa equipa analisou o caso e desta vez não tomou medidas. Agradecemos o aviso.',
    },
  },
};
