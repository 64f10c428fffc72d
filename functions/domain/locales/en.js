export const en = {
  deletedUser: 'Deleted user',
  deletedOffer: 'Kite session',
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
  documentKinds: { certificate: 'Certificate', id: 'ID', other: 'Other paperwork' },
  notices: {
    booking_confirmed: {
      title: 'You are booked',
      body: '%{providerName} expects you on %{start}. Bring %{cashDueEgp} in cash.',
    },
    booking_received: {
      title: 'New booking',
      body: '%{riderName} booked %{offerTitle} for %{start}.',
    },
    cancelled_by_rider: {
      title: 'Booking cancelled',
      body: '%{riderName} cancelled %{offerTitle} on %{start}.',
    },
    cancelled_by_provider: {
      title: 'Your session is cancelled',
      body: '%{providerName} cancelled your session on %{start}. You get %{refundEgp} back.',
    },
    cancelled_for_weather: {
      title: 'Cancelled for bad weather',
      body: '%{providerName} called off your session on %{start}. You get %{refundEgp} back. Tap to book another day.',
    },
    payment_returned: {
      title: 'We are returning a payment',
      body: 'Your payment of %{refundEgp} could not be used for this booking, so you get all of it back.',
    },
    refund_issued: {
      title: 'Refund issued',
      body: '%{refundEgp} is on its way back to your card or wallet.',
    },
    reschedule_requested: {
      title: 'Request to move a session',
      body: '%{riderName} asks to move from %{start} to %{newStart}.',
    },
    reschedule_accepted: {
      title: 'Your session has moved',
      body: '%{providerName} accepted your request. The new time is %{start}.',
    },
    reschedule_declined: {
      title: 'Move declined',
      body: '%{providerName} cannot move your session. It stays on %{start}.',
    },
    reschedule_expired: {
      title: 'Move request expired',
      body: '%{providerName} did not answer in time. Your session stays on %{start}.',
    },
    session_reminder: {
      title: 'Your session is coming up',
      body: '%{providerName} expects you on %{start}. Bring %{cashDueEgp} in cash. Meeting point: %{meetingPoint}',
    },
    no_show_recorded: {
      title: 'Marked as a no-show',
      body: '%{providerName} recorded that you missed your session on %{start}. If that is wrong, report a problem.',
    },
    review_invitation: {
      title: 'How was your session?',
      body: 'Review %{providerName} to help other riders choose.',
    },
    review_received: {
      title: 'New review',
      body: '%{riderName} rated your session %{stars} out of 5.',
    },
    provider_returned: {
      title: '%{providerName} is back',
      body: 'You asked us to tell you. See the open days and book a session.',
    },
    provider_rejected: {
      title: 'Your coach is no longer verified',
      body: 'You can keep your session with %{providerName} on %{start}, or cancel and get your whole deposit back.',
    },
    document_approved: {
      title: 'Approved: %{documentKind}',
      body: 'Our team checked and approved this document.',
    },
    document_rejected: {
      title: 'Not accepted: %{documentKind}',
      body: 'Please upload a new one. The reason: %{reason}',
    },
    verification_approved: {
      title: 'You are verified',
      body: 'Riders can now find you. Add times to your calendar to take bookings.',
    },
    verification_rejected: {
      title: 'Your profile is not verified',
      body: 'You cannot take new bookings for now. The reason: %{reason}',
    },
    tick_granted: {
      title: 'You have the blue tick',
      body: 'Riders now see that our team checked your certificate.',
    },
    tick_removed: {
      title: 'Your blue tick was removed',
      body: 'Upload a current certificate and our team will check it again.',
    },
    certificate_expiring: {
      title: 'Your certificate expires soon',
      body: 'It is valid until %{expiresOn}. Upload the renewal to keep your blue tick.',
    },
    certificate_expired: {
      title: 'Your certificate has expired',
      body: 'Your bookings are not affected. Upload the renewal to get the blue tick.',
    },
    report_upheld: {
      title: 'We acted on your report',
      body: 'Our team looked into it and took action. Thank you for telling us.',
    },
    report_dismissed: {
      title: 'We reviewed your report',
      body: 'Our team looked into it and took no action this time. Thank you for telling us.',
    },
  },
};
