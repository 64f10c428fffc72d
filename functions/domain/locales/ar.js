export const ar = {
  deletedUser: 'مستخدم محذوف',
  deletedOffer: 'حصة كايت',
  spots: {
    'el-gouna': 'الجونة',
    'hurghada-magawish': 'الغردقة - مجاويش',
    'soma-bay': 'سوما باي',
    'abu-soma-bay': 'خليج أبو سومة',
    'ras-soma-bay': 'خليج رأس سومة',
    safaga: 'سفاجا',
    dahab: 'دهب',
    'marsa-alam-tulip': 'مرسى علم - توليب',
    'marsa-alam-el-naaba': 'مرسى علم - النابع',
    'lahami-bay': 'خليج لحمي',
  },
  documentKinds: {
    certificate: 'الشهادة',
    id: 'إثبات الهوية',
    other: 'أوراق أخرى',
  },
  notices: {
    booking_confirmed: {
      title: 'تم حجزك',
      body: 'موعدك مع %{providerName} يوم %{start}. أحضر %{cashDueEgp} نقدًا.',
    },
    booking_received: {
      title: 'حجز جديد',
      body: 'حجز باسم %{riderName} في «%{offerTitle}» يوم %{start}.',
    },
    cancelled_by_rider: {
      title: 'تم إلغاء حجز',
      body: 'أُلغي حجز «%{offerTitle}» يوم %{start} من جانب %{riderName}.',
    },
    cancelled_by_provider: {
      title: 'أُلغيت حصتك',
      body: 'أُلغيت حصتك يوم %{start} من جانب %{providerName}. ستسترد %{refundEgp}.',
    },
    cancelled_for_weather: {
      title: 'أُلغيت لسوء الطقس',
      body: 'أُلغيت حصتك مع %{providerName} يوم %{start}. ستسترد %{refundEgp}. اضغط لتحجز يومًا آخر.',
    },
    payment_returned: {
      title: 'سنرد لك مبلغًا دفعته',
      body: 'تعذّر استخدام مبلغ %{refundEgp} الذي دفعته لهذا الحجز، وستسترده كاملًا.',
    },
    refund_issued: {
      title: 'تم رد المبلغ',
      body: 'مبلغ %{refundEgp} في طريقه إلى بطاقتك أو محفظتك.',
    },
    reschedule_requested: {
      title: 'طلب تغيير موعد حصة',
      body: 'وصلك طلب من %{riderName} لتغيير الموعد من %{start} إلى %{newStart}.',
    },
    reschedule_accepted: {
      title: 'تغيّر موعد حصتك',
      body: 'تم قبول طلبك من %{providerName}. الموعد الجديد: %{start}.',
    },
    reschedule_declined: {
      title: 'رُفض تغيير الموعد',
      body: 'تعذّر تغيير موعد حصتك مع %{providerName}. تبقى يوم %{start}.',
    },
    reschedule_expired: {
      title: 'انتهت مهلة طلب تغيير الموعد',
      body: 'لم يصل رد من %{providerName} في الوقت المحدد. تبقى حصتك يوم %{start}.',
    },
    session_reminder: {
      title: 'اقترب موعد حصتك',
      body: 'موعدك مع %{providerName} يوم %{start}. أحضر %{cashDueEgp} نقدًا. نقطة اللقاء: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'تم تسجيل عدم الحضور',
      body: 'سُجّل عدم حضورك لحصتك مع %{providerName} يوم %{start}. إن كان ذلك خطأ، فأبلغ عن مشكلة.',
    },
    review_invitation: {
      title: 'كيف كانت حصتك؟',
      body: 'قيّم تجربتك مع %{providerName} لتساعد غيرك في الاختيار.',
    },
    review_received: {
      title: 'تقييم جديد',
      body: 'تقييم %{riderName} لحصتك: %{stars} من 5.',
    },
    provider_returned: {
      title: 'يمكنك الحجز مع %{providerName} من جديد',
      body: 'طلبت أن نخبرك. اطّلع على الأيام المتاحة واحجز حصة.',
    },
    provider_rejected: {
      title: 'مدربك لم يعد موثّقًا',
      body: 'يمكنك الاحتفاظ بحصتك مع %{providerName} يوم %{start}، أو إلغاؤها واسترداد العربون كاملًا.',
    },
    document_approved: {
      title: 'تم اعتماد: %{documentKind}',
      body: 'راجع فريقنا هذا المستند واعتمده.',
    },
    document_rejected: {
      title: 'لم يتم قبول: %{documentKind}',
      body: 'يرجى رفع مستند جديد. السبب: %{reason}',
    },
    verification_approved: {
      title: 'تم توثيق حسابك',
      body: 'يمكن للمتدربين العثور عليك الآن. أضف مواعيد إلى تقويمك لتستقبل الحجوزات.',
    },
    verification_rejected: {
      title: 'ملفك غير موثّق',
      body: 'لا يمكنك استقبال حجوزات جديدة حاليًا. السبب: %{reason}',
    },
    tick_granted: {
      title: 'حصلت على العلامة الزرقاء',
      body: 'يرى المتدربون الآن أن فريقنا تحقق من شهادتك.',
    },
    tick_removed: {
      title: 'أُزيلت علامتك الزرقاء',
      body: 'ارفع شهادة سارية وسيراجعها فريقنا من جديد.',
    },
    certificate_expiring: {
      title: 'تنتهي شهادتك قريبًا',
      body: 'شهادتك سارية حتى %{expiresOn}. ارفع الشهادة المجددة لتحتفظ بالعلامة الزرقاء.',
    },
    certificate_expired: {
      title: 'انتهت صلاحية شهادتك',
      body: 'لن تتأثر حجوزاتك. ارفع الشهادة المجددة لتحصل على العلامة الزرقاء.',
    },
    report_upheld: {
      title: 'اتخذنا إجراءً بشأن بلاغك',
      body: 'راجع فريقنا الأمر واتخذ الإجراء اللازم. شكرًا لإبلاغنا.',
    },
    report_dismissed: {
      title: 'راجعنا بلاغك',
      body: 'راجع فريقنا الأمر ولم يتخذ إجراءً هذه المرة. شكرًا لإبلاغنا.',
    },
  },
};
