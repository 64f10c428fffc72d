export const ru = {
  deletedUser: 'Удалённый пользователь',
  deletedOffer: 'Занятие по кайту',
  spots: {
    'el-gouna': 'Эль-Гуна',
    'hurghada-magawish': 'Хургада-Магавиш',
    'soma-bay': 'Сома-Бэй',
    'abu-soma-bay': 'Абу-Сома-Бэй',
    'ras-soma-bay': 'Рас-Сома-Бэй',
    safaga: 'Сафага',
    dahab: 'Дахаб',
    'marsa-alam-tulip': 'Марса-Алам Тулип',
    'marsa-alam-el-naaba': 'Марса-Алам Эль-Нааба',
    'lahami-bay': 'Лахами-Бэй',
  },
  documentKinds: {
    certificate: 'Сертификат',
    id: 'Удостоверение',
    other: 'Другой документ',
  },
  notices: {
    booking_confirmed: {
      title: 'Вы записаны',
      body: '%{providerName} ждёт вас: %{start}. Возьмите %{cashDueEgp} наличными.',
    },
    booking_received: {
      title: 'Новая бронь',
      body: '%{riderName}: бронь на «%{offerTitle}», %{start}.',
    },
    cancelled_by_rider: {
      title: 'Бронь отменена',
      body: '%{riderName} отменяет бронь: «%{offerTitle}», %{start}.',
    },
    cancelled_by_provider: {
      title: 'Ваше занятие отменено',
      body: '%{providerName} отменяет занятие (%{start}). Вам вернётся %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'Отменено из-за погоды',
      body: '%{providerName} отменяет занятие (%{start}). Вам вернётся %{refundEgp}. Нажмите, чтобы выбрать другой день.',
    },
    payment_returned: {
      title: 'Возвращаем платёж',
      body: 'Платёж на %{refundEgp} не удалось зачесть за эту бронь, поэтому мы вернём его полностью.',
    },
    refund_issued: {
      title: 'Возврат отправлен',
      body: '%{refundEgp} уже в пути на вашу карту или кошелёк.',
    },
    reschedule_requested: {
      title: 'Запрос на перенос',
      body: '%{riderName} просит перенести занятие с %{start} на %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Занятие перенесено',
      body: '%{providerName} подтверждает перенос. Новое время: %{start}.',
    },
    reschedule_declined: {
      title: 'Перенос отклонён',
      body: '%{providerName} не может перенести занятие. Время прежнее: %{start}.',
    },
    reschedule_expired: {
      title: 'Срок запроса на перенос истёк',
      body: 'Тренер (%{providerName}) не ответил вовремя. Время прежнее: %{start}.',
    },
    session_reminder: {
      title: 'Скоро занятие',
      body: '%{providerName} ждёт вас: %{start}. Возьмите %{cashDueEgp} наличными. Место встречи: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Отмечена неявка',
      body: '%{providerName} сообщает, что вас не было на занятии (%{start}). Если это ошибка, сообщите о проблеме.',
    },
    review_invitation: {
      title: 'Как прошло занятие?',
      body: '%{providerName} ждёт вашего отзыва. Он поможет другим райдерам с выбором.',
    },
    review_received: {
      title: 'Новый отзыв',
      body: '%{riderName} ставит занятию %{stars} из 5.',
    },
    provider_returned: {
      title: '%{providerName} снова на месте',
      body: 'Вы просили сообщить. Посмотрите свободные дни и забронируйте занятие.',
    },
    provider_rejected: {
      title: 'Ваш тренер потерял статус проверенного',
      body: 'Можно оставить занятие (%{providerName}, %{start}) или отменить его и вернуть всю предоплату.',
    },
    document_approved: {
      title: 'Одобрено: %{documentKind}',
      body: 'Мы проверили и одобрили этот документ.',
    },
    document_rejected: {
      title: 'Не принято: %{documentKind}',
      body: 'Загрузите новый документ. Причина: %{reason}',
    },
    verification_approved: {
      title: 'Проверка пройдена',
      body: 'Теперь райдеры могут вас найти. Добавьте время в календарь, чтобы принимать брони.',
    },
    verification_rejected: {
      title: 'Профиль не прошёл проверку',
      body: 'Пока вы не можете принимать новые брони. Причина: %{reason}',
    },
    tick_granted: {
      title: 'У вас синяя галочка',
      body: 'Теперь райдеры видят, что мы проверили ваш сертификат.',
    },
    tick_removed: {
      title: 'Синяя галочка снята',
      body: 'Загрузите действующий сертификат, и мы проверим его снова.',
    },
    certificate_expiring: {
      title: 'Срок сертификата скоро истечёт',
      body: 'Он действует до %{expiresOn} — загрузите новый, чтобы сохранить синюю галочку.',
    },
    certificate_expired: {
      title: 'Срок сертификата истёк',
      body: 'На брони это не влияет. Загрузите новый, чтобы получить синюю галочку.',
    },
    report_upheld: {
      title: 'По вашей жалобе приняты меры',
      body: 'Мы разобрались и приняли меры. Спасибо, что сообщили.',
    },
    report_dismissed: {
      title: 'Мы рассмотрели вашу жалобу',
      body: 'Мы разобрались и на этот раз не стали принимать мер. Спасибо, что сообщили.',
    },
  },
};
