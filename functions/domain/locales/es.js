export const es = {
  deletedUser: 'Usuario eliminado',
  deletedOffer: 'Sesión de kite',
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
    id: 'Identificación',
    other: 'Otro documento',
  },
  notices: {
    booking_confirmed: {
      title: 'Reserva confirmada',
      body: '%{providerName} te espera el %{start}. Lleva %{cashDueEgp} en efectivo.',
    },
    booking_received: {
      title: 'Nueva reserva',
      body: '%{riderName} ha reservado «%{offerTitle}» para el %{start}.',
    },
    cancelled_by_rider: {
      title: 'Reserva cancelada',
      body: '%{riderName} ha cancelado «%{offerTitle}» del %{start}.',
    },
    cancelled_by_provider: {
      title: 'Tu sesión se ha cancelado',
      body: '%{providerName} ha cancelado tu sesión del %{start}. Recuperas %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Suspendida por mal tiempo',
      body: '%{providerName} ha suspendido tu sesión del %{start}. Recuperas %{refundEgp}. Toca para reservar otro día.',
    },
    payment_returned: {
      title: 'Te devolvemos un pago',
      body: 'Tu pago de %{refundEgp} no se ha podido usar para esta reserva, así que te lo devolvemos entero.',
    },
    refund_issued: {
      title: 'Reembolso emitido',
      body: 'Tu reembolso de %{refundEgp} va de camino a tu tarjeta o monedero.',
    },
    reschedule_requested: {
      title: 'Solicitud de cambio',
      body: '%{riderName} pide cambiar su sesión del %{start} al %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Tu sesión ha cambiado',
      body: '%{providerName} ha aceptado tu solicitud. Nuevo horario: %{start}.',
    },
    reschedule_declined: {
      title: 'Cambio rechazado',
      body: '%{providerName} no puede cambiar tu sesión. Se mantiene el %{start}.',
    },
    reschedule_expired: {
      title: 'Solicitud de cambio caducada',
      body: '%{providerName} no ha respondido a tiempo. Tu sesión se mantiene el %{start}.',
    },
    session_reminder: {
      title: 'Se acerca tu sesión',
      body: '%{providerName} te espera el %{start}. Lleva %{cashDueEgp} en efectivo. Punto de encuentro: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Consta que no asististe',
      body: '%{providerName} ha indicado que faltaste a tu sesión del %{start}. Si es un error, reporta un problema.',
    },
    review_invitation: {
      title: '¿Qué tal tu sesión?',
      body: 'Deja una reseña sobre %{providerName} y ayuda a otros riders a elegir.',
    },
    review_received: {
      title: 'Nueva reseña',
      body: '%{riderName} ha valorado tu sesión con un %{stars} de 5.',
    },
    provider_returned: {
      title: '%{providerName} ha vuelto',
      body: 'Nos pediste que te avisáramos. Mira los días libres y reserva una sesión.',
    },
    provider_rejected: {
      title: 'Tu coach ha perdido la verificación',
      body: 'Puedes mantener tu sesión del %{start} con %{providerName}, o cancelarla y recuperar toda la señal.',
    },
    document_approved: {
      title: 'Aprobado: %{documentKind}',
      body: 'Nuestro equipo ha revisado y aprobado este documento.',
    },
    document_rejected: {
      title: 'No aceptado: %{documentKind}',
      body: 'Sube un documento nuevo. Motivo: %{reason}',
    },
    verification_approved: {
      title: 'Tu perfil está verificado',
      body: 'Los riders ya pueden encontrarte. Añade horarios a tu agenda para recibir reservas.',
    },
    verification_rejected: {
      title: 'Tu perfil no está verificado',
      body: 'Por ahora no puedes recibir nuevas reservas. Motivo: %{reason}',
    },
    tick_granted: {
      title: 'Tienes la insignia azul',
      body: 'Los riders ya ven que nuestro equipo ha comprobado tu certificado.',
    },
    tick_removed: {
      title: 'Hemos retirado tu insignia azul',
      body: 'Sube un certificado en vigor y nuestro equipo volverá a comprobarlo.',
    },
    certificate_expiring: {
      title: 'Tu certificado caduca pronto',
      body: 'Es válido hasta el %{expiresOn}. Sube la renovación para conservar la insignia azul.',
    },
    certificate_expired: {
      title: 'Tu certificado ha caducado',
      body: 'No afecta a tus reservas. Sube la renovación para conseguir la insignia azul.',
    },
    report_upheld: {
      title: 'Hemos actuado tras tu reporte',
      body: 'Nuestro equipo lo ha revisado y ha tomado medidas. Gracias por avisarnos.',
    },
    report_dismissed: {
      title: 'Hemos revisado tu reporte',
      body: 'Nuestro equipo lo ha estudiado y esta vez no ha tomado medidas. Gracias por avisarnos.',
    },
  },
};
